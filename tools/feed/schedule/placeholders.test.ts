import { createPlaceholderFilter } from './placeholders';
import { groupSources } from '../channels/groupSources';
import { createProgramme, createSource } from '../testing/sources';

function listKeptTitles(channelName, programmes) {
  const group = groupSources([createSource(channelName)]).find(({ sources }) => sources.length > 0);
  return createPlaceholderFilter(group)(programmes).map(({ title }) => title);
}

test.each([
  ['Jadwal belum tersedia.', 'SCTV'],
  ['TO BE ANNOUNCED', 'SCTV'],
  ['Filler', 'SCTV'],
  ['Program SCTV', 'SCTV'],
  ['TV One', 'tvOne'],
  ['NET TV', 'MDTV'],
  ['The LEGO Channel', 'LEGO Channel'],
  ['LEGO Channel', 'The LEGO Channel'],
  ['DMI TV', 'Tawaf TV'],
  ['MNC Sports 2', 'MNC Sports 2'],
])('%j on %s is a placeholder', (title, channelName) => {
  const programme = createProgramme(`10:00-11:00 ${title}`, { description: 'Saluran televisi.' });
  expect(listKeptTitles(channelName, [programme])).toEqual([]);
});

test.each([
  ['iNews Pagi', 'iNews'],
  ['Program Dini Hari', 'Trans TV'],
  ['Theater : TBA', 'Trans7'],
  ['Song Fillers', 'Zee Bioskop'],
  ['TV One', 'RCTI'],
  ['BBC News', 'BBC World News'],
  ['?', 'HBO'],
])('%j on %s is a programme', (title, channelName) => {
  expect(listKeptTitles(channelName, [createProgramme(`10:00-11:00 ${title}`)])).toEqual([title]);
});

test.each([{ episodeTitle: 'S1 E2' }, { hasProductionDetails: true }])(
  'keeps a series with the name of its channel and %j',
  (fields) => {
    expect(listKeptTitles('Naruto', [createProgramme('10:00-11:00 Naruto', fields)])).toEqual([
      'Naruto',
    ]);
  }
);

test.each([
  ['keeps', 'Euronews', '11:00-11:30', '11:30-12:00', ['A', 'Euronews', 'B']],
  ['drops', 'Euronews', '11:00-17:00', '17:00-18:00', ['A', 'B']],
  ['drops', 'Euronews', '10:30-11:00', '11:00-12:00', ['A', 'B']],
  ['drops', 'tvOne', '11:00-11:30', '11:30-12:00', ['A', 'B']],
])(
  '%s the channel name %s at %s after a programme that ends at 11:00',
  (_, name, times, nextTimes, expected) => {
    const rows = ['10:00-11:00 A', `${times} ${name}`, `${nextTimes} B`];
    expect(
      listKeptTitles(
        name,
        rows.map((row) => createProgramme(row))
      )
    ).toEqual(expected);
  }
);
