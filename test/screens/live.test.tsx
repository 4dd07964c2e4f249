import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { webViewHandle } from '../fakes/FakeWebView';
import { renderApp } from '../renderApp';
import { pressControl, pressHardwareBack, sendEvent } from '../screenActions';
import { listHeadings } from '../screenQueries';

const LIVE_URL = 'https://www.rcti.tv/live';
const SAME_SITE_URL = 'https://video.rcti.tv/jadwal';
const OTHER_SITE_URL = 'https://example.com/promo';
const ERROR_MESSAGE = 'Could not open the channel site';

const getWebView = () => screen.getByTestId('web-view');

async function openLoadedPage() {
  const { services } = await renderApp('/channel/rcti');
  await pressControl('Open live');
  await sendEvent(getWebView(), 'loadEnd');
  return services;
}

/** Resolves to true when the app lets the web view load `request`. */
function requestNavigation(request) {
  return act(() => getWebView().props.onShouldStartLoadWithRequest(request));
}

function reportNavigation(url, canGoBack = true) {
  return sendEvent(getWebView(), 'navigationStateChange', { url, canGoBack });
}

function openWindow(targetUrl) {
  return sendEvent(getWebView(), 'openWindow', { nativeEvent: { targetUrl } });
}

describe('title bar', () => {
  test('a progress indicator shows until the page has loaded', async () => {
    await renderApp('/live/rcti');
    expect(screen.getByLabelText('Loading the channel site')).toBeOnTheScreen();

    await sendEvent(getWebView(), 'loadEnd');

    expect(screen.queryByLabelText('Loading the channel site')).toBeNull();
  });

  test('shows the domain of the current page', async () => {
    await openLoadedPage();

    await reportNavigation(SAME_SITE_URL);

    expect(listHeadings()).toEqual(['video.rcti.tv']);
  });

  test('Reload loads the current page again', async () => {
    await openLoadedPage();
    await reportNavigation(SAME_SITE_URL);

    await pressControl('Reload');

    expect(getWebView()).toHaveProp('source', { uri: SAME_SITE_URL });
    expect(screen.getByLabelText('Loading the channel site')).toBeOnTheScreen();
  });

  test('Close returns to the channel, whatever the page history', async () => {
    await openLoadedPage();
    await reportNavigation(SAME_SITE_URL);

    await pressControl('Close');

    expect(listHeadings()[0]).toBe('RCTI');
  });
});

describe('navigation', () => {
  test('the route takes no URL from its parameters', async () => {
    await renderApp(`/live/rcti?url=${encodeURIComponent(OTHER_SITE_URL)}`);

    expect(getWebView()).toHaveProp('source', { uri: LIVE_URL });
  });

  test('the web view hands no URL to the system by itself', async () => {
    await renderApp('/live/rcti');

    expect(getWebView()).toHaveProp('originWhitelist', ['*']);
  });

  // Android leaves isTopFrame undefined.
  test.each([
    [{ url: SAME_SITE_URL }, 'app'],
    [{ url: 'https://player.example.com/embed', isTopFrame: false }, 'app'],
    [{ url: OTHER_SITE_URL }, 'system browser'],
    [{ url: 'https://rcti.tv.example.com/', isTopFrame: true }, 'system browser'],
    [{ url: 'https://rcti.tv@example.com/', isTopFrame: true }, 'system browser'],
    [{ url: 'intent://live#Intent;end' }, 'none'],
  ])('the request %j has the destination: %s', async (request, destination) => {
    const { dialogs } = await openLoadedPage();

    const isAllowed = await requestNavigation(request);

    expect(isAllowed).toBe(destination === 'app');
    expect(dialogs.openExternalUrl.mock.calls).toEqual(
      destination === 'system browser' ? [[request.url]] : []
    );
    expect(getWebView()).toBeOnTheScreen();
  });

  test('a new window loads here on the same site, and in the system browser on another', async () => {
    const { dialogs } = await openLoadedPage();

    await openWindow(SAME_SITE_URL);
    await openWindow(OTHER_SITE_URL);

    expect(webViewHandle.injectJavaScript.mock.calls).toEqual([
      [`location.assign("${SAME_SITE_URL}");`],
    ]);
    expect(dialogs.openExternalUrl.mock.calls).toEqual([[OTHER_SITE_URL]]);
  });

  test('another site that loads without a request moves to the system browser once', async () => {
    const { dialogs } = await openLoadedPage();

    await reportNavigation(OTHER_SITE_URL);
    await reportNavigation(OTHER_SITE_URL);

    expect(dialogs.openExternalUrl.mock.calls).toEqual([[OTHER_SITE_URL]]);
    expect(webViewHandle.goBack).toHaveBeenCalledTimes(1);
    expect(listHeadings()).toEqual(['rcti.tv']);
  });

  if (Platform.OS === 'android') {
    test("Android's Back goes back in the page, and then closes the browser", async () => {
      await openLoadedPage();
      await reportNavigation(SAME_SITE_URL);

      await pressHardwareBack();
      expect(webViewHandle.goBack).toHaveBeenCalledTimes(1);

      await reportNavigation(LIVE_URL, false);
      await pressHardwareBack();
      expect(listHeadings()[0]).toBe('RCTI');
    });
  }
});

describe('errors', () => {
  test.each(['error', 'httpError', 'renderProcessGone', 'contentProcessDidTerminate'])(
    'the %s event shows the message, and Retry loads the site again',
    async (eventName) => {
      await openLoadedPage();

      await sendEvent(getWebView(), eventName, { nativeEvent: { url: LIVE_URL, statusCode: 503 } });
      expect(screen.getByText(ERROR_MESSAGE)).toBeOnTheScreen();

      await pressControl('Retry');
      expect(screen.queryByText(ERROR_MESSAGE)).toBeNull();
      expect(getWebView()).toHaveProp('source', { uri: LIVE_URL });
    }
  );

  test('a redirect to another site during the first load ends the progress indicator', async () => {
    await renderApp('/live/rcti');

    await requestNavigation({ url: OTHER_SITE_URL });

    expect(screen.getByText(ERROR_MESSAGE)).toBeOnTheScreen();
  });

  test('a link that the system cannot open shows a toast', async () => {
    const { dialogs } = await openLoadedPage();
    dialogs.openExternalUrl.mockRejectedValue(new Error('No activity handles the URL'));

    await openWindow(OTHER_SITE_URL);

    expect(screen.getByText('Could not open the link')).toBeOnTheScreen();
  });
});
