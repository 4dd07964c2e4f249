import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type Genre, GENRES } from '~/domain/genre';

import { AppText } from '../common/AppText';
import { IconDisc } from '../common/IconDisc';
import { ScreenScrollView } from '../common/Screen';
import { SectionHeading } from '../common/SectionHeading';
import { Touchable } from '../common/Touchable';
import { useIsCompact } from '../common/useIsCompact';
import { GENRE_ICONS } from '../programme/genreIcons';

export function GenrePicker({ onSelect }: { onSelect(genre: Genre): void }): ReactElement {
  const { t } = useTranslation();
  const layoutClasses = useIsCompact() ? 'basis-full flex-row items-center' : 'basis-2/5';
  return (
    <ScreenScrollView>
      <SectionHeading text={t('search.genres')} />
      <View className="flex-row flex-wrap gap-3">
        {GENRES.map((genre) => (
          <Touchable
            key={genre}
            label={t(`genre.${genre}`)}
            className={`grow gap-2 rounded-card bg-card p-3 ${layoutClasses}`}
            onPress={() => onSelect(genre)}>
            <IconDisc name={GENRE_ICONS[genre]} size={40} />
            <AppText variant="label" className="shrink">
              {t(`genre.${genre}`)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </ScreenScrollView>
  );
}
