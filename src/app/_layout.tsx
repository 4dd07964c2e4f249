export { ErrorScreen as ErrorBoundary } from '~/components/root/ErrorScreen';
export { RootLayout as default } from '~/components/root/RootLayout';

// A route that is opened by a link has the tabs beneath it, so its Back leads Home.
export const unstable_settings = { anchor: '(tabs)' };
