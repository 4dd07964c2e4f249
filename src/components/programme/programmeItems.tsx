import type { ReactElement } from 'react';

import type { Programme } from '~/domain/types';

import { ProgrammeRow, type ProgrammeRowVariant } from './ProgrammeRow';
import { CardRow, getRowPosition, type RowPosition } from '../common/Card';

export type ProgrammeItem = {
  type: 'programme';
  key: string;
  programme: Programme;
  variant: ProgrammeRowVariant;
  position: RowPosition;
};

/** Returns the list items of one card, which starts with `leadingRowCount` other rows. */
export function createProgrammeItems(
  programmes: readonly Programme[],
  variant: ProgrammeRowVariant,
  leadingRowCount = 0
): ProgrammeItem[] {
  return programmes.map((programme, index) => ({
    type: 'programme',
    key: `programme:${programme.id}`,
    programme,
    variant,
    position: getRowPosition(leadingRowCount + index, leadingRowCount + programmes.length),
  }));
}

export function renderProgrammeItem({ item }: { item: ProgrammeItem }): ReactElement {
  return (
    <CardRow position={item.position}>
      <ProgrammeRow programme={item.programme} variant={item.variant} />
    </CardRow>
  );
}
