import { classifyGenre } from './genre';
import { GENRE_RULES, type TermField } from './genreTerms';

// Fails for a term that is not normalized, or that an earlier rule of another genre shadows.
test.each<[TermField, string]>([
  ['title', 'title'],
  ['titleOrEpisode', 'title'],
  ['titleOrEpisode', 'episodeTitle'],
  ['category', 'category'],
])('each %s term yields its own genre as the %s', (field, inputName) => {
  const unreachableTerms = GENRE_RULES.flatMap((rule) =>
    (rule[field]?.split(',') ?? []).filter(
      (term) => classifyGenre({ title: '', [inputName]: term }) !== rule.genre
    )
  );
  expect(unreachableTerms).toEqual([]);
});

test('each fixture term yields its own genre beside "vs"', () => {
  const unreachableTerms = GENRE_RULES.flatMap((rule) =>
    (rule.fixture?.split(',') ?? []).filter(
      (term) => classifyGenre({ title: `${term}: X vs Y` }) !== rule.genre
    )
  );
  expect(unreachableTerms).toEqual([]);
});
