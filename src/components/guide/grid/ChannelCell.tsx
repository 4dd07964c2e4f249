import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Channel } from '~/domain/types';

import type { GridContext } from './gridContext';
import { GridText } from './GridText';
import { ChannelLogo } from '../../channel/ChannelLogo';
import { Icon } from '../../common/Icon';
import { openChannel } from '../../common/navigation';
import { joinLabel, Touchable } from '../../common/Touchable';

type Props = { context: GridContext; top: number; channel: Channel; isFavourite: boolean };

export const ChannelCell = memo(function ChannelCell({
  context: { t, styles },
  top,
  channel,
  isFavourite,
}: Props): ReactElement {
  return (
    <Touchable
      label={joinLabel(channel.name, isFavourite && t('channel.favourite'))}
      style={[styles.cell, { top }]}
      onPress={() => openChannel(channel.id)}>
      <View>
        <ChannelLogo channelId={channel.id} size={34} />
        {isFavourite && (
          <View className="absolute -right-4">
            <Icon name="star" size={12} color="star" />
          </View>
        )}
      </View>
      <GridText numberOfLines={2} style={styles.channelName}>
        {channel.name}
      </GridText>
    </Touchable>
  );
});
