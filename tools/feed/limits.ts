/** Limits of the XMLTV input. Counts and sizes are totals over all files of one run. */
export const INPUT_LIMITS = {
  /** Measured after decompression. */
  byteCount: 256 * 1024 * 1024,
  /** Characters in one child element of `<tv>`, with the text and comments before it. */
  recordLength: 1_000_000,
  programmeCount: 1_000_000,
  sourceCount: 20_000,
  sourcesPerChannelName: 200,
} as const;
