import { event } from '@legendapp/state';
import type { i18n as I18n } from 'i18next';

import { type Language, resolveLanguage } from '~/domain/settings';
import { createI18n } from '~/i18n/i18n';
import { createTimeFormatter, type TimeFormatter } from '~/i18n/timeFormatter';
import type { Unsubscribe } from '~/services/common';
import type { Stores } from '~/store/stores';

export type Localization = {
  i18n: I18n;
  /** Inside a selector, the call subscribes to the language, clock format and time zone. */
  getFormatter(): TimeFormatter;
  /** Calls `listener` after the language, clock format or time zone has changed. */
  subscribe(listener: () => void): Unsubscribe;
};

export function createLocalization({ settings$, system$ }: Stores): Localization {
  const getLanguage = (): Language =>
    resolveLanguage(settings$.language.peek(), system$.languageCode.peek());
  const i18n = createI18n(getLanguage());
  const createFormatter = (): TimeFormatter =>
    createTimeFormatter(i18n.t, getLanguage(), settings$.clock24.peek());

  let formatter = createFormatter();
  const change$ = event();

  function applyChange(): void {
    void i18n.changeLanguage(getLanguage());
    formatter = createFormatter();
    change$.fire();
  }

  settings$.language.onChange(applyChange);
  settings$.clock24.onChange(applyChange);
  system$.languageCode.onChange(applyChange);
  system$.timeZoneOffset.onChange(applyChange);

  return {
    i18n,
    getFormatter() {
      change$.get();
      return formatter;
    },
    subscribe: (listener) => change$.on(listener),
  };
}
