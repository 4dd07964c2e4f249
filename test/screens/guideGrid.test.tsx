import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { installFakeClock, jumpClockTo } from '../clock';
import { createFakeServices } from '../fakes/fakeServices';
import { renderApp } from '../renderApp';
import { createRecord, PROGRAMMES } from '../sampleFeed';
import {
  pressControl,
  resumeApp,
  runAccessibilityAction,
  selectSegment,
  sendEvent,
  waitUntil,
} from '../screenActions';
import { renderGrid } from '../screenCases';
import { getOffset, getStyle, listHeadings, listLabels, listProgrammes } from '../screenQueries';

const COMEDY_BLOCK = /^RCTI, Preman Pensiun, 21:15–23:30/;
const HOUR_WIDTH = 240;

function measureBlock(label) {
  const block = screen.getByLabelText(label);
  return { left: getOffset(block, 'left'), width: getStyle(block).width };
}

function scrollTimeTo(x) {
  const scrollView = screen.getByTestId('grid-horizontal-scroll');
  return sendEvent(scrollView, 'scroll', {
    nativeEvent: { contentOffset: { x, y: 0 }, layoutMeasurement: { width: 390, height: 800 } },
  });
}

/** Returns the last horizontal offset that the grid has asked its scroll view for. */
function getRequestedOffset() {
  const targets = ScrollView.prototype.scrollTo.mock.calls.map(([target]) => target);
  return targets.findLast(({ x }) => x !== undefined).x;
}

function longPressBlock(label) {
  return sendEvent(screen.getByLabelText(label), 'longPress');
}

describe('blocks', () => {
  test('are 4 dp wide for each minute, and a gap stays empty', async () => {
    const programmes = [
      createRecord('short', 'rcti', 'Sekilas', '19:45', '19:50'),
      createRecord('long', 'rcti', 'Ikatan Cinta', '20:00', '21:30'),
    ];
    await renderGrid(createFakeServices({ programmes }));

    expect(measureBlock(/^RCTI, Sekilas/)).toEqual({ left: 19.75 * HOUR_WIDTH, width: 20 });
    expect(measureBlock(/^RCTI, Ikatan Cinta/)).toEqual({ left: 20 * HOUR_WIDTH, width: 360 });
  });

  test('name their channel, title and times, and say which are on now', async () => {
    const { services } = await renderGrid();

    await waitUntil(services, '20:45');

    expect(listLabels(/On now/)).toEqual([
      'Indosiar, Liga 1: Persija vs PSM, 20:45–22:45, LIVE, On now',
      'RCTI, Ikatan Cinta, 19:45–21:15, On now',
    ]);
  });

  test.each([
    ['block', COMEDY_BLOCK, 'Preman Pensiun'],
    ['channel cell', 'RCTI', 'RCTI'],
  ])('a %s opens a detail screen, and Back keeps the grid', async (_name, label, expectedTitle) => {
    await renderApp('/guide');
    await selectSegment('Grid');

    await pressControl(label);
    expect(listHeadings()[0]).toBe(expectedTitle);

    await pressControl('Back');
    expect(screen.getByLabelText(COMEDY_BLOCK)).toBeOnTheScreen();
  });

  test('a genre keeps the channels with a match and dims their other blocks', async () => {
    await renderGrid();
    const getConcertStyle = () => getStyle(screen.getByLabelText(/Konser Dangdut/));
    const undimmedStyle = getConcertStyle();

    await pressControl('Football');

    expect(listProgrammes()).toEqual([
      'Indosiar, Konser Dangdut',
      'Indosiar, Liga 1: Persija vs PSM',
    ]);
    expect(listLabels(/not in the selected genre/)).toEqual([expect.stringContaining('Konser')]);
    expect(getConcertStyle()).not.toEqual(undimmedStyle);
  });

  test('a channel with no listings says so', async () => {
    await renderGrid();

    await pressControl('Tomorrow');

    expect(screen.getByText('Schedule not available yet')).toBeOnTheScreen();
  });

  test('a channel whose listings end early says so after the last one', async () => {
    await renderGrid();

    await pressControl('Tomorrow');

    const labels = screen.getAllByText('Nothing more is listed for this day');
    expect(labels.map((label) => getStyle(label).left / HOUR_WIDTH)).toEqual([1.5, 16]);
  });

  test('a row and its channel cell grow together with the system text size', async () => {
    const { services } = await renderGrid();
    const getRowHeight = () => getStyle(screen.getAllByTestId('grid-row')[0]).height;
    const defaultHeight = getRowHeight();

    services.device.getFontScale.mockReturnValue(2);
    await resumeApp(services);

    const cell = screen.getByLabelText('RCTI');
    expect(getRowHeight()).toBeGreaterThan(defaultHeight * 1.5);
    expect(cell).toHaveStyle({ height: getRowHeight() });
    expect(getOffset(cell, 'top')).toBe(getOffset(screen.getByLabelText(COMEDY_BLOCK), 'top'));
  });
});

