import { resolveLanguage } from './settings';

test.each([
  ['system', 'id', 'id'],
  ['system', 'ms', 'en'],
  ['system', null, 'en'],
  ['en', 'id', 'en'],
  ['id', 'en', 'id'],
])('the setting %s on a device in %s gives %s', (setting, deviceLanguageCode, expected) => {
  expect(resolveLanguage(setting, deviceLanguageCode)).toBe(expected);
});
