import { memoize } from '~/domain/collections';
import { countBrackets, FEED_LIMITS } from '~/domain/limits';
import { truncateText } from '~/domain/text';
import { getDateRange, isOverlapping } from '~/domain/time';
import type { Instant, WibDate } from '~/domain/types';

import { ConversionError } from '../errors';
import { createShortHash } from '../hash';
import { getProgrammeRange } from '../schedule/programmeTimes';
import type { ChannelSchedule, SourceProgramme } from '../types';

export type FeedFile = { relativePath: string; content: Buffer; recordCount: number };

/** JSON.stringify omits the undefined fields. */
type FeedRecord = Record<string, string | undefined>;

const formatTime = memoize((instant: Instant) =>
  new Date(instant).toISOString().replace('.000Z', 'Z')
);

function formatText(text: string | null, maxLength: number): string | undefined {
  return text === null ? undefined : truncateText(text, maxLength).toWellFormed();
}

function createProgrammeRecord(channelId: string, programme: SourceProgramme): FeedRecord {
  return {
    id: createShortHash(`${channelId}\n${programme.start}\n${programme.title}`),
    channelId,
    title: formatText(programme.title, FEED_LIMITS.titleLength),
    start: formatTime(programme.start),
    end: programme.end === null ? undefined : formatTime(programme.end),
    episodeTitle: formatText(programme.episodeTitle, FEED_LIMITS.titleLength),
    description: formatText(programme.description, FEED_LIMITS.descriptionLength),
    category: formatText(programme.category, FEED_LIMITS.titleLength),
    iconUrl: programme.iconUrl ?? undefined,
  };
}

function checkLimit(relativePath: string, count: number, limit: number, unit: string): void {
  if (count <= limit) return;
  throw new ConversionError(
    `${relativePath} would exceed the app's limit of ${limit} ${unit}. ` +
      'Convert fewer channels, or pass --catalog-only.'
  );
}

/** Serializes one record at a time, so that an oversized file is refused before it is built. */
function createFeedFile(
  relativePath: string,
  records: FeedRecord[],
  maxRecordCount: number
): FeedFile {
  checkLimit(relativePath, records.length, maxRecordCount, 'records');
  const serializedRecords: string[] = [];
  let byteCount = '['.length;
  let bracketCount = 1;
  for (const record of records) {
    const json = JSON.stringify(record);
    byteCount += Buffer.byteLength(json) + ','.length;
    checkLimit(relativePath, byteCount, FEED_LIMITS.replyBytes, 'bytes');
    bracketCount += countBrackets(json);
    checkLimit(relativePath, bracketCount, FEED_LIMITS.bracketCount, '"{" and "[" characters');
    serializedRecords.push(json);
  }
  const content = Buffer.from(`[${serializedRecords.join(',')}]`);
  return { relativePath, content, recordCount: records.length };
}

export function serializeChannels(schedules: ChannelSchedule[]): FeedFile {
  const records = schedules.map(({ channel }) => ({
    id: channel.id,
    name: formatText(channel.name, FEED_LIMITS.titleLength),
    logoUrl: channel.logoUrl ?? undefined,
    liveUrl: channel.liveUrl ?? undefined,
  }));
  return createFeedFile('channels.json', records, FEED_LIMITS.channelCount);
}

/** Serializes every programme that overlaps `date`, by channel and then by start. */
export function serializeDay(schedules: ChannelSchedule[], date: WibDate): FeedFile {
  const dateRange = getDateRange(date);
  const records = schedules.flatMap(({ channel, programmes }) =>
    programmes
      .filter((programme) => isOverlapping(getProgrammeRange(programme), dateRange))
      .map((programme) => createProgrammeRecord(channel.id, programme))
  );
  return createFeedFile(`days/${date}.json`, records, FEED_LIMITS.programmesPerDate);
}
