import type { DropCounts, DropReason } from './dropCounts';
import type { FeedFile } from './output/serializeFeed';
import type { ChannelSchedule } from './types';
import type { XmltvInput } from './xmltv/input';

export type Summary = {
  input: XmltvInput;
  schedules: ChannelSchedule[];
  omittedChannelCount: number;
  dropCounts: DropCounts;
  files: FeedFile[];
  changedFileCount: number;
};

const DROP_LABELS: [DropReason, string][] = [
  ['invalid', 'invalid record'],
  ['outsideCatalog', 'channel outside the catalog'],
  ['zeroLength', 'zero length'],
  ['duplicate', 'duplicate'],
  ['clump', 'joined with a programme in the same time slot'],
  ['placeholder', 'placeholder'],
  ['overlap', 'overlaps another programme'],
  ['outsideRange', 'outside the date range'],
];
const COUNT_WIDTH = 9;

function formatRow(count: number, label: string): string {
  return `${String(count).padStart(COUNT_WIDTH)}  ${label}`;
}

function formatSection(heading: string, rows: string[]): string[] {
  return rows.length > 0 ? [heading, ...rows] : [];
}

export function formatDrops(dropCounts: DropCounts, recordErrors: string[]): string[] {
  const dropRows = DROP_LABELS.filter(([reason]) => dropCounts[reason] > 0).map(([reason, label]) =>
    formatRow(dropCounts[reason], label)
  );
  const errorRows = recordErrors.map((error) => `  ${error}`);
  return [
    ...formatSection('Dropped programmes', dropRows),
    ...formatSection('First invalid records', errorRows),
  ];
}

export function formatSummary(summary: Summary): string {
  const { input, schedules, files } = summary;
  const emptyChannelCount = schedules.filter(({ programmes }) => programmes.length === 0).length;
  const programmeCount = schedules.reduce((sum, { programmes }) => sum + programmes.length, 0);
  return [
    'Channels',
    formatRow(input.sources.length, 'XMLTV ids read'),
    formatRow(schedules.length - emptyChannelCount, 'written with programmes'),
    formatRow(emptyChannelCount, 'written without programmes (in the catalog)'),
    formatRow(summary.omittedChannelCount, 'omitted (no programmes, or --catalog-only)'),
    formatRow(input.invalidChannelCount, 'invalid'),
    'Programmes',
    formatRow(input.programmeCount, 'read'),
    formatRow(programmeCount, 'written'),
    ...formatDrops(summary.dropCounts, input.recordErrors),
    `Records per file (${summary.changedFileCount} of ${files.length} files changed)`,
    ...files.map(({ recordCount, relativePath }) => formatRow(recordCount, relativePath)),
  ].join('\n');
}
