import './theme/global.css';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { AppContext } from './data/appContext';
import { type App, createApp } from './data/createApp';
import type { Services } from './services/services';

/** Starts the app on the `services` of an entry point. */
export function registerApp(services: Services): App {
  void preventAutoHideAsync();
  const app = createApp(services);
  const routes = require.context('./app');

  registerRootComponent(function Root(): ReactElement {
    return (
      <AppContext value={app}>
        <ExpoRoot context={routes} />
      </AppContext>
    );
  });
  return app;
}
