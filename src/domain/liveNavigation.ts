export type NavigationDecision = 'load' | 'openExternally' | 'drop';

function parseUrl(text: string): URL | null {
  return URL.canParse(text) ? new URL(text) : null;
}

export function isOpenableLiveUrl(text: string): boolean {
  const url = parseUrl(text);
  return url?.protocol === 'https:' && url.username === '' && url.password === '';
}

/**
 * Returns the host of a valid `url` without `www.` or `m.`. Nothing more is removed, or
 * every broadcaster under `co.id` would count as one site.
 */
export function getSiteDomain(url: string): string {
  return new URL(url).hostname.toLowerCase().replace(/^(www|m)\.(?=.+\.)/, '');
}

export function decideNavigation(
  liveUrl: string,
  request: { url: string; isTopFrame: boolean }
): NavigationDecision {
  const protocol = parseUrl(request.url)?.protocol;
  if (!request.isTopFrame) return protocol === 'https:' ? 'load' : 'drop';
  if (protocol === 'http:') return 'openExternally';
  if (protocol !== 'https:') return 'drop';

  const isSameSite = `.${getSiteDomain(request.url)}`.endsWith(`.${getSiteDomain(liveUrl)}`);
  return isSameSite ? 'load' : 'openExternally';
}
