import { parseChannels, parseProgrammes } from '~/domain/feedRecords';
import { getDateRange, getWibDate, isOverlapping } from '~/domain/time';

/** Serves feed records, which a test can replace between fetches. */
export function createFakeGuideSource({ channels, programmes }) {
  function createReply(resource, records) {
    if (!source.isReachable || source.failingResources.includes(resource)) {
      throw new Error(`The request for ${resource} failed`);
    }
    return { status: 'modified', records, version: null };
  }

  const replyGates = new Map();

  const source = {
    channels,
    programmes,
    isReachable: true,
    /** Dates, or "channels". */
    failingResources: [],
    listsOnlyUnderStartDate: false,
    fetchChannels: jest.fn(async () => createReply('channels', parseChannels(source.channels))),
    fetchDay: jest.fn(async (date) => {
      if (replyGates.has(date)) await replyGates.get(date);
      const range = getDateRange(date);
      const isListed = (programme) =>
        source.listsOnlyUnderStartDate
          ? getWibDate(programme.start) === date
          : isOverlapping(programme, range);
      return createReply(date, parseProgrammes(source.programmes).filter(isListed));
    }),
    /** Blocks the replies for `date` until the returned function is called. */
    deferReply(date) {
      const { promise, resolve } = Promise.withResolvers();
      replyGates.set(date, promise);
      return resolve;
    },
    updateProgramme(id, changes) {
      source.programmes = source.programmes.map((record) =>
        record.id === id ? { ...record, ...changes } : record
      );
    },
    removeProgramme(id) {
      source.programmes = source.programmes.filter((record) => record.id !== id);
    },
  };
  return source;
}
