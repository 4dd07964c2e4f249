import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGenreProgrammes } from '~/data/query.search';
import type { Genre } from '~/domain/genre';

import { NoResultsView } from './NoResultsView';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { useHardwareBack } from '../common/useHardwareBack';
import { VirtualList } from '../common/VirtualList';
import { GENRE_ICONS } from '../programme/genreIcons';
import { createProgrammeItems, renderProgrammeItem } from '../programme/programmeItems';

export function GenreResults({ genre, onClose }: { genre: Genre; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const programmes = useGenreProgrammes(genre);
  const items = useMemo(() => createProgrammeItems(programmes, 'airing'), [programmes]);
  useHardwareBack(onClose);
  return (
    <>
      <View className="flex-row items-center px-1 py-2">
        <IconButton
          icon="chevron-back"
          color="primary"
          label={t('search.allGenres')}
          onPress={onClose}
        />
        <AppText variant="heading" className="flex-1">
          {t(`genre.${genre}`)}
        </AppText>
      </View>
      {items.length > 0 ? (
        <VirtualList items={items} renderItem={renderProgrammeItem} />
      ) : (
        <NoResultsView
          icon={GENRE_ICONS[genre]}
          title={t('search.noGenreMatch')}
          body={t('search.noGenreMatchBody')}
        />
      )}
    </>
  );
}
