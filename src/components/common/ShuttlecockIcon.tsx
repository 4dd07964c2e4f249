import type { ReactElement } from 'react';
import { G, Path, Svg } from 'react-native-svg';

/** Ionicons has no badminton icon. */
export function ShuttlecockIcon({ size, color }: { size: number; color: string }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <G fill={color} transform="rotate(35 12 12)">
        <Path d="M8.6 18h6.8v1.4a3.4 3.4 0 0 1-6.8 0z" />
        <Path d="M11.2 16.8 9.4 4.6a2.6 2.9 0 1 1 5.2 0l-1.8 12.2z" />
        <Path d="M8.5 16.8 3.8 6.4C2.6 3.4 6.4 1.6 8.2 4l1.9 12.8z" />
        <Path d="m15.5 16.8 4.7-10.4c1.2-3-2.6-4.8-4.4-2.4l-1.9 12.8z" />
      </G>
    </Svg>
  );
}
