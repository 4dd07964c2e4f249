import { findCalendarLink } from '~/domain/programmeSnapshot';
import type { Programme } from '~/domain/types';

import { useStoreValue } from './appContext';

export function useHasCalendarLink(programme: Programme): boolean {
  return useStoreValue(({ calendarLinks$ }) =>
    Boolean(findCalendarLink(calendarLinks$.get(), programme))
  );
}
