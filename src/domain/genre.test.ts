import { classifyGenre } from './genre';

test.each([
  ['Liga 1: Persib vs Arema', 'football'],
  ['UWCL: BAR Vs LYO', 'football'],
  ['BWF Japan Open', 'badminton'],
  ['Thomas & Uber Cup', 'badminton'],
  ['MotoGP: Sprint Mandalika', 'motorsport'],
  ['NBA Finals', 'sport'],
  ['Berita Pagi', 'news'],
  ['Sinetron Pilihan', 'series'],
  ['Sinema Horor', 'film'],
  ['Kartun Pagi', 'kids'],
  ['Konser Dangdut', 'entertainment'],
  ['Adzan Maghrib', 'religion'],
])('the title "%s" is %s', (title, expected) => {
  expect(classifyGenre({ title })).toBe(expected);
});

test.each([
  ['Liga DMD', 'entertainment'],
  ['Bola Liar', null],
  ['Proliga 2025', 'sport'],
  ['Racing de Santander vs Eibar : LaLiga', 'football'],
  ['Le Mans vs Nantes - Ligue 1', 'football'],
  ['American Football', 'sport'],
  ['Volleyball Champions League', 'sport'],
  ['Badminton Premier League', 'badminton'],
  ['Golf: Indonesia Open', 'sport'],
  ['ISU Grand Prix', 'sport'],
  ['BWF Martial Arts', 'sport'],
  ['Konser Piala Dunia', 'entertainment'],
  ['Sinema: Demi Timnas', 'film'],
  ['Shaolin Soccer', null],
  ['AFC Futsal Asian Cup', 'sport'],
  ['EHF Euro: FRA vs ESP', 'sport'],
  ['Asian Games Football', 'football'],
  ['Barcelona Open: Alcaraz vs Ruud', 'sport'],
])('the misleading title "%s" is %s', (title, expected) => {
  expect(classifyGenre({ title })).toBe(expected);
});

test('a term matches whole words only', () => {
  expect(classifyGenre({ title: 'The Transporter' })).toBeNull();
});

test('an anchored term matches only at the start', () => {
  expect(classifyGenre({ title: 'Kabar Siang' })).toBe('news');
  expect(classifyGenre({ title: 'Tanpa Kabar Darimu' })).toBeNull();
});

test.each([
  ['Liverpool v Brentford', 'football'],
  ['Euro: CRO vs. WAL', 'football'],
  ['Cinta di Barcelona', null],
  ['Godzilla vs Kong', null],
])('a club or shared competition name counts only in a fixture: "%s" is %s', (title, expected) => {
  expect(classifyGenre({ title })).toBe(expected);
});

test('case, accents and punctuation are ignored', () => {
  expect(classifyGenre({ title: 'COPA-AMÉRICA!' })).toBe('football');
});

test.each(['Kabar Siang (L)', '[LIVE] Kabar Siang'])('the mark in "%s" is ignored', (title) => {
  expect(classifyGenre({ title })).toBe('news');
});

test.each(['', '???', 'constructor'])('the title "%s" has no genre', (title) => {
  expect(classifyGenre({ title, episodeTitle: null, category: null })).toBeNull();
});

test('a competition in the episode title decides the genre', () => {
  expect(classifyGenre({ title: 'Big Match', episodeTitle: 'Serie A' })).toBe('football');
});

test('a common word in the episode title is ignored', () => {
  expect(classifyGenre({ title: 'Keluarga Somat', episodeTitle: 'Main Sepak Bola' })).toBeNull();
});

test.each([
  ['Cinta Pertama', 'Series;Drama', 'series'],
  ['Si Kancil', 'Series;Animated', 'kids'],
  ['Hutan Hujan', 'Series', null],
  ['F1', 'Movies', 'film'],
  ['Yonex Swiss Open', 'Sports/Tennis', 'badminton'],
  ['BWF World Tour', 'Sports/Tennis', 'badminton'],
  ['Swiss Open', 'Sports/Tennis', 'sport'],
])('"%s" with the category "%s" is %s', (title, category, expected) => {
  expect(classifyGenre({ title, category })).toBe(expected);
});
