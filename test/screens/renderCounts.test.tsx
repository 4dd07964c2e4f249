import { screen } from '@testing-library/react-native';

import { installFakeClock } from '../clock';
import { createFakeServices } from '../fakes/fakeServices';
import { renderApp, seedReminders, settleScreen } from '../renderApp';
import { createRecord } from '../sampleFeed';
import { openUrl, pressControl, pullToRefresh, selectSegment, waitUntil } from '../screenActions';
import { openScreen, PROGRAMME_SCREENS, renderGrid, renderPopulatedApp } from '../screenCases';
import { getLabel, listAncestors, listElements, listLabels } from '../screenQueries';

/** Includes the elements of unfocused screens. */
const listAllElements = () => screen.root.queryAll(() => true);

/** Returns the elements that `change` mounts or renders again: those have a new props object. */
async function recordRenders(change) {
  // A tab transition renders the tab bar once more when it ends.
  await settleScreen();
  const previousProps = new Map(listAllElements().map((element) => [element, element.props]));
  await change();
  return listAllElements().filter((element) => previousProps.get(element) !== element.props);
}

/** Resolves to the sorted labels of the rows and controls that `change` renders. */
async function recordRenderedLabels(change) {
  return (await recordRenders(change)).map(getLabel).filter(Boolean).sort();
}

function createLargeServices(channelCount) {
  const channels = Array.from({ length: channelCount }, (_, index) => ({
    id: `channel-${index}`,
    name: `Saluran ${String(index).padStart(3, '0')}`,
  }));
  const programmes = channels.flatMap(({ id }) =>
    ['20:00', '20:30', '21:00'].map((start) => createRecord(`${id}-${start}`, id, 'Kuis', start))
  );
  return createFakeServices({ channels, programmes });
}

const TAB_SCREENS = PROGRAMME_SCREENS.filter(({ route }) => route.startsWith('(tabs)'));

describe.each(TAB_SCREENS)('$name', (screenCase) => {
  async function countMountedRows(channelCount) {
    await openScreen(
      await renderApp(screenCase.url, createLargeServices(channelCount)),
      screenCase
    );
    return listLabels(/^(Saluran \d+, )?Kuis, |, Kuis$/).length;
  }

  test('mounts as many rows or blocks for 600 channels as for 60', async () => {
    const usualCount = await countMountedRows(60);

    expect(await countMountedRows(600)).toBe(usualCount);
    expect(await countMountedRows(1)).toBeLessThan(usualCount);
  });

  test('renders on a minute tick only while it is focused', async () => {
    const app = await renderPopulatedApp();
    await openScreen(app, screenCase);
    const [tab] = listElements(({ props }) => props.role === 'main');
    const countTabRenders = async (change) =>
      (await recordRenders(change)).filter((element) => listAncestors(element).includes(tab))
        .length;
    expect(await countTabRenders(() => waitUntil(app.services, '20:16'))).toBeGreaterThan(0);

    await openUrl('/about');
    expect(await countTabRenders(() => waitUntil(app.services, '20:17'))).toBe(0);

    await openUrl('/settings');
    expect(await countTabRenders(() => waitUntil(app.services, '20:18'))).toBe(0);
  });

  test('renders no row on a refresh, unless the feed has changed', async () => {
    const app = await renderPopulatedApp();
    await openScreen(app, screenCase);
    const refreshGuide = () => settleScreen(() => void app.actions.refreshGuide('all'));

    expect(await recordRenderedLabels(refreshGuide)).toEqual([]);

    app.services.guideSource.updateProgramme('series', { title: 'Cinta Baru' });
    expect(await recordRenderedLabels(refreshGuide)).toContain(listLabels(/Cinta Baru/)[0]);
  });
});

test.each(['/', '/guide'])(
  'pull to refresh on %s renders no row of an unchanged feed',
  async (url) => {
    const { guideSource } = (await renderApp(url)).services;
    guideSource.fetchDay.mockClear();

    expect(await recordRenderedLabels(pullToRefresh)).toEqual([]);
    expect(guideSource.fetchDay).toHaveBeenCalledTimes(7);
  }
);

describe('a minute tick', () => {
  test.each([
    ['Home', ['Ikatan Cinta']],
    ['Guide list', ['Ikatan Cinta', 'Konser Dangdut']],
    ['Guide grid', ['Now, 20:16']],
    ['Search results', ['Ikatan Cinta']],
    ['Channel detail', ['Ikatan Cinta']],
  ])(
    'on %s renders the progress bars or the now-line, and no row',
    async (name, expectedLabels) => {
      const app = await renderPopulatedApp();
      await openScreen(
        app,
        PROGRAMME_SCREENS.find((screenCase) => screenCase.name === name)
      );

      const labels = await recordRenderedLabels(() => waitUntil(app.services, '20:16'));

      expect(labels).toEqual(expectedLabels);
    }
  );

  test.each(TAB_SCREENS)(
    'that starts a programme renders no other channel on $name',
    async (screenCase) => {
      installFakeClock('20:44');
      const app = await renderApp(screenCase.url);
      await openScreen(app, screenCase);

      const labels = await recordRenderedLabels(() => waitUntil(app.services, '20:45'));

      expect(labels.join()).toContain('Liga 1');
      expect(labels.filter((label) => /RCTI|Trans7|Preman|Sinema|Lapor/.test(label))).toEqual([]);
    }
  );
});

describe('a tap', () => {
  test('on a bell renders that bell alone', async () => {
    await renderApp('/guide');

    const labels = await recordRenderedLabels(() => pressControl(/^Set reminder for Preman/));

    expect(labels).toEqual(['Cancel reminder for Preman Pensiun at 21:15']);
  });

  test('on a bell renders one grid block', async () => {
    const app = await renderGrid();

    const labels = await recordRenderedLabels(() => seedReminders(app, ['comedy']));

    expect(labels).toEqual(['RCTI, Preman Pensiun, 21:15–23:30, reminder set']);
  });

  test('on the bell of a reminder renders no other row of Home', async () => {
    await seedReminders(await renderApp(), ['match', 'comedy', 'race']);

    const labels = await recordRenderedLabels(() => pressControl(/^Cancel reminder for Preman/));

    expect(labels).toEqual(['Undo']);
  });

  test('on a star renders no row of another channel', async () => {
    await seedReminders(await renderApp(), ['match']);

    const labels = await recordRenderedLabels(() => pressControl('Add Trans7 to favourites'));

    expect(labels).toEqual(['Remove Trans7 from favourites', 'Trans7']);
  });

  test.each(['List', 'Grid'])(
    'on a star renders no programme of another channel in the Guide %s',
    async (view) => {
      await renderApp('/guide');
      await selectSegment(view);
      await pressControl('Home');

      const labels = await recordRenderedLabels(() => pressControl('Add Indosiar to favourites'));

      expect(labels).toContain('Remove Indosiar from favourites');
      expect(labels.filter((label) => /RCTI|Trans7|Preman|Sinema|Lapor/.test(label))).toEqual([]);
    }
  );
});

test('a launch to Home reads only the stored programmes of today', async () => {
  const { services } = await renderApp();
  services.guideStorage.getString.mockClear();

  await renderApp('/', services);

  const keys = services.guideStorage.getString.mock.calls.flat();
  expect(keys.filter((key) => /^content:\d/.test(key))).toEqual(['content:2027-01-07']);
});
