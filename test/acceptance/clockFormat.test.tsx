import { screen } from '@testing-library/react-native';

import { renderApp, seedReminders } from '../renderApp';
import { openUrl, pressControl, selectSegment, setIsOnline } from '../screenActions';
import {
  ALL_SCREENS,
  openScreen,
  PROGRAMME_SCREENS,
  renderGrid,
  renderPopulatedApp,
} from '../screenCases';
import { listLabels, listScreenStrings } from '../screenQueries';

const TIME_12H = /\b([1-9]|1[0-2]):\d\d [ap]m/g;

function list24HourStrings() {
  return listScreenStrings().filter((text) => /\d:\d\d/.test(text.replaceAll(TIME_12H, '')));
}

async function selectClock12() {
  await openUrl('/settings');
  await selectSegment('12h');
}

describe('12. Clock format', () => {
  test.each(PROGRAMME_SCREENS)('$name changes its text and labels to am/pm', async (screenCase) => {
    const app = await renderPopulatedApp();
    await openScreen(app, screenCase);
    expect(list24HourStrings().join()).toContain('21:15');
    const labelCount = listLabels(/21:15/).length;

    await selectClock12();
    await openScreen(app, screenCase);

    expect(screen.getAllByText(/9:15 pm/)).not.toEqual([]);
    expect(listLabels(/9:15 pm/)).toHaveLength(labelCount);
    expect(list24HourStrings()).toEqual([]);
  });

  test('no other screen has a 24-hour time', async () => {
    const app = await renderPopulatedApp();
    await selectClock12();
    expect(screen.getByText('Updated at 8:15 pm')).toBeOnTheScreen();

    for (const screenCase of ALL_SCREENS.filter((item) => !PROGRAMME_SCREENS.includes(item))) {
      await openScreen(app, screenCase);
      expect(list24HourStrings()).toEqual([]);
    }
  });

  test('the ruler and its now-line', async () => {
    await renderGrid();

    await selectClock12();
    await pressControl('Guide');

    expect(listScreenStrings()).toEqual(expect.arrayContaining(['7:30 pm', '9:00 pm']));
    expect(screen.getByLabelText('Now, 8:15 pm')).toHaveTextContent('8:15 pm');
  });

  test('the offline banner', async () => {
    const { services } = await renderApp('/guide');
    await setIsOnline(services, false);

    await selectClock12();
    await pressControl('Guide');

    expect(screen.getByText('Offline – showing schedule saved at 8:15 pm')).toBeOnTheScreen();
  });

  test.each([
    ['/programme/film', 'Sinema Malam – RCTI, Thursday 11:30 pm–1:30 am'],
    ['/channel/rcti', 'RCTI – on now: Ikatan Cinta, 7:45 pm–9:15 pm\nhttps://www.rcti.tv/live'],
  ])('the share text of %s', async (url, expectedText) => {
    const { services } = await renderApp();
    await selectClock12();

    await openUrl(url);
    await pressControl('Share');

    expect(services.dialogs.shareText).toHaveBeenCalledWith(expectedText);
  });

  test('a notification that is already scheduled', async () => {
    const app = await renderApp();
    await seedReminders(app, ['comedy']);

    await selectClock12();

    expect([...app.services.reminderScheduler.pending.values()]).toMatchObject([
      { body: 'Starts at 9:15 pm on RCTI' },
    ]);
  });
});
