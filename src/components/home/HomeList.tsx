import { type ReactElement, useMemo, useReducer } from 'react';
import { useTranslation } from 'react-i18next';

import { useChannels } from '~/data/query.guide';
import { useActiveReminders } from '~/data/query.reminders';
import type { Reminder } from '~/domain/types';

import { HomeHeader } from './HomeHeader';
import { ReminderRow } from './ReminderRow';
import { type ChannelItem, createChannelItems, renderChannelItem } from '../channel/channelItems';
import { CardRow, getRowPosition, type RowPosition } from '../common/Card';
import { DisclosureRow } from '../common/DisclosureRow';
import { GuideRefreshControl } from '../common/GuideRefreshControl';
import { SectionHeading } from '../common/SectionHeading';
import { VirtualList } from '../common/VirtualList';

/** More reminders than this would push the channel list far off the screen. */
const COLLAPSED_REMINDER_COUNT = 5;

type Item =
  | ChannelItem
  | { type: 'reminder'; key: string; reminder: Reminder; position: RowPosition }
  | { type: 'disclosure'; key: string; text: string; isExpanded: boolean; onPress(): void }
  | { type: 'heading'; key: string; text: string };

function renderItem({ item }: { item: Item }): ReactElement {
  switch (item.type) {
    case 'reminder':
      return (
        <CardRow position={item.position}>
          <ReminderRow reminder={item.reminder} />
        </CardRow>
      );
    case 'disclosure':
      return (
        <CardRow position="last">
          <DisclosureRow text={item.text} isExpanded={item.isExpanded} onPress={item.onPress} />
        </CardRow>
      );
    case 'heading':
      return <SectionHeading text={item.text} />;
    case 'channel':
      return renderChannelItem({ item });
  }
}

export function HomeList(): ReactElement {
  const { t } = useTranslation();
  const channels = useChannels();
  const reminders = useActiveReminders();
  const [isExpanded, toggleExpanded] = useReducer((value) => !value, false);
  const channelItems = useMemo(() => createChannelItems([...channels.values()]), [channels]);

  const isCollapsible = reminders.length > COLLAPSED_REMINDER_COUNT;
  const visibleReminders = isExpanded ? reminders : reminders.slice(0, COLLAPSED_REMINDER_COUNT);
  const items: Item[] = visibleReminders.map((reminder, index) => ({
    type: 'reminder',
    key: `reminder:${reminder.id}`,
    reminder,
    position: getRowPosition(index, visibleReminders.length + Number(isCollapsible)),
  }));
  if (isCollapsible) {
    const text = isExpanded
      ? t('home.showFewerReminders')
      : t('home.showAllReminders', { total: reminders.length });
    items.push({
      type: 'disclosure',
      key: 'disclosure',
      text,
      isExpanded,
      onPress: toggleExpanded,
    });
  }
  items.push({ type: 'heading', key: 'channels', text: t('home.channels') }, ...channelItems);

  return (
    <VirtualList
      items={items}
      renderItem={renderItem}
      ListHeaderComponent={<HomeHeader hasReminders={reminders.length > 0} />}
      refreshControl={<GuideRefreshControl />}
    />
  );
}
