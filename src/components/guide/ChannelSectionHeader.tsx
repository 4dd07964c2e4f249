import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Channel } from '~/domain/types';

import { ChannelLogo } from '../channel/ChannelLogo';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { openChannel } from '../common/navigation';
import { joinLabel, Touchable } from '../common/Touchable';

type Props = { channel: Channel; isFavourite: boolean };

export function ChannelSectionHeader({ channel, isFavourite }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2 bg-background pb-2 pr-6 pt-3">
      <ChannelLogo channelId={channel.id} size={30} />
      <AppText role="heading" variant="subheading" numberOfLines={1} className="shrink pl-1">
        {channel.name}
      </AppText>
      {isFavourite && <Icon name="star" size={15} color="star" />}
      {/* The button lies over the heading, because a screen reader skips a heading inside one. */}
      <Touchable
        label={joinLabel(channel.name, isFavourite && t('channel.favourite'))}
        className="absolute inset-0 items-end justify-center pt-1 active:bg-background"
        onPress={() => openChannel(channel.id)}>
        <Icon name="chevron-forward" size={18} />
      </Touchable>
    </View>
  );
}
