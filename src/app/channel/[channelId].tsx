import type { ReactElement } from 'react';

import { ChannelScreen } from '~/components/channel/ChannelScreen';
import { useRouteParameter } from '~/components/common/useRouteParameter';

export default function ChannelRoute(): ReactElement {
  const channelId = useRouteParameter('channelId');
  return <ChannelScreen key={channelId} channelId={channelId} />;
}
