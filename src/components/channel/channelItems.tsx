import type { ReactElement } from 'react';

import type { Channel } from '~/domain/types';

import { ChannelRow } from './ChannelRow';
import { CardRow, getRowPosition, type RowPosition } from '../common/Card';

export type ChannelItem = { type: 'channel'; key: string; channel: Channel; position: RowPosition };

/** Returns the list items of one card of channels. */
export function createChannelItems(channels: readonly Channel[]): ChannelItem[] {
  return channels.map((channel, index) => ({
    type: 'channel',
    key: `channel:${channel.id}`,
    channel,
    position: getRowPosition(index, channels.length),
  }));
}

export function renderChannelItem({ item }: { item: ChannelItem }): ReactElement {
  return (
    <CardRow position={item.position}>
      <ChannelRow channel={item.channel} />
    </CardRow>
  );
}
