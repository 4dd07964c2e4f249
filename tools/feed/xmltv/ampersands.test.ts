import { escapeAmpersands } from './ampersands';

test.each([
  ['<a>Tom & Jerry, R&B &</a>', '<a>Tom &amp; Jerry, R&amp;B &amp;</a>'],
  ['<a src="?w=1&h=2"/>', '<a src="?w=1&amp;h=2"/>'],
  ['<a>&amp; &#38; &#x26;</a>', '<a>&amp; &#38; &#x26;</a>'],
  ['<a><![CDATA[A &\nB]]> & C</a>', '<a><![CDATA[A &\nB]]> &amp; C</a>'],
  ['<!-- <![CDATA[ --><a>&</a>', '<!-- <![CDATA[ --><a>&amp;</a>'],
])('escapes %j as %j at every chunk boundary', (text, expected) => {
  for (let index = 0; index <= text.length; index += 1) {
    const first = escapeAmpersands(text.slice(0, index));
    const second = escapeAmpersands(first.remainder + text.slice(index));
    expect(first.escapedText + second.escapedText).toBe(expected);
  }
});

test('a name that XML does not define is text', () => {
  expect(escapeAmpersands('Pop; R&B; dangdut').escapedText).toBe('Pop; R&amp;B; dangdut');
});
