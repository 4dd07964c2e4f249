import type { GuideSource } from '~/services/guideSource';
import { createHttpGuideSource, type SendRequest } from '~/services/http/httpGuideSource';

import { createFixtureGuideSource, type FixtureMode } from './fixture/fixtureGuideSource';

type DevGuide = { guideSource: GuideSource; guideStorageId: string };

/** Selects the real feed when its URL is set, and the fixture otherwise. Each has its own cache. */
export function createDevGuide(
  sendRequest: SendRequest,
  getFixtureMode: () => FixtureMode
): DevGuide {
  const guideUrl = process.env.EXPO_PUBLIC_GUIDE_URL;
  return guideUrl
    ? { guideSource: createHttpGuideSource(guideUrl, sendRequest), guideStorageId: 'guide-http' }
    : { guideSource: createFixtureGuideSource(getFixtureMode), guideStorageId: 'guide-fixture' };
}
