import { addDays, getDateRange, getWibDate } from '~/domain/time';
import type { WibDate } from '~/domain/types';

import { groupSources } from './channels/groupSources';
import { createDropCounts, type DropCounts } from './dropCounts';
import { ConversionError } from './errors';
import { serializeChannels, serializeDay } from './output/serializeFeed';
import { writeFeed } from './output/writeFeed';
import { buildSchedule } from './schedule/buildSchedule';
import { formatDrops, type Summary } from './summary';
import type { ChannelSchedule } from './types';
import { type XmltvInput, readInput } from './xmltv/input';

export type ConversionOptions = {
  /** In order of precedence. */
  inputPaths: string[];
  outputDirectory: string;
  startDate: WibDate;
  isCatalogOnly: boolean;
};

/** The day before the start date, the start date, and the 13 days after it. */
const FEED_DATE_COUNT = 15;

function describeInput(input: XmltvInput, dropCounts: DropCounts): string[] {
  const starts = input.sources
    .flatMap(({ programmes }) => programmes.map(({ start }) => start))
    .sort((first, second) => first - second);
  const [firstStart, lastStart] = [starts.at(0), starts.at(-1)];
  const description =
    firstStart === undefined || lastStart === undefined
      ? 'The input has no valid programme.'
      : `The input covers ${getWibDate(firstStart)} to ${getWibDate(lastStart)}; see --start-date.`;
  return [description, ...formatDrops(dropCounts, input.recordErrors)];
}

/** Converts XMLTV files to the JSON feed. It writes nothing until all input has been accepted. */
export async function convertXmltv(options: ConversionOptions): Promise<Summary> {
  const firstDate = addDays(options.startDate, -1);
  const lastDate = addDays(firstDate, FEED_DATE_COUNT - 1);
  const dates = Array.from({ length: FEED_DATE_COUNT }, (_, index) => addDays(firstDate, index));
  const range = { start: getDateRange(firstDate).start, end: getDateRange(lastDate).end };

  const input = await readInput(options.inputPaths);
  const dropCounts = { ...createDropCounts(), invalid: input.invalidProgrammeCount };
  const groups = groupSources(input.sources);
  const schedules: ChannelSchedule[] = [];
  for (const group of groups) {
    if (options.isCatalogOnly && !group.catalogEntry) {
      for (const { programmes } of group.sources) dropCounts.outsideCatalog += programmes.length;
      continue;
    }
    const programmes = buildSchedule(group, range, dropCounts);
    if (programmes.length > 0 || group.catalogEntry) {
      schedules.push({ channel: group.channel, programmes });
    }
  }

  if (schedules.every(({ programmes }) => programmes.length === 0)) {
    const cause = `no programme in the range ${firstDate} to ${lastDate}`;
    throw new ConversionError(
      [`${options.inputPaths.join(', ')}: ${cause}`, ...describeInput(input, dropCounts)].join('\n')
    );
  }

  const files = [
    serializeChannels(schedules),
    ...dates.map((date) => serializeDay(schedules, date)),
  ];
  const changedFileCount = await writeFeed(options.outputDirectory, files);
  const omittedChannelCount = groups.length - schedules.length;
  return { input, schedules, omittedChannelCount, dropCounts, files, changedFileCount };
}
