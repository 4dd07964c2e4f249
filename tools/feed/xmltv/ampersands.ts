type EscapeResult = {
  escapedText: string;
  /** An incomplete token at the end of the text. The caller prepends it to the next chunk. */
  remainder: string;
};

/** A CDATA section, a comment or a reference that XML defines. An `&` is valid in each. */
const COMPLETE_TOKEN = /<!\[CDATA\[.*?\]\]>|<!--.*?-->|&(?:#\w{1,32}|amp|lt|gt|quot|apos);/;
const INCOMPLETE_TOKEN = /(?:<!\[CDATA\[.*|<!--.*|<(?:![-[A-Z]{0,6})?|&#?\w{0,32})$/;
const TOKEN = new RegExp(`${COMPLETE_TOKEN.source}|(${INCOMPLETE_TOKEN.source})|&`, 'gs');

/** Escapes each `&` that starts no entity reference, as in "Tom & Jerry" or a URL's query. */
export function escapeAmpersands(text: string): EscapeResult {
  let remainder = '';
  const escapedText = text.replace(TOKEN, (token, incompleteToken: string | undefined) => {
    if (incompleteToken === undefined) return token === '&' ? '&amp;' : token;
    remainder = incompleteToken;
    return '';
  });
  return { escapedText, remainder };
}
