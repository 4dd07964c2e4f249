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
    <View className="bg-background">
      <Touchable
        label={joinLabel(channel.name, isFavourite && t('channel.favourite'))}
        className="flex-row items-center gap-2 pb-2 pt-3"
        onPress={() => openChannel(channel.id)}>
        <ChannelLogo channelId={channel.id} size={30} />
        <AppText role="heading" variant="subheading" numberOfLines={1} className="shrink pl-1">
          {channel.name}
        </AppText>
        {isFavourite && <Icon name="star" size={15} color="star" />}
        <View className="grow items-end">
          <Icon name="chevron-forward" size={18} />
        </View>
      </Touchable>
    </View>
  );
}
