import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import type { WebViewNavigation } from 'react-native-webview';

import { useApp } from '~/data/appContext';
import { decideNavigation } from '~/domain/liveNavigation';
import type { WebViewHandle } from '~/services/services';
import { useColors } from '~/theme/ThemeProvider';

import { MessageView } from '../common/MessageView';
import { PillButton } from '../common/PillButton';
import { showToast } from '../common/toast';
import { useHardwareBack } from '../common/useHardwareBack';

/** The library opens any URL outside this list itself, so every URL must reach our own rule. */
const ALL_ORIGINS = ['*'];
/** A page is usable long before its last advertisement has loaded. */
const VISIBLE_PROGRESS = 0.6;

type Props = {
  liveUrl: string;
  initialUrl: string;
  onUrlChange(url: string): void;
  /** Remounts the page, which also replaces a terminated render process. */
  onRetry(): void;
};

export function LivePage({ liveUrl, initialUrl, onUrlChange, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { WebView, dialogs } = useApp().services;
  const webViewRef = useRef<WebViewHandle>(null);
  const escapedUrlRef = useRef<string>(null);
  const [source] = useState({ uri: initialUrl });
  const [canGoBack, setCanGoBack] = useState(false);
  const [isLoading, setIsLoading] = useState(true);
  const [hasFailed, setHasFailed] = useState(false);
  useHardwareBack(canGoBack && !hasFailed ? () => webViewRef.current?.goBack() : null);

  const showFailure = (): void => setHasFailed(true);

  /** Returns true when `url` may load here, and opens another site in the system browser. */
  function routeNavigation(url: string, isTopFrame: boolean): boolean {
    const decision = decideNavigation(liveUrl, { url, isTopFrame });
    if (decision === 'openExternally') {
      dialogs.openExternalUrl(url).catch(() => showToast(t('live.externalFailed')));
      // A site that redirects elsewhere at once leaves nothing to show here.
      if (isLoading) showFailure();
    }
    return decision === 'load';
  }

  // Android loads a URL unasked when the answer takes over 250 ms, so it is checked again here.
  function handleStateChange(navigation: WebViewNavigation): void {
    const { url } = navigation;
    setCanGoBack(navigation.canGoBack);
    const decision = decideNavigation(liveUrl, { url, isTopFrame: true });
    if (decision === 'load') {
      escapedUrlRef.current = null;
      onUrlChange(url);
    } else if (decision === 'openExternally' && escapedUrlRef.current !== url) {
      escapedUrlRef.current = url;
      routeNavigation(url, true);
      if (navigation.canGoBack) webViewRef.current?.goBack();
      else showFailure();
    }
  }

  if (hasFailed) {
    return (
      <MessageView
        icon="cloud-offline-outline"
        title={t('live.failed')}
        body={t('status.unavailableBody')}>
        <PillButton icon="refresh" text={t('common.retry')} onPress={onRetry} />
      </MessageView>
    );
  }
  return (
    <View className="flex-1">
      <WebView
        ref={webViewRef}
        source={source}
        originWhitelist={ALL_ORIGINS}
        allowsFullscreenVideo
        allowsInlineMediaPlayback
        allowsProtectedMedia
        allowsBackForwardNavigationGestures
        // Android asks only about the top frame, and leaves isTopFrame undefined.
        onShouldStartLoadWithRequest={({ url, isTopFrame = true }) =>
          routeNavigation(url, isTopFrame)
        }
        onOpenWindow={({ nativeEvent: { targetUrl } }) => {
          if (!routeNavigation(targetUrl, true)) return;
          webViewRef.current?.injectJavaScript(`location.assign(${JSON.stringify(targetUrl)});`);
        }}
        onNavigationStateChange={handleStateChange}
        onLoadProgress={({ nativeEvent }) => {
          if (nativeEvent.progress >= VISIBLE_PROGRESS) setIsLoading(false);
        }}
        onLoadEnd={() => setIsLoading(false)}
        onError={showFailure}
        onHttpError={showFailure}
        onRenderProcessGone={showFailure}
        onContentProcessDidTerminate={showFailure}
      />
      {isLoading && (
        <View className="absolute inset-0 items-center justify-center bg-background">
          <ActivityIndicator
            accessibilityLabel={t('live.loading')}
            size="large"
            color={colors.primary}
          />
        </View>
      )}
    </View>
  );
}
