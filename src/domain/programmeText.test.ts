import { getFullTitle } from './programmeText';

test.each([
  ['Liga 1', 'Persija vs PSM', 'Liga 1: Persija vs PSM'],
  ['Liga 1', null, 'Liga 1'],
  ['Liga 1 - Persija vs PSM', 'PERSIJA VS PSM', 'Liga 1 - Persija vs PSM'],
  ['Si Unyil S3, Ep 21', 'S3 E21', 'Si Unyil S3, Ep 21'],
  ['Si Unyil S03E07', 'S3 E7', 'Si Unyil S03E07'],
  ['Ligue 1', 'Episode 1', 'Ligue 1: Episode 1'],
])('the full title of %j and %j is %j', (title, episodeTitle, expected) => {
  expect(getFullTitle({ title, episodeTitle })).toBe(expected);
});
