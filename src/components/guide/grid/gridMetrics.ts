import { PIXELS_PER_MINUTE } from '~/domain/gridLayout';

export const TICK_MINUTES = 30;
export const TICK_WIDTH = TICK_MINUTES * PIXELS_PER_MINUTE;
export const CANVAS_WIDTH = 24 * 60 * PIXELS_PER_MINUTE;

export type GridMetrics = { rowHeight: number; rulerHeight: number; columnWidth: number };

/** Each size is a fixed part plus a part that holds text. */
export function getGridMetrics(fontScale: number): GridMetrics {
  return {
    rowHeight: Math.round(30 + 36 * Math.max(1, fontScale)),
    rulerHeight: Math.round(10 + 18 * fontScale),
    columnWidth: Math.round(50 + 26 * fontScale),
  };
}

/** Returns the approximate width of a time in the grid's small type, without measuring it. */
export function estimateTextWidth(text: string, fontScale: number): number {
  return text.length * 7.5 * fontScale;
}
