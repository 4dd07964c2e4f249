import { parseArgs } from 'node:util';
import { isNativeError } from 'node:util/types';

import { getDateRange, getWibDate } from '~/domain/time';
import type { Instant } from '~/domain/types';

import { type ConversionOptions, convertXmltv } from './convertXmltv';
import { ConversionError } from './errors';
import { formatSummary } from './summary';

type CliResult = { exitCode: number; message: string };

const CONVERSION_EXIT_CODE = 1;
const USAGE_EXIT_CODE = 2;

const USAGE = `Usage: npm run build:feed -- FILE... --output DIRECTORY [options]

  FILE...                  XMLTV files, plain or .gz. An earlier file has precedence.
  --output DIRECTORY       Receives channels.json and days/YYYY-MM-DD.json.
  --start-date YYYY-MM-DD  Writes the day before it through 13 days after it. Default: today in WIB.
  --catalog-only           Omits the channels outside the catalog.
  --help                   Prints this text.`;

/** Returns null for `--help`. Throws for invalid arguments. */
function parseOptions(args: string[], now: Instant): ConversionOptions | null {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      output: { type: 'string' },
      'start-date': { type: 'string', default: getWibDate(now) },
      'catalog-only': { type: 'boolean', default: false },
      help: { type: 'boolean', short: 'h' },
    },
  });
  const {
    output: outputDirectory,
    'start-date': startDate,
    'catalog-only': isCatalogOnly,
  } = values;
  if (values.help) return null;
  if (positionals.length === 0) throw new Error('at least one FILE is required');
  if (!outputDirectory) throw new Error('--output is required');
  const isValidDate =
    /^\d{4}-\d\d-\d\d$/.test(startDate) && getWibDate(getDateRange(startDate).start) === startDate;
  if (!isValidDate) throw new Error(`invalid --start-date "${startDate}", expected YYYY-MM-DD`);
  return { inputPaths: positionals, outputDirectory, startDate, isCatalogOnly };
}

export async function runCli(args: string[], now: Instant): Promise<CliResult> {
  let options: ConversionOptions | null;
  try {
    options = parseOptions(args, now);
  } catch (error) {
    if (!isNativeError(error)) throw error;
    return { exitCode: USAGE_EXIT_CODE, message: `Error: ${error.message}\n\n${USAGE}` };
  }
  if (!options) return { exitCode: 0, message: USAGE };

  try {
    return { exitCode: 0, message: formatSummary(await convertXmltv(options)) };
  } catch (error) {
    if (!(error instanceof ConversionError)) throw error;
    return { exitCode: CONVERSION_EXIT_CODE, message: `Error: ${error.message}` };
  }
}
