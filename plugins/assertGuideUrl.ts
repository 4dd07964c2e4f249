/** Expo sets NODE_ENV to `production` for an export and for the bundling step of a release build. */
export function assertGuideUrl(environment: Record<string, string | undefined>): void {
  if (environment.NODE_ENV !== 'production') return;

  const guideUrl = environment.EXPO_PUBLIC_GUIDE_URL ?? '';
  if (!guideUrl.startsWith('https://') || !URL.canParse(guideUrl)) {
    throw new Error(
      `A production build needs EXPO_PUBLIC_GUIDE_URL set to the https URL of the guide feed, but its value is "${guideUrl}"`
    );
  }
}
