import { english } from './en';
import { indonesian } from './id';

/** Replaces each string of `resource` with its sorted placeholders. */
function extractPlaceholders(resource) {
  if (typeof resource === 'string') return (resource.match(/{{.*?}}/g) ?? []).sort();
  return Object.fromEntries(
    Object.entries(resource).map(([key, value]) => [key, extractPlaceholders(value)])
  );
}

test('both languages have the same keys and placeholders', () => {
  expect(extractPlaceholders(indonesian)).toEqual(extractPlaceholders(english));
});
