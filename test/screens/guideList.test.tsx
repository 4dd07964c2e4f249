import { screen, within } from '@testing-library/react-native';

import { jumpClockTo } from '../clock';
import { createFakeServices } from '../fakes/fakeServices';
import { renderApp } from '../renderApp';
import { createRecord, TOMORROW } from '../sampleFeed';
import { pressControl, pullToRefresh, resumeApp, setIsOnline, waitUntil } from '../screenActions';
import { renderPopulatedApp } from '../screenCases';
import { getLabel, listHeadings, listProgrammes } from '../screenQueries';

const BANNER = 'Offline – showing schedule saved at 20:15';

const listChannels = () => listHeadings().slice(1);

function listChips(groupLabel) {
  return within(screen.getByLabelText(groupLabel)).getAllByRole('radio').map(getLabel);
}

describe('rows', () => {
  test('are grouped by channel in alphabetical order', async () => {
    await renderApp('/guide');

    expect(listChannels()).toEqual(['Indosiar', 'RCTI', 'Trans7']);
    expect(listProgrammes()).toEqual([
      'Konser Dangdut',
      'Liga 1: Persija vs PSM',
      'Ikatan Cinta',
      'Preman Pensiun',
      'Sinema Malam',
      'Lapor Pak',
    ]);
  });

  test('favourite channels come first', async () => {
    await renderApp();
    await pressControl('Add Trans7 to favourites');

    await pressControl('Guide');

    expect(listChannels()).toEqual(['Trans7', 'Indosiar', 'RCTI']);
  });

  test('a row shows its times, and a badge in place of the mark in its title', async () => {
    const services = createFakeServices();
    services.guideSource.updateProgramme('quiz', { title: 'Lapor Pak (R)' });
    await renderApp('/guide', services);

    expect(screen.getByLabelText(/^Liga 1/)).toHaveTextContent(/20:45.*22:45.*Liga 1: .*LIVE/);
    expect(screen.getByLabelText(/^Lapor Pak, /)).toHaveTextContent(/Replay/);
    expect(screen.queryByText(/\([LR]\)/)).toBeNull();
  });

  test('ended programmes are folded behind one row', async () => {
    await renderApp('/guide');
    expect(screen.getByLabelText('1 earlier programme, RCTI')).toBeCollapsed();

    await pressControl('1 earlier programme, RCTI');
    expect(screen.getByLabelText(/^Seputar iNews, 19:00–19:45.*Ended$/)).toBeOnTheScreen();

    await pressControl('1 earlier programme, RCTI');
    expect(listProgrammes()).not.toContain('Seputar iNews');
  });

  test('a programme folds away when it ends', async () => {
    const { services } = await renderApp('/guide');

    await waitUntil(services, '21:15');

    expect(screen.getByLabelText('2 earlier programmes, RCTI')).toBeOnTheScreen();
    expect(listProgrammes()).not.toContain('Ikatan Cinta');
  });

  test.each([
    ['Trans7', 'Trans7'],
    [/^MotoGP Mandalika, /, 'MotoGP Mandalika'],
  ])(
    '%s opens a detail screen, and Back keeps the date and filter',
    async (label, expectedTitle) => {
      await renderApp('/guide');
      await pressControl('Tomorrow');
      await pressControl('Motorsport');

      await pressControl(label);
      expect(listHeadings()[0]).toBe(expectedTitle);

      await pressControl('Back');
      expect(listProgrammes()).toEqual(['MotoGP Mandalika']);
    }
  );
});

describe('dates', () => {
  test('the chips offer today and the next 6 days', async () => {
    await renderApp('/guide');

    expect(listChips('Date')).toEqual([
      'Today',
      'Tomorrow',
      'Sat 9',
      'Sun 10',
      'Mon 11',
      'Tue 12',
      'Wed 13',
    ]);
    expect(screen.getByLabelText('Today')).toBeChecked();
  });

  test('tomorrow starts with the programme that crosses midnight', async () => {
    await renderApp('/guide');

    await pressControl('Tomorrow');

    expect(listProgrammes()).toEqual(['Sinema Malam', 'MotoGP Mandalika']);
  });

  test.each([
    ['a channel', 'Tomorrow'],
    ['a date', 'Sun 10'],
  ])('%s with no listings is not an error', async (_name, chip) => {
    await renderApp('/guide');

    await pressControl(chip);

    expect(screen.getByText('Schedule not available yet')).toBeOnTheScreen();
    expect(screen.queryByText(/Offline|Retry/)).toBeNull();
  });
});

