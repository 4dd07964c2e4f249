import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createFakeServices } from '../fakes/fakeServices';
import { renderApp } from '../renderApp';
import { createRecord, PROGRAMMES } from '../sampleFeed';
import { pressControl, pressHardwareBack, typeQuery, waitUntil } from '../screenActions';
import { listHeadings, listLabels, listProgrammes } from '../screenQueries';

const MATCH_RESULT = 'Liga 1: Persija vs PSM, Today';
const RACE_RESULT = 'MotoGP Mandalika, Tomorrow';

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

describe('query', () => {
  test('is applied 150 ms after the last keystroke', async () => {
    await renderApp('/search');
    await fireEvent.changeText(screen.getByRole('searchbox'), 'x');
    await advanceTime(100);
    await fireEvent.changeText(screen.getByRole('searchbox'), 'xy');

    await advanceTime(149);
    expect(screen.queryByText(/^No channel or programme/)).toBeNull();

    await advanceTime(1);
    expect(screen.getByText("No channel or programme matches 'xy'")).toBeOnTheScreen();
  });

  test('shows channels, then programmes in start order', async () => {
    await renderApp('/search');

    await typeQuery('si');

    expect(listHeadings()).toEqual(['Search', 'Channels', 'Programmes']);
    expect(listLabels(/to favourites$/)).toEqual(['Add Indosiar to favourites']);
    expect(listProgrammes()).toEqual([
      MATCH_RESULT,
      'Preman Pensiun, Today',
      'Sinema Malam, Today',
    ]);
  });

  test('a programme names its channel and day', async () => {
    await renderApp('/search');

    await typeQuery('MÓTO gp');

    const row = within(screen.getByLabelText(/^MotoGP Mandalika/));
    expect(row.getByText('Trans7')).toBeOnTheScreen();
    expect(row.getByText('Tomorrow')).toBeOnTheScreen();
  });

  test('the current programme is a result until it ends', async () => {
    const { services } = await renderApp('/search');
    await typeQuery('konser');
    expect(listProgrammes()).toEqual(['Konser Dangdut, Today']);

    await waitUntil(services, '20:45');

    expect(screen.getByText("No channel or programme matches 'konser'")).toBeOnTheScreen();
  });

  test('symbols alone match nothing and cannot be followed', async () => {
    await renderApp('/search');

    await typeQuery('(*\\');

    expect(screen.getByText("No channel or programme matches '(*\\'")).toBeOnTheScreen();
    expect(listLabels(/^Follow/)).toEqual([]);
  });

  test.each([
    ['trans 7', /^Trans7, /, 'Trans7', 'Channels'],
    ['psm persija', /^Liga 1/, 'Liga 1', 'Programmes'],
  ])('the result of "%s" opens, and Back keeps the query', async (query, label, title, group) => {
    await renderApp('/search');
    await typeQuery(query);

    await pressControl(label);
    expect(listHeadings()[0]).toBe(title);

    await pressControl('Back');
    expect(screen.getByRole('searchbox')).toHaveDisplayValue(query);
    expect(listHeadings()).toEqual(['Search', group]);
  });

  test('clearing it shows the genres again', async () => {
    await renderApp('/search');
    await typeQuery('liga');

    await pressControl('Clear search');
    await advanceTime(150);

    expect(listHeadings()).toEqual(['Search', 'Browse by genre']);
  });
});

describe('genres', () => {
  test("a genre lists the week's coming programmes in start order", async () => {
    const programmes = [
      createRecord('ended', 'trans7', 'Moto3 Mandalika', '10:00'),
      createRecord('later', 'indosiar', 'Formula 1', '2027-01-13 20:00'),
      ...PROGRAMMES,
    ];
    await renderApp('/search', createFakeServices({ programmes }));

    await pressControl('Motorsport');

    expect(listProgrammes()).toEqual([RACE_RESULT, 'Formula 1, Wed 13']);
  });

  test('an empty genre says so, and leads back to all genres', async () => {
    await renderApp('/search');

    await pressControl('Badminton');
    expect(screen.getByText('Nothing listed in this genre')).toBeOnTheScreen();

    await pressControl('All genres');
    expect(listHeadings()).toEqual(['Search', 'Browse by genre']);
  });

  if (Platform.OS === 'android') {
    test("Android's Back leaves a genre before it leaves the tab", async () => {
      await renderApp('/search');
      await pressControl('Football');

      await pressHardwareBack();

      expect(listHeadings()).toEqual(['Search', 'Browse by genre']);
    });
  }
});
