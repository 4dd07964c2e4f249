import { findDevelopmentSources, measurePackages } from './bundleSources';

test.each([
  '/dev/index.ts',
  '/test/fakes.ts',
  '/tools/feed/main.ts',
  '/bench/main.ts',
  '/e2e/home.ts',
  '/src/app/index.test.tsx',
])('%s is a development source', (source) => {
  expect(findDevelopmentSources(['/index.ts', source])).toEqual([source]);
});

test('a nested directory with a development name is not a development source', () => {
  expect(findDevelopmentSources(['/node_modules/expo/dev/a.js', '/src/tools/b.ts'])).toEqual([]);
});

test('measurePackages sums the bytes of the innermost package, largest first', () => {
  const contentsBySource = {
    '/index.ts': 'é',
    '/node_modules/expo/a.js': '1',
    '/node_modules/expo/b.js': '12',
    '/node_modules/expo/node_modules/@expo/cli/c.js': '1234',
  };

  expect(
    measurePackages({
      sources: Object.keys(contentsBySource),
      sourcesContent: Object.values(contentsBySource),
    })
  ).toEqual([
    ['@expo/cli', 4],
    ['expo', 3],
    ['(app)', 2],
  ]);
});
