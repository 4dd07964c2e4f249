import { SaxesParser } from 'saxes';

import { ConversionError, runFileOperation } from '../errors';
import { INPUT_LIMITS } from '../limits';
import { escapeAmpersands } from './ampersands';
import { openTextStream } from './inputFile';

type Attributes = Record<string, string>;

/** A child element of a record. `text` includes the text of its descendants. */
export type XmltvField = { name: string; attributes: Attributes; text: string };

/** A child element of `<tv>`. */
export type XmltvRecord = {
  name: string;
  attributes: Attributes;
  fields: XmltvField[];
  line: number;
  /** An XML error that affects only this record. */
  syntaxError: string | null;
};

type RecordParser = { writeChunk(chunk: string): void; closeInput(): void };

const ROOT_DEPTH = 1;
const RECORD_DEPTH = 2;
const FIELD_DEPTH = 3;

/** The saxes errors that leave the element structure intact. */
const RECOVERABLE_ERRORS = ['malformed character entity', 'disallowed character'];

function createRecordParser(path: string, onRecord: (record: XmltvRecord) => void): RecordParser {
  const parser = new SaxesParser();
  let depth = 0;
  let hasRoot = false;
  let record: XmltvRecord | null = null;
  let field: XmltvField | null = null;
  let pendingText = '';
  let writtenLength = 0;
  let previousRecordEnd = 0;

  function throwParseError(cause: string): never {
    const context = record ? ` (in the <${record.name}> that starts at line ${record.line})` : '';
    throw new ConversionError(`${path}:${parser.line}: ${cause}${context}`);
  }

  function appendText(text: string): void {
    if (field) field.text += text;
  }

  parser.on('error', (error) => {
    const cause = error.message.replace(/^\d+:\d+: |\.$/g, '');
    if (!hasRoot) throwParseError(`not an XMLTV file: ${cause}`);
    if (!record || !RECOVERABLE_ERRORS.includes(cause)) throwParseError(`malformed XML: ${cause}`);
    record.syntaxError = cause;
  });
  parser.on('doctype', (doctype) => {
    if (doctype.includes('<!ENTITY')) throwParseError('entity declarations are not allowed');
  });
  parser.on('opentag', ({ name, attributes }) => {
    depth += 1;
    if (depth === ROOT_DEPTH) {
      if (name !== 'tv') throwParseError(`not an XMLTV file: the root is <${name}>, expected <tv>`);
      hasRoot = true;
    } else if (depth === RECORD_DEPTH) {
      record = { name, attributes, fields: [], line: parser.line, syntaxError: null };
    } else if (depth === FIELD_DEPTH) {
      field = { name, attributes, text: '' };
      record?.fields.push(field);
    }
  });
  parser.on('text', appendText);
  parser.on('cdata', appendText);
  parser.on('closetag', () => {
    if (depth === FIELD_DEPTH) {
      field = null;
    } else if (depth === RECORD_DEPTH && record) {
      onRecord(record);
      record = null;
      previousRecordEnd = parser.position;
    }
    depth -= 1;
  });

  return {
    writeChunk(chunk) {
      const { escapedText, remainder } = escapeAmpersands(pendingText + chunk);
      parser.write(escapedText);
      writtenLength += escapedText.length;
      pendingText = remainder;
      // saxes buffers a whole text node or attribute before its event, so check between chunks.
      if (writtenLength + pendingText.length - previousRecordEnd > INPUT_LIMITS.recordLength) {
        throwParseError(`a record exceeds the limit of ${INPUT_LIMITS.recordLength} characters`);
      }
    },
    closeInput() {
      parser.write(pendingText);
      if (depth > 0) throwParseError('truncated file: the input ends before </tv>');
      parser.close();
    },
  };
}

/** Streams the file at `path` and calls `onRecord` for each child element of `<tv>`. */
export async function readRecords(
  path: string,
  onRecord: (record: XmltvRecord) => void
): Promise<void> {
  const parser = createRecordParser(path, onRecord);
  await runFileOperation(path, async () => {
    for await (const chunk of openTextStream(path)) parser.writeChunk(chunk);
  });
  parser.closeInput();
}