describe('filters', () => {
  test('the chips offer the genres of the selected date', async () => {
    await renderApp('/guide');
    expect(listChips('Filter')).toContain('Football');

    await pressControl('Tomorrow');

    expect(listChips('Filter')).toEqual(['All', 'Favourites', 'Motorsport', 'Film']);
  });

  test('a genre shows only its programmes', async () => {
    await renderApp('/guide');

    await pressControl('Football');

    expect(listChannels()).toEqual(['Indosiar']);
    expect(listProgrammes()).toEqual(['Liga 1: Persija vs PSM']);
  });

  test('Favourites shows only the favourite channels', async () => {
    await renderPopulatedApp();
    await pressControl('Guide');

    await pressControl('Favourites');

    expect(listChannels()).toEqual(['RCTI', 'Trans7']);
  });

  test.each([
    ['Favourites', 'No favourite channels yet'],
    ['Football', 'Nothing listed in this genre'],
  ])('%s with no match offers all channels', async (chip, expectedMessage) => {
    await renderApp('/guide');

    await pressControl(chip);
    await pressControl('Tomorrow');
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();

    await pressControl('Show all channels');
    expect(listChannels()).toEqual(['Indosiar', 'RCTI', 'Trans7']);
  });
});

describe('offline banner', () => {
  test('shows until the network returns', async () => {
    const { services } = await renderApp('/guide');

    await setIsOnline(services, false);
    expect(screen.getByText(BANNER)).toBeOnTheScreen();

    await setIsOnline(services, true);
    expect(screen.queryByText(/^Offline/)).toBeNull();
  });

  test('shows only on the date whose fetch failed', async () => {
    const { services } = await renderApp('/guide');
    services.guideSource.failingResources = [TOMORROW];

    await pullToRefresh();
    expect(screen.queryByText(/^Offline/)).toBeNull();

    await pressControl('Tomorrow');
    expect(screen.getByText(BANNER)).toBeOnTheScreen();
    expect(listProgrammes()).toContain('MotoGP Mandalika');
  });

  test('names the date of a schedule that was not saved today', async () => {
    const { services } = await renderApp('/guide');
    await setIsOnline(services, false);
    jumpClockTo(services, `${TOMORROW} 09:00`);

    await resumeApp(services);

    expect(screen.getByText(`${BANNER}, 7 Jan`)).toBeOnTheScreen();
  });

  test('a date that was never fetched has Retry instead', async () => {
    const services = createFakeServices();
    services.guideSource.failingResources = [TOMORROW];
    await renderApp('/guide', services);
    await pressControl('Tomorrow');

    await pressControl('Retry');
    expect(screen.getByText('Could not load the schedule')).toBeOnTheScreen();

    services.guideSource.failingResources = [];
    await pressControl('Retry');
    expect(listProgrammes()).toContain('MotoGP Mandalika');
  });
});

test('a programme that starts on another day names that day', async () => {
  await renderApp('/guide');
  await pressControl('Tomorrow');
  expect(screen.getByLabelText('Sinema Malam, 23:30–01:30, Today, Film')).toHaveTextContent(
    /Today/
  );
});

test('a genre lists the channels whose matches have ended last', async () => {
  const programmes = [
    createRecord('ended', 'indosiar', 'Liga 1', '15:00', '17:00'),
    createRecord('upcoming', 'trans7', 'Liga 1', '21:00', '23:00'),
  ];
  await renderApp('/guide', createFakeServices({ programmes }));
  await pressControl('Football');
  expect(listHeadings()).toEqual(['Guide', 'Trans7', 'Indosiar']);
});
