import { type ComponentProps, type ReactElement, useEffect } from 'react';

import { MessageView } from '~/components/common/MessageView';
import { PillButton } from '~/components/common/PillButton';
import { useApp } from '~/data/appContext';
import type { WebViewComponent } from '~/services/services';

/** Broadcasters refuse to be framed, so the preview offers the URL. Offline, it fails to load. */
export function BrowserWebView({
  source,
  onLoadEnd,
  onError,
}: ComponentProps<WebViewComponent>): ReactElement {
  const { dialogs } = useApp().services;
  useEffect(() => (navigator.onLine ? onLoadEnd() : onError()), [onLoadEnd, onError]);
  return (
    <MessageView icon="globe-outline" title="On a phone, the site loads here" body={source.uri}>
      <PillButton
        text="Open in a new tab"
        onPress={() => void dialogs.openExternalUrl(source.uri)}
      />
    </MessageView>
  );
}
