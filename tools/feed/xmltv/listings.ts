import { ConversionError } from '../errors';
import { INPUT_LIMITS } from '../limits';
import type { Source } from '../types';
import { findImageUrl, listFieldTexts } from './fields';
import { checkInputSize } from './inputFile';
import { parseProgramme } from './programme';
import { readRecords, type XmltvRecord } from './records';

export type Listings = {
  /** In file order, then in order of first appearance. */
  sources: Source[];
  /** Includes the invalid programmes. */
  programmeCount: number;
  invalidProgrammeCount: number;
  invalidChannelCount: number;
  /** The file, line and cause of the first invalid records. */
  recordErrors: string[];
};

const MAX_RECORD_ERROR_COUNT = 10;

async function appendFileListings(
  listings: Listings,
  path: string,
  fileIndex: number
): Promise<void> {
  const sourcesById = new Map<string, Source>();

  function checkLimit(record: XmltvRecord, count: number, limit: number, unit: string): void {
    if (count <= limit) return;
    throw new ConversionError(
      `${path}:${record.line}: the input exceeds the limit of ${limit} ${unit}`
    );
  }

  function reportRecordError(record: XmltvRecord, cause: string): void {
    if (listings.recordErrors.length < MAX_RECORD_ERROR_COUNT) {
      listings.recordErrors.push(`${path}:${record.line}: <${record.name}> skipped: ${cause}`);
    }
  }

  function getOrCreateSource(record: XmltvRecord, xmltvId: string): Source {
    let source = sourcesById.get(xmltvId);
    if (!source) {
      source = { fileIndex, xmltvId, displayNames: [], logoUrl: null, programmes: [] };
      sourcesById.set(xmltvId, source);
      listings.sources.push(source);
      checkLimit(record, listings.sources.length, INPUT_LIMITS.sourceCount, 'channel ids');
    }
    return source;
  }

  function addChannel(record: XmltvRecord): void {
    const xmltvId = record.attributes.id?.trim();
    if (!xmltvId || record.syntaxError) {
      listings.invalidChannelCount += 1;
      reportRecordError(record, record.syntaxError ?? 'missing id attribute');
      return;
    }
    const source = getOrCreateSource(record, xmltvId);
    if (source.displayNames.length === 0) {
      source.displayNames = listFieldTexts(record, 'display-name');
    }
    source.logoUrl ??= findImageUrl(record);
  }

  function addProgramme(record: XmltvRecord): void {
    listings.programmeCount += 1;
    checkLimit(record, listings.programmeCount, INPUT_LIMITS.programmeCount, 'programmes');
    const result = parseProgramme(record);
    if ('error' in result) {
      listings.invalidProgrammeCount += 1;
      reportRecordError(record, result.error);
      return;
    }
    getOrCreateSource(record, result.xmltvId).programmes.push(result.programme);
  }

  await readRecords(path, (record) => {
    if (record.name === 'channel') addChannel(record);
    if (record.name === 'programme') addProgramme(record);
  });
}

export async function readListings(paths: string[]): Promise<Listings> {
  await checkInputSize(paths);
  const listings: Listings = {
    sources: [],
    programmeCount: 0,
    invalidProgrammeCount: 0,
    invalidChannelCount: 0,
    recordErrors: [],
  };
  for (const [fileIndex, path] of paths.entries()) {
    await appendFileListings(listings, path, fileIndex);
  }
  return listings;
}
