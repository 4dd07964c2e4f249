import { ConversionError } from '../errors';
import { INPUT_LIMITS } from '../limits';
import type { Source } from '../types';
import { findImageUrl, listFieldTexts } from './fields';
import { checkInputFiles } from './inputFile';
import { parseProgramme } from './programme';
import { readRecords, type XmltvRecord } from './records';

export type XmltvInput = {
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

async function appendFileRecords(
  input: XmltvInput,
  path: string,
  fileIndex: number
): Promise<void> {
  const sourcesById = new Map<string, Source>();

  function reportRecordError(record: XmltvRecord, cause: string): void {
    if (input.recordErrors.length < MAX_RECORD_ERROR_COUNT) {
      input.recordErrors.push(`${path}:${record.line}: <${record.name}> skipped: ${cause}`);
    }
  }

  function getOrCreateSource(record: XmltvRecord, xmltvId: string): Source {
    let source = sourcesById.get(xmltvId);
    if (!source) {
      source = { fileIndex, xmltvId, displayNames: [], logoUrl: null, programmes: [] };
      sourcesById.set(xmltvId, source);
      input.sources.push(source);
      if (input.sources.length > INPUT_LIMITS.sourceCount) {
        throw new ConversionError(
          `${path}:${record.line}: the input exceeds the limit of ${INPUT_LIMITS.sourceCount} channel ids`
        );
      }
    }
    return source;
  }

  function addChannel(record: XmltvRecord): void {
    const xmltvId = record.attributes.id?.trim();
    if (!xmltvId || record.syntaxError) {
      input.invalidChannelCount += 1;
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
    input.programmeCount += 1;
    const result = parseProgramme(record);
    if ('error' in result) {
      input.invalidProgrammeCount += 1;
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

export async function readInput(paths: string[]): Promise<XmltvInput> {
  await checkInputFiles(paths);
  const input: XmltvInput = {
    sources: [],
    programmeCount: 0,
    invalidProgrammeCount: 0,
    invalidChannelCount: 0,
    recordErrors: [],
  };
  for (const [fileIndex, path] of paths.entries()) {
    await appendFileRecords(input, path, fileIndex);
  }
  return input;
}
