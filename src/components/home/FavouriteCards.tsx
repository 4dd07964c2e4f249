import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View } from 'react-native';

import { useFavouriteChannels } from '~/data/query.favourites';
import { useSystemValue } from '~/data/query.settings';

import { FavouriteCard } from './FavouriteCard';
import { EmptyCard } from '../common/EmptyCard';

const CARD_WIDTH = 264;
/** Leaves the edge of the next card in view. */
const SIDE_CLEARANCE = 56;

export function FavouriteCards(): ReactElement {
  const { t } = useTranslation();
  const channels = useFavouriteChannels();
  const width = Math.min(
    CARD_WIDTH * useSystemValue('fontScale'),
    useWindowDimensions().width - SIDE_CLEARANCE
  );

  const [firstChannel] = channels;
  if (!firstChannel) {
    // With the height of a favourite's card, the first star does not move the rows under the finger.
    return (
      <View className="min-h-36">
        <EmptyCard icon="star-outline" text={t('home.noFavourites')} />
      </View>
    );
  }
  if (channels.length === 1) return <FavouriteCard channel={firstChannel} />;
  // Unlike LegendList, FlatList stretches the cards to the height of the tallest.
  return (
    <FlatList
      horizontal
      data={channels}
      renderItem={({ item }) => <FavouriteCard channel={item} width={width} />}
      initialNumToRender={3}
      windowSize={5}
      showsHorizontalScrollIndicator={false}
      className="-mx-4"
      contentContainerClassName="gap-3 px-4"
    />
  );
}
