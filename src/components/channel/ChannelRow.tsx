import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useCurrentProgramme } from '~/data/query.guide';
import { getFullTitle } from '~/domain/programmeText';
import type { Channel } from '~/domain/types';

import { ChannelLogo } from './ChannelLogo';
import { FavouriteButton } from './FavouriteButton';
import { useNextProgrammeText } from './useNextProgrammeText';
import { AppText } from '../common/AppText';
import { openChannel } from '../common/navigation';
import { joinLabel, Touchable } from '../common/Touchable';

export const ChannelRow = memo(function ChannelRow({
  channel,
}: {
  channel: Channel;
}): ReactElement {
  const programme = useCurrentProgramme(channel.id);
  const nextText = useNextProgrammeText(channel.id, !programme);
  const subtitle = programme ? getFullTitle(programme) : nextText;
  return (
    <View className="flex-row items-center pr-1">
      <Touchable
        label={joinLabel(channel.name, subtitle)}
        className="flex-1 flex-row items-center gap-3 py-2.5 pl-3"
        onPress={() => openChannel(channel.id)}>
        <ChannelLogo channelId={channel.id} size={40} />
        <View className="flex-1">
          <AppText variant="label" numberOfLines={2}>
            {channel.name}
          </AppText>
          <AppText variant="caption" color="muted" numberOfLines={2}>
            {subtitle}
          </AppText>
        </View>
      </Touchable>
      <FavouriteButton channel={channel} />
    </View>
  );
});
