import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

/** Where a row stands in its card. Rows of a virtualized list each draw their part of the card. */
export type RowPosition = 'only' | 'first' | 'middle' | 'last';

const POSITION_CLASSES: Record<RowPosition, string> = {
  only: 'rounded-card',
  first: 'rounded-t-card',
  middle: 'border-t',
  last: 'rounded-b-card border-t',
};

export function getRowPosition(index: number, rowCount: number): RowPosition {
  if (rowCount === 1) return 'only';
  if (index === 0) return 'first';
  return index === rowCount - 1 ? 'last' : 'middle';
}

export function CardRow({
  position,
  children,
}: {
  position: RowPosition;
  children: ReactNode;
}): ReactElement {
  return (
    <View className={`overflow-hidden border-border bg-card ${POSITION_CLASSES[position]}`}>
      {children}
    </View>
  );
}

/** Draws each child as one row of a card. */
export function Card({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children);
  return (
    <View>
      {Children.map(rows, (row, index) => (
        <CardRow position={getRowPosition(index, rows.length)}>{row}</CardRow>
      ))}
    </View>
  );
}
