import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTimeFormatter } from '~/data/query.clock';
import { useCurrentProgramme, useUpcomingProgramme } from '~/data/query.guide';
import { getFullTitle } from '~/domain/programmeText';
import type { Channel, Programme } from '~/domain/types';

import { ChannelLogo } from '../channel/ChannelLogo';
import { useNextProgrammeText } from '../channel/useNextProgrammeText';
import { AppText } from '../common/AppText';
import { openChannel, openProgramme } from '../common/navigation';
import { ProgressBar } from '../common/ProgressBar';
import { joinLabel, Touchable } from '../common/Touchable';
import { MarkBadge } from '../programme/MarkBadge';
import { RemainingTime } from '../programme/RemainingTime';

function CurrentProgramme({ programme }: { programme: Programme }): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatTimeRange } = useTimeFormatter();
  const nextProgramme = useUpcomingProgramme(programme.channelId);
  const nextText = useNextProgrammeText(programme.channelId);
  const title = getFullTitle(programme);
  const times = formatTimeRange(programme);
  const markText = programme.mark && t(`programme.mark.${programme.mark}`);
  return (
    <Touchable
      label={joinLabel(title, times, markText, nextProgramme && nextText)}
      className="grow gap-2 px-3.5 pb-3.5"
      onPress={() => openProgramme(programme.id)}>
      <AppText variant="subheading" numberOfLines={2}>
        {title}
      </AppText>
      <View className="mt-auto flex-row flex-wrap justify-between gap-x-2">
        <AppText variant="caption" color="muted">
          {times}
        </AppText>
        <RemainingTime end={programme.end} />
      </View>
      <ProgressBar programme={programme} />
      {nextProgramme && (
        <AppText variant="caption" color="muted" numberOfLines={1}>
          {`${formatTime(nextProgramme.start)} ${getFullTitle(nextProgramme)}`}
        </AppText>
      )}
    </Touchable>
  );
}

type Props = { channel: Channel; width?: number };

export const FavouriteCard = memo(function FavouriteCard({ channel, width }: Props): ReactElement {
  const programme = useCurrentProgramme(channel.id);
  const nextText = useNextProgrammeText(channel.id);
  return (
    <View className="rounded-card bg-card" style={{ width }}>
      <Touchable
        label={channel.name}
        className="flex-row items-center gap-3 px-3.5 pb-2 pt-3.5"
        onPress={() => openChannel(channel.id)}>
        <ChannelLogo channelId={channel.id} size={32} />
        <AppText variant="label" numberOfLines={1} className="flex-1">
          {channel.name}
        </AppText>
        {programme?.mark && <MarkBadge mark={programme.mark} />}
      </Touchable>
      {programme ? (
        <CurrentProgramme programme={programme} />
      ) : (
        <AppText color="muted" numberOfLines={4} className="px-3.5 pb-3.5">
          {nextText}
        </AppText>
      )}
    </View>
  );
});
