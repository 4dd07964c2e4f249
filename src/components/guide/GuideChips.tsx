import { type ReactElement, useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useTimeFormatter } from '~/data/query.clock';
import { GENRES } from '~/domain/genre';
import { type ChannelListing, collectGenres, type GuideFilter } from '~/domain/guideFilter';
import { listGuideDates } from '~/domain/time';
import type { WibDate } from '~/domain/types';

import { ChipRow, type Option } from '../common/ChipRow';

type DateChipsProps = { today: WibDate; date: WibDate; onSelect(date: WibDate): void };

export function DateChips({ today, date, onSelect }: DateChipsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useTimeFormatter();
  const options = listGuideDates(today).map((value) => ({
    value,
    label: formatDate(value, today),
  }));
  return (
    <ChipRow
      label={t('guide.dates')}
      variant="filled"
      options={options}
      selectedValue={date}
      onSelect={onSelect}
    />
  );
}

type FilterChipsProps = {
  listings: readonly ChannelListing[];
  filter: GuideFilter;
  onSelect(filter: GuideFilter): void;
};

export function FilterChips({ listings, filter, onSelect }: FilterChipsProps): ReactElement {
  const { t } = useTranslation();
  // Classifying a whole date waits until its first rows are on screen.
  const deferredListings = useDeferredValue(listings, []);
  const presentGenres = useMemo(() => collectGenres(deferredListings), [deferredListings]);
  const genres = GENRES.filter((genre) => presentGenres.has(genre) || genre === filter);
  const options: Option<GuideFilter>[] = [
    { value: 'all', label: t('guide.all') },
    { value: 'favourites', label: t('guide.favourites') },
    ...genres.map((value) => ({ value, label: t(`genre.${value}`) })),
  ];
  return (
    <ChipRow
      label={t('guide.filters')}
      variant="plain"
      options={options}
      selectedValue={filter}
      onSelect={onSelect}
    />
  );
}
