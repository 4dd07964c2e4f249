export const LEAD_MINUTES_OPTIONS = [0, 5, 10, 15, 30, 60] as const;
export const DETAIL_WINDOW_OPTIONS = [6, 7, 8, 9, 10, 11, 12] as const;
export const GUIDE_VIEWS = ['list', 'grid'] as const;
export const LANGUAGE_OPTIONS = ['system', 'id', 'en'] as const;

export type GuideView = (typeof GUIDE_VIEWS)[number];
export type Language = 'id' | 'en';

export type Settings = {
  leadMinutes: (typeof LEAD_MINUTES_OPTIONS)[number];
  clock24: boolean;
  defaultView: GuideView;
  detailWindowHours: (typeof DETAIL_WINDOW_OPTIONS)[number];
  language: (typeof LANGUAGE_OPTIONS)[number];
  calendarAsked: boolean;
  exactAlarmExplained: boolean;
};

export const DEFAULT_SETTINGS: Settings = {
  leadMinutes: 10,
  clock24: true,
  defaultView: 'list',
  detailWindowHours: 12,
  language: 'system',
  calendarAsked: false,
  exactAlarmExplained: false,
};

export function resolveLanguage(
  setting: Settings['language'],
  deviceLanguageCode: string | null
): Language {
  if (setting !== 'system') return setting;
  return deviceLanguageCode === 'id' ? 'id' : 'en';
}
