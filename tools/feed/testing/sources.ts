import type { Instant } from '~/domain/types';

import type { Source, SourceProgramme } from '../types';

function parseClockTime(clockTime: string): Instant {
  return Date.parse(`2027-01-07T${clockTime}:00Z`);
}

function formatClockTime(instant: Instant): string {
  return new Date(instant).toISOString().slice(11, 16);
}

/** Creates a programme from a row such as `19:00-20:00 Title`, or `19:00- Title` with no end. */
export function createProgramme(
  row: string,
  fields: Partial<SourceProgramme> = {}
): SourceProgramme {
  const [, start = '', end, title = ''] = /^(\S+)-(\S*) (.+)$/.exec(row) ?? [];
  return {
    title,
    start: parseClockTime(start),
    end: end ? parseClockTime(end) : null,
    episodeTitle: null,
    description: null,
    iconUrl: null,
    category: null,
    clumpIndex: null,
    hasProductionDetails: false,
    ...fields,
  };
}

export function formatProgramme({ start, end, title }: SourceProgramme): string {
  return `${formatClockTime(start)}-${end === null ? '' : formatClockTime(end)} ${title}`;
}

export function createSource(xmltvId: string, fields: Partial<Source> = {}): Source {
  return { fileIndex: 0, xmltvId, displayNames: [], logoUrl: null, programmes: [], ...fields };
}
