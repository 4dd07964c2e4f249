/** A Thursday. */
export const TODAY = '2027-01-07';
export const TOMORROW = '2027-01-08';

/** Returns the instant of "20:15" today, or of "2027-01-08 20:15", in WIB. */
export function parseWib(text) {
  const dateTime = text.includes(' ') ? text.replace(' ', 'T') : `${TODAY}T${text}`;
  return Date.parse(`${dateTime}+07:00`);
}

/** Returns the `start` and `end` fields of a feed record, from times that `parseWib` reads. */
export function createTimes(start, end) {
  const formatIso = (text) => new Date(parseWib(text)).toISOString();
  return { start: formatIso(start), end: end && formatIso(end) };
}

export function createRecord(id, channelId, title, start, end, otherFields = {}) {
  return { id, channelId, title, ...createTimes(start, end), ...otherFields };
}

export const CHANNELS = [
  { id: 'rcti', name: 'RCTI', liveUrl: 'https://www.rcti.tv/live' },
  { id: 'indosiar', name: 'Indosiar', liveUrl: 'https://www.indosiar.com' },
  { id: 'trans7', name: 'Trans7' },
];

export const PROGRAMMES = [
  createRecord('news', 'rcti', 'Seputar iNews', '19:00', '19:45'),
  createRecord('series', 'rcti', 'Ikatan Cinta', '19:45', '21:15'),
  createRecord('comedy', 'rcti', 'Preman Pensiun', '21:15', '23:30'),
  createRecord('film', 'rcti', 'Sinema Malam', '23:30', `${TOMORROW} 01:30`),
  createRecord('concert', 'indosiar', 'Konser Dangdut', '19:15', '20:45'),
  createRecord('match', 'indosiar', 'Liga 1 (L)', '20:45', '22:45', {
    episodeTitle: 'Persija vs PSM',
    description: 'Laga pekan ke-17.',
    category: 'Sports',
  }),
  createRecord('quiz', 'trans7', 'Lapor Pak', '21:30', '22:45'),
  createRecord('race', 'trans7', 'MotoGP Mandalika', `${TOMORROW} 14:00`, `${TOMORROW} 16:00`),
];

/** Returns `count` consecutive 30-minute records from `start`, with the ids `<title>-0` onward. */
export function createAirings(title, channelId, start, count) {
  const formatIso = (index) => new Date(parseWib(start) + index * 30 * 60_000).toISOString();
  return Array.from({ length: count }, (_, index) => ({
    id: `${title}-${index}`,
    channelId,
    title,
    start: formatIso(index),
    end: formatIso(index + 1),
  }));
}
