import { MINUTE_MS } from '~/domain/time';
import type { Instant } from '~/domain/types';

const TIME_PATTERN = /^(\d{4})(\d\d)?(\d\d)?(\d\d)?(\d\d)?(\d\d)?\s*([+-][\d:]+|[a-z]+)?$/i;
const OFFSET_PATTERN = /^([+-])(0\d|1[0-4])(?::?([0-5]\d))?$/;

/** Names with several common meanings, such as CST and IST, are absent on purpose. */
const ZONE_OFFSETS = new Map(
  Object.entries({
    Z: '+0000',
    UT: '+0000',
    UTC: '+0000',
    GMT: '+0000',
    WIB: '+0700',
    WITA: '+0800',
    WIT: '+0900',
    ICT: '+0700',
    SGT: '+0800',
    MYT: '+0800',
    HKT: '+0800',
    JST: '+0900',
    KST: '+0900',
    AEST: '+1000',
    AEDT: '+1100',
    BST: '+0100',
    CET: '+0100',
    CEST: '+0200',
    EET: '+0200',
    EEST: '+0300',
    EST: '-0500',
    EDT: '-0400',
    MST: '-0700',
    MDT: '-0600',
    PST: '-0800',
    PDT: '-0700',
  })
);

function parseOffsetMinutes(zone: string): number | null {
  const match = OFFSET_PATTERN.exec(ZONE_OFFSETS.get(zone.toUpperCase()) ?? zone);
  if (!match) return null;
  const [, sign, hours, minutes = 0] = match;
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

/**
 * Parses `YYYYMMDDhhmmss +hhmm`. Trailing fields may be omitted, and the zone may be a name or
 * absent (UTC). Returns null for any other text, and for a date or time that does not exist.
 */
export function parseXmltvTime(text: string): Instant | null {
  const match = TIME_PATTERN.exec(text.trim());
  if (!match) return null;
  const year = Number(match[1]);
  const monthIndex = Number(match[2] ?? 1) - 1;
  const day = Number(match[3] ?? 1);
  const hour = Number(match[4] ?? 0);
  const minute = Number(match[5] ?? 0);
  const second = Number(match[6] ?? 0);
  const offsetMinutes = parseOffsetMinutes(match[7] ?? 'UTC');

  const date = new Date(Date.UTC(year, monthIndex, day));
  const isValidDate = date.getUTCFullYear() === year && date.getUTCMonth() === monthIndex;
  const isEndOfDay = hour === 24 && minute === 0 && second === 0;
  const isValidTime = (hour < 24 && minute < 60 && second < 60) || isEndOfDay;
  if (!isValidDate || !isValidTime || offsetMinutes === null) return null;
  return date.getTime() + (hour * 60 + minute - offsetMinutes) * MINUTE_MS + second * 1000;
}
