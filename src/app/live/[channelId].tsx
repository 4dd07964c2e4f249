import type { ReactElement } from 'react';

import { useRouteParameter } from '~/components/common/useRouteParameter';
import { LiveScreen } from '~/components/live/LiveScreen';

export default function LiveRoute(): ReactElement {
  const channelId = useRouteParameter('channelId');
  return <LiveScreen key={channelId} channelId={channelId} />;
}
