import { memo, type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useSearchResults } from '~/data/query.search';
import { compactText } from '~/domain/text';

import { NoResultsView } from './NoResultsView';
import { type ChannelItem, createChannelItems, renderChannelItem } from '../channel/channelItems';
import { SectionHeading } from '../common/SectionHeading';
import { VirtualList } from '../common/VirtualList';
import { FollowQueryButton } from '../follows/FollowQueryButton';
import {
  createProgrammeItems,
  type ProgrammeItem,
  renderProgrammeItem,
} from '../programme/programmeItems';

type HeadingItem = { type: 'heading'; key: string; text: string; followQuery: string | null };
type Item = HeadingItem | ChannelItem | ProgrammeItem;

function renderItem({ item }: { item: Item }): ReactElement {
  switch (item.type) {
    case 'heading':
      return (
        <SectionHeading text={item.text}>
          {item.followQuery !== null && <FollowQueryButton query={item.followQuery} />}
        </SectionHeading>
      );
    case 'channel':
      return renderChannelItem({ item });
    case 'programme':
      return renderProgrammeItem({ item });
  }
}

function createGroup(text: string, followQuery: string | null, rows: Item[]): Item[] {
  return rows.length === 0
    ? []
    : [{ type: 'heading', key: `heading:${text}`, text, followQuery }, ...rows];
}

export const SearchResults = memo(function SearchResults({
  query,
}: {
  query: string;
}): ReactElement {
  const { t } = useTranslation();
  const { channels, programmes } = useSearchResults(query);
  const items = useMemo(
    () => [
      ...createGroup(t('search.channels'), null, createChannelItems(channels)),
      ...createGroup(t('search.programmes'), query, createProgrammeItems(programmes, 'airing')),
    ],
    [channels, programmes, query, t]
  );

  if (items.length > 0) {
    return (
      <VirtualList
        scrollResetKey={query}
        items={items}
        renderItem={renderItem}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    );
  }
  // A query without a letter or digit can never match.
  const hasWord = compactText(query) !== '';
  return (
    <NoResultsView
      icon="search-outline"
      title={t('search.noMatch', { query })}
      body={t(hasWord ? 'search.noMatchBody' : 'search.noWordBody')}>
      {hasWord && <FollowQueryButton query={query} />}
    </NoResultsView>
  );
});
