import { createFakeServices } from './fakes/fakeServices';
import { renderApp, seedReminders, settleScreen } from './renderApp';
import { openUrl, typeQuery } from './screenActions';

/** The screens that show the programme "comedy". `route` is a file in src/app. */
export const PROGRAMME_SCREENS = [
  { name: 'Home', route: '(tabs)/index', url: '/' },
  { name: 'Guide list', route: '(tabs)/guide', url: '/guide' },
  { name: 'Guide grid', route: '(tabs)/guide', url: '/guide', settings: { defaultView: 'grid' } },
  { name: 'Search results', route: '(tabs)/search', url: '/search', query: 'i' },
  { name: 'Channel detail', route: 'channel/[channelId]', url: '/channel/rcti' },
  { name: 'Programme detail', route: 'programme/[programmeId]', url: '/programme/comedy' },
  { name: 'Block sheet', route: 'sheets/programme/[programmeId]', url: '/sheets/programme/comedy' },
  { name: 'Follows', route: 'follows', url: '/follows' },
];

export const ALL_SCREENS = [
  ...PROGRAMME_SCREENS,
  { name: 'Search genres', route: '(tabs)/search', url: '/search' },
  { name: 'Settings', route: '(tabs)/settings', url: '/settings' },
  { name: 'About', route: 'about', url: '/about' },
  { name: 'Live browser', route: 'live/[channelId]', url: '/live/rcti' },
  { name: 'Unknown page', route: '+not-found', url: '/unknown' },
  ...['detail-window', 'exact-alarm', 'language', 'lead-time', 'notification-permission'].map(
    (name) => ({ name: `Sheet ${name}`, route: `sheets/${name}`, url: `/sheets/${name}` })
  ),
];

/** Renders Home for a viewer with two favourites, two reminders and a follow. */
export async function renderPopulatedApp(services = createFakeServices()) {
  const app = await renderApp('/', services);
  const { title } = services.guideSource.programmes.find(({ id }) => id === 'comedy');
  await seedReminders(app, ['comedy', 'match']);
  await settleScreen(() => {
    app.actions.toggleFavourite('rcti');
    app.actions.toggleFavourite('trans7');
    return app.actions.addFollow({ kind: 'title', text: title, channelId: 'rcti' });
  });
  return app;
}

export async function openScreen({ actions }, { url, settings, query }) {
  if (settings) await settleScreen(() => actions.updateSettings(settings));
  await openUrl(url);
  if (query) await typeQuery(query);
}

export function renderGrid(services = createFakeServices()) {
  services.userStorage.set('settings', JSON.stringify({ defaultView: 'grid' }));
  return renderApp('/guide', services);
}