describe('action sheet', () => {
  test.each([
    ['a long press', () => longPressBlock(COMEDY_BLOCK)],
    [
      'the screen reader action',
      () => runAccessibilityAction(COMEDY_BLOCK, 'Reminder and calendar'),
    ],
  ])('%s shows the bell and calendar actions', async (_name, openSheet) => {
    await renderGrid();

    await openSheet();

    expect(listLabels(/^Remind|calendar$/)).toEqual(['Remind me 10 min before', 'Add to calendar']);
  });

  test('the bell closes the sheet and toggles the reminder mark of the block', async () => {
    await renderGrid();

    await longPressBlock(COMEDY_BLOCK);
    await pressControl(/^Remind me/);
    expect(listLabels(/reminder set/)).toEqual([expect.stringMatching(COMEDY_BLOCK)]);

    await longPressBlock(COMEDY_BLOCK);
    await pressControl(/^Cancel reminder/);
    expect(screen.getByLabelText(COMEDY_BLOCK)).not.toHaveAccessibleName(/reminder set/);
  });

  test('a denied permission replaces it with the explanation, which closes to the grid', async () => {
    const { services } = await renderGrid();
    services.reminderScheduler.permission.promptAnswer = 'denied';

    await longPressBlock(COMEDY_BLOCK);
    await pressControl(/^Remind me/);
    expect(listHeadings()).toEqual(['Turn on notifications']);

    await pressControl('Close');
    expect(screen.getByLabelText(COMEDY_BLOCK)).toBeOnTheScreen();
  });
});

describe('time scrolling', () => {
  test('opens with now in view and no Now button', async () => {
    await renderGrid();

    expect(getRequestedOffset()).toBe(20 * HOUR_WIDTH);
    expect(screen.queryByLabelText('Now')).toBeNull();
  });

  test('mounts only the blocks near the viewport', async () => {
    const programmes = [...PROGRAMMES, createRecord('morning', 'rcti', 'Dahsyat', '08:00')];
    await renderGrid(createFakeServices({ programmes }));
    expect(listProgrammes()).not.toContain('RCTI, Dahsyat');

    await scrollTimeTo(8 * HOUR_WIDTH);

    expect(listProgrammes()).toEqual(['RCTI, Dahsyat']);
  });

  test.each([
    ['Now', 20],
    ['Tonight', 19],
  ])('%s scrolls to %d:00 and then hides', async (label, expectedHour) => {
    await renderGrid();
    await scrollTimeTo(8 * HOUR_WIDTH);
    ScrollView.prototype.scrollTo.mockClear();

    await pressControl(label);
    expect(getRequestedOffset()).toBe(expectedHour * HOUR_WIDTH);

    await scrollTimeTo(getRequestedOffset());
    expect(screen.queryByLabelText(label)).toBeNull();
  });

  test('a genre with no match in view moves the grid to its next match', async () => {
    await renderGrid();
    await pressControl('Tomorrow');

    await pressControl('Motorsport');

    expect(getRequestedOffset()).toBe(14 * HOUR_WIDTH);
  });

  test('a genre with a match in view leaves the grid where it is', async () => {
    await renderGrid();

    await pressControl('Football');

    expect(getRequestedOffset()).toBe(20 * HOUR_WIDTH);
  });

  test.each([
    ['08:42', 8],
    ['15:15', 15],
  ])('opened at 08:15 and resumed at %s, it starts at %d:00', async (time, expectedHour) => {
    installFakeClock('08:15');
    const { services } = await renderGrid();

    jumpClockTo(services, time);
    await resumeApp(services);

    expect(getRequestedOffset()).toBe(expectedHour * HOUR_WIDTH);
  });

  test('at the end of a date, a button opens the start of the next', async () => {
    installFakeClock('23:50');
    await renderGrid();

    await pressControl('Next day');

    expect(screen.getByLabelText('Tomorrow')).toBeChecked();
    expect(getRequestedOffset()).toBe(0);
  });

  test('another date has no now-line, and its Now button returns to today', async () => {
    await renderGrid();

    await pressControl('Tomorrow');
    expect(screen.queryByTestId('now-line')).toBeNull();

    await pressControl('Now');
    expect(screen.getByLabelText('Today')).toBeChecked();
    expect(screen.getByTestId('now-line')).toBeOnTheScreen();
  });
});
