import type { Genre } from '~/domain/genre';

import type { IconName } from '../common/Icon';

export const GENRE_ICONS: Record<Genre, IconName> = {
  football: 'football',
  badminton: 'shuttlecock',
  motorsport: 'speedometer',
  sport: 'basketball',
  news: 'newspaper',
  series: 'albums',
  film: 'film',
  kids: 'happy',
  entertainment: 'mic',
  religion: 'book',
};
