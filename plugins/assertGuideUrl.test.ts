import { assertGuideUrl } from './assertGuideUrl';

test.each([undefined, '', 'http://feed.example', 'feed.example', 'https://', 'https:feed.example'])(
  'a production build rejects the guide URL %p and names the variable',
  (guideUrl) => {
    expect(() =>
      assertGuideUrl({ NODE_ENV: 'production', EXPO_PUBLIC_GUIDE_URL: guideUrl })
    ).toThrow('EXPO_PUBLIC_GUIDE_URL');
  }
);

test('a production build accepts an https guide URL', () => {
  expect(() =>
    assertGuideUrl({ NODE_ENV: 'production', EXPO_PUBLIC_GUIDE_URL: 'https://feed.example/tv' })
  ).not.toThrow();
});

test('a development build needs no guide URL', () => {
  expect(() => assertGuideUrl({ NODE_ENV: 'development' })).not.toThrow();
});
