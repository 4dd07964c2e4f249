import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useApp } from '~/data/appContext';
import { useToday } from '~/data/query.clock';
import { getSiteDomain } from '~/domain/liveNavigation';
import type { Channel } from '~/domain/types';

import { ChannelLogo } from './ChannelLogo';
import { OpenLiveButton } from './OpenLiveButton';
import { AppText } from '../common/AppText';
import { OfflineBanner } from '../common/OfflineBanner';
import { ShareButton } from '../common/ShareButton';
import { useIsCompact } from '../common/useIsCompact';

export const ChannelHeader = memo(function ChannelHeader({
  channel,
}: {
  channel: Channel;
}): ReactElement {
  const { t } = useTranslation();
  const { actions } = useApp();
  const today = useToday();
  return (
    <View className="gap-4">
      <View className={`gap-4 ${useIsCompact() ? '' : 'flex-row items-center'}`}>
        <ChannelLogo channelId={channel.id} size={72} />
        <View className="shrink">
          <AppText variant="title">{channel.name}</AppText>
          <AppText variant="caption" color="muted">
            {channel.liveUrl ? getSiteDomain(channel.liveUrl) : t('channel.noLiveLink')}
          </AppText>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-3">
        <OpenLiveButton channel={channel} />
        <ShareButton onShare={() => actions.shareChannel(channel)} />
      </View>
      <OfflineBanner date={today} />
    </View>
  );
});
