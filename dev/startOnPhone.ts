import { registerDevMenuItems } from 'expo-dev-client';

import { registerApp } from '~/registerApp';
import { createNativeServices } from '~/services/native/nativeServices';

import { createDevGuide } from './devGuide';
import { FIXTURE_MODES, type FixtureMode } from './fixture/fixtureGuideSource';

let fixtureMode: FixtureMode = 'normal';
void registerDevMenuItems(
  FIXTURE_MODES.map((mode) => ({
    name: `Fixture: ${mode}`,
    shouldCollapse: true,
    callback: () => {
      fixtureMode = mode;
    },
  }))
);

const { guideSource, guideStorageId } = createDevGuide(fetch, () => fixtureMode);
registerApp({ ...createNativeServices({ guideStorageId }), guideSource });
