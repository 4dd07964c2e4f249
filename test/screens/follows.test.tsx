import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/fakeServices';
import { renderApp, seedReminders } from '../renderApp';
import { createRecord, PROGRAMMES, TOMORROW } from '../sampleFeed';
import { pressControl, toggleSwitch, typeQuery } from '../screenActions';
import { isSwitchOn, listHeadings, listLabels, listProgrammes } from '../screenQueries';

const UNMARKED_MATCH = createRecord('cup', 'rcti', 'Persija vs Bali', `${TOMORROW} 15:00`);
const NEXT_EPISODE = createRecord('comedy-2', 'rcti', 'Preman Pensiun', `${TOMORROW} 21:15`);
const OTHER_CHANNEL = createRecord('comedy-3', 'trans7', 'Preman Pensiun', `${TOMORROW} 09:00`);

function createServices() {
  return createFakeServices({
    programmes: [...PROGRAMMES, UNMARKED_MATCH, NEXT_EPISODE, OTHER_CHANNEL],
  });
}

function listRemindedIds({ reminderScheduler }) {
  return [...reminderScheduler.pending.values()].map(({ programmeId }) => programmeId).sort();
}

async function followQuery(query, services = createServices()) {
  const app = await renderApp('/search', services);
  await typeQuery(query);
  await pressControl(`Follow “${query}”`);
  return app;
}

describe('from Search', () => {
  test('following a query turns on the bells of its live airings', async () => {
    await followQuery('persija');

    expect(screen.getByLabelText('Following “persija”')).toBeChecked();
    expect(listLabels(/reminder for/)).toEqual([
      'Cancel reminder for Liga 1: Persija vs PSM at 20:45',
      'Set reminder for Persija vs Bali at 15:00',
    ]);
  });

  test('a second tap stops following', async () => {
    const { services } = await followQuery('persija');

    await pressControl('Following “persija”');

    expect(screen.getByLabelText('Follow “persija”')).not.toBeChecked();
    expect(listRemindedIds(services)).toEqual([]);
  });

  test('a query with no result can be followed', async () => {
    await followQuery('timnas');

    await pressControl('Manage');

    expect(listHeadings()).toEqual(['Following', '“timnas”']);
    expect(screen.getByText('No airing listed yet')).toBeOnTheScreen();
  });

  test('following part of a word says that no airing matches', async () => {
    await followQuery('persi');

    expect(screen.getByText(/No airing matches yet. Only whole words count/)).toBeOnTheScreen();
  });

  test('a query without a letter or digit offers no follow', async () => {
    await renderApp('/search');

    await typeQuery('(');

    expect(screen.queryByText(/follow/i)).not.toBeOnTheScreen();
  });

  test('a denied permission shows the explanation and follows nothing', async () => {
    const services = createServices();
    services.reminderScheduler.permission.promptAnswer = 'denied';

    await followQuery('persija', services);
    expect(listHeadings()).toEqual(['Turn on notifications']);

    await pressControl('Not now');
    expect(screen.getByLabelText('Follow “persija”')).not.toBeChecked();
  });
});

test('programme detail follows its title on its channel', async () => {
  const { services } = await renderApp('/programme/comedy', createServices());

  await toggleSwitch('Follow this programme');

  expect(isSwitchOn('Follow this programme')).toBe(true);
  expect(isSwitchOn('Live only: Preman Pensiun')).toBe(false);
  expect(listRemindedIds(services)).toEqual(['comedy', 'comedy-2']);
});

describe('follows screen', () => {
  test('has an empty state', async () => {
    await renderApp('/settings');

    await pressControl('Following, 0');

    expect(screen.getByText('Nothing followed yet')).toBeOnTheScreen();
  });

  test('lists a follow with its next airing after a restart and a cache clear', async () => {
    const { services } = await followQuery('persija');
    await renderApp('/settings', services);
    await pressControl(/^Clear guide cache/);

    await pressControl('Following, 1');

    expect(screen.getByText('Any channel')).toBeOnTheScreen();
    expect(listProgrammes()).toEqual(['Liga 1: Persija vs PSM, Today']);
  });

  test('switching off "Live only" adds the unmarked airings', async () => {
    const { services } = await followQuery('persija');
    await pressControl('Manage');
    expect(isSwitchOn('Live only: persija')).toBe(true);

    await toggleSwitch('Live only: persija');

    expect(isSwitchOn('Live only: persija')).toBe(false);
    expect(listRemindedIds(services)).toEqual(['cup', 'match']);
  });

  test('removing a follow leaves manual reminders, and Undo restores it', async () => {
    const app = await followQuery('persija');
    await seedReminders(app, ['cup']);
    await pressControl('Manage');

    await pressControl('Stop following “persija”');
    expect(screen.getByText('Nothing followed yet')).toBeOnTheScreen();
    expect(listRemindedIds(app.services)).toEqual(['cup']);

    await pressControl('Undo');
    expect(listHeadings()).toEqual(['Following', '“persija”']);
    expect(listRemindedIds(app.services)).toEqual(['cup', 'match']);
  });
});
