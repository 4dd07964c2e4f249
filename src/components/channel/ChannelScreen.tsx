import type { ReactElement } from 'react';

import { useChannel } from '~/data/query.guide';

import { ChannelSchedule } from './ChannelSchedule';
import { FavouriteButton } from './FavouriteButton';
import { MissingChannelScreen } from './MissingChannelScreen';
import { DetailScreen } from '../common/Screen';

export function ChannelScreen({ channelId }: { channelId: string }): ReactElement {
  const channel = useChannel(channelId);
  if (!channel) return <MissingChannelScreen />;
  return (
    <DetailScreen action={<FavouriteButton channel={channel} />}>
      <ChannelSchedule channel={channel} />
    </DetailScreen>
  );
}
