import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Rect, Svg } from 'react-native-svg';

import { useNow } from '~/data/query.clock';
import { getProgress } from '~/domain/schedule';
import type { Programme } from '~/domain/types';
import { useColors } from '~/theme/ThemeProvider';

const HEIGHT = 4;

export function ProgressBar({ programme }: { programme: Programme }): ReactElement {
  const colors = useColors();
  const percentage = Math.round(getProgress(programme, useNow()) * 100);
  return (
    <View
      role="progressbar"
      aria-label={programme.title}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}>
      <Svg width="100%" height={HEIGHT}>
        <Rect width="100%" height={HEIGHT} rx={HEIGHT / 2} fill={colors.tint} />
        <Rect width={`${percentage}%`} height={HEIGHT} rx={HEIGHT / 2} fill={colors.primary} />
      </Svg>
    </View>
  );
}
