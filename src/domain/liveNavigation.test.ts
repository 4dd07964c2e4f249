import { decideNavigation } from './liveNavigation';

const LIVE_URL = 'https://www.rcti.tv/live';

test.each([
  ['https://www.rcti.tv/jadwal', 'load', 'load'],
  ['https://rcti.tv', 'load', 'load'],
  ['https://m.rcti.tv', 'load', 'load'],
  ['HTTPS://Player.RCTI.tv:443/a', 'load', 'load'],
  ['https://example.com', 'openExternally', 'load'],
  ['https://rcti.tv.example.com', 'openExternally', 'load'],
  ['https://rcti.tv@example.com', 'openExternally', 'load'],
  ['https://rcti.tv:443@example.com', 'openExternally', 'load'],
  ['https://example.com\\@rcti.tv', 'openExternally', 'load'],
  ['https://example.com/.rcti.tv', 'openExternally', 'load'],
  ['https://example.com#.rcti.tv', 'openExternally', 'load'],
  ['https://notrcti.tv', 'openExternally', 'load'],
  ['https://r\u0441ti.tv', 'openExternally', 'load'],
  ['http://www.rcti.tv', 'openExternally', 'drop'],
  ['http://example.com', 'openExternally', 'drop'],
  ['intent://rcti.tv#Intent;scheme=https;end', 'drop', 'drop'],
  ['javascript:void(0)', 'drop', 'drop'],
  ['data:text/html,rcti.tv', 'drop', 'drop'],
  ['blob:https://rcti.tv/1', 'drop', 'drop'],
  ['file:///page.html', 'drop', 'drop'],
  ['//rcti.tv', 'drop', 'drop'],
  ['https://', 'drop', 'drop'],
])(
  '%s gets %s in the top frame and %s in an embedded frame',
  (url, topDecision, embeddedDecision) => {
    expect(decideNavigation(LIVE_URL, { url, isTopFrame: true })).toBe(topDecision);
    expect(decideNavigation(LIVE_URL, { url, isTopFrame: false })).toBe(embeddedDecision);
  }
);

test.each([
  ['https://www.sctv.co.id', 'https://www.trans7.co.id'],
  ['https://tv.example.com', 'https://example.com'],
  ['https://m.tv', 'https://example.tv'],
])('the site of %s does not include %s', (liveUrl, url) => {
  expect(decideNavigation(liveUrl, { url, isTopFrame: true })).toBe('openExternally');
});
