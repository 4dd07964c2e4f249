import { findCurrentInGuide } from '~/domain/guide';
import { getFullTitle } from '~/domain/programmeText';
import type { Channel, Programme } from '~/domain/types';

import type { ActionContext } from './actionContext';

export type ShareActions = {
  shareProgramme(programme: Programme, channelName: string): Promise<void>;
  shareChannel(channel: Channel): Promise<void>;
};

export function createShareActions({
  services: { dialogs },
  stores: { guideStore },
  localization: { i18n, getFormatter },
}: ActionContext): ShareActions {
  return {
    shareProgramme(programme, channelName) {
      const day = getFormatter().formatWeekday(programme.start);
      const times = getFormatter().formatTimeRange(programme);
      return dialogs.shareText(`${getFullTitle(programme)} – ${channelName}, ${day} ${times}`);
    },
    shareChannel(channel) {
      const programme = findCurrentInGuide(guideStore.getGuide(), channel.id, Date.now());
      const summary = programme
        ? i18n.t('channel.shareText', {
            channel: channel.name,
            title: getFullTitle(programme),
            times: getFormatter().formatTimeRange(programme),
          })
        : channel.name;
      return dialogs.shareText(channel.liveUrl ? `${summary}\n${channel.liveUrl}` : summary);
    },
  };
}
