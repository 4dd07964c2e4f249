import { type ReactElement, useReducer, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useChannel } from '~/data/query.guide';
import { getSiteDomain } from '~/domain/liveNavigation';

import { LivePage } from './LivePage';
import { LiveTitleBar } from './LiveTitleBar';
import { MissingChannelScreen } from '../channel/MissingChannelScreen';
import { NotAvailableScreen } from '../common/NotAvailableScreen';
import { Screen } from '../common/Screen';

function LiveBrowser({ liveUrl }: { liveUrl: string }): ReactElement {
  const [url, setUrl] = useState(liveUrl);
  const [loadCount, reloadPage] = useReducer((count) => count + 1, 0);

  // A page that failed with an HTTP error would fail again, so Retry starts from the live URL.
  function restartAtLiveUrl(): void {
    setUrl(liveUrl);
    reloadPage();
  }

  return (
    <Screen isFullWidth>
      <LiveTitleBar domain={getSiteDomain(url)} onReload={reloadPage} />
      <LivePage
        key={loadCount}
        liveUrl={liveUrl}
        initialUrl={url}
        onUrlChange={setUrl}
        onRetry={restartAtLiveUrl}
      />
    </Screen>
  );
}

export function LiveScreen({ channelId }: { channelId: string }): ReactElement {
  const { t } = useTranslation();
  const channel = useChannel(channelId);
  if (!channel) return <MissingChannelScreen />;
  if (!channel.liveUrl)
    return <NotAvailableScreen title={t('channel.noLiveLink')} body={t('live.noLinkBody')} />;
  return <LiveBrowser key={channel.liveUrl} liveUrl={channel.liveUrl} />;
}
