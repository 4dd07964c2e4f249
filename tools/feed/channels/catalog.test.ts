import { isOpenableLiveUrl } from '~/domain/liveNavigation';

import { CATALOG, listCatalogKeys } from './catalog';

test('no id, name or alias belongs to two entries', () => {
  const keys = CATALOG.flatMap((entry) => [...new Set(listCatalogKeys(entry))]);
  expect(keys).toEqual([...new Set(keys)]);
});

test('the app can open every live URL', () => {
  expect(CATALOG.filter(({ liveUrl }) => liveUrl && !isOpenableLiveUrl(liveUrl))).toEqual([]);
});

test('every logo is an https PNG', () => {
  expect(CATALOG.filter(({ logoUrl }) => logoUrl && !/^https:.+\.png$/.test(logoUrl))).toEqual([]);
});
