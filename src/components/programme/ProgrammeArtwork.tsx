import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getGenre } from '~/domain/search';
import type { Programme } from '~/domain/types';

import { GENRE_ICONS } from './genreIcons';
import { Icon } from '../common/Icon';

/** Shows the genre's icon until the programme's own image has loaded. */
export function ProgrammeArtwork({ programme }: { programme: Programme }): ReactElement {
  const [hasImage, setHasImage] = useState(false);
  const genre = getGenre(programme);
  return (
    <View
      aria-hidden
      className="h-36 items-center justify-center overflow-hidden rounded-card bg-tint">
      {!hasImage && <Icon name={genre ? GENRE_ICONS[genre] : 'tv'} size={60} color="primary" />}
      {programme.iconUrl !== null && (
        <Image
          source={programme.iconUrl}
          alt=""
          contentFit="contain"
          onLoad={() => setHasImage(true)}
          style={[StyleSheet.absoluteFill, { opacity: hasImage ? 1 : 0 }]}
        />
      )}
    </View>
  );
}
