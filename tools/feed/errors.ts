/** A failure that the operator can correct. The CLI prints its message without a stack trace. */
export class ConversionError extends Error {}

export function isSystemError(error: unknown): error is NodeJS.ErrnoException {
  return typeof error === 'object' && error !== null && 'errno' in error;
}

/** Runs `operation`, and reports a file system or zlib error as a ConversionError for `path`. */
export async function runFileOperation<Result>(
  path: string,
  operation: () => Promise<Result>
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    if (!isSystemError(error)) throw error;
    const prefix = error.code?.startsWith('Z_') ? 'invalid gzip data: ' : '';
    throw new ConversionError(`${path}: ${prefix}${error.message}`, { cause: error });
  }
}
