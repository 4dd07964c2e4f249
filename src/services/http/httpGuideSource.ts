import { parseChannels, parseProgrammes } from '~/domain/feedRecords';
import { countBrackets, FEED_LIMITS } from '~/domain/limits';
import type { FeedVersion } from '~/domain/types';

import { type FeedReply, FETCH_TIMEOUT_MS, type GuideSource } from '../guideSource';

export type SendRequest = (url: string, init: RequestInit) => Promise<Response>;

function createHeaders(cachedVersion: FeedVersion | null): Headers {
  // Without this header the platform's HTTP cache may answer without asking the server.
  const headers = new Headers({ 'Cache-Control': 'max-age=0' });
  if (cachedVersion?.etag) headers.set('If-None-Match', cachedVersion.etag);
  else if (cachedVersion?.lastModified)
    headers.set('If-Modified-Since', cachedVersion.lastModified);
  return headers;
}

function assertReplySize(byteCount: number): void {
  if (byteCount > FEED_LIMITS.replyBytes) {
    throw new Error(`The feed reply exceeds the limit of ${FEED_LIMITS.replyBytes} bytes`);
  }
}

/** Counts decompressed bytes as they arrive, because Content-Length can be absent or smaller. */
async function readLimitedText(body: ReadableStream<Uint8Array>): Promise<string> {
  const reader = body.getReader();
  const decoder = new TextDecoder();
  let text = '';
  let byteCount = 0;
  let bracketCount = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    byteCount += chunk.value.byteLength;
    assertReplySize(byteCount);
    const chunkText = decoder.decode(chunk.value, { stream: true });
    bracketCount += countBrackets(chunkText);
    if (bracketCount > FEED_LIMITS.bracketCount) {
      throw new Error(`The feed reply exceeds the limit of ${FEED_LIMITS.bracketCount} brackets`);
    }
    text += chunkText;
  }
  return text + decoder.decode();
}

export function createHttpGuideSource(baseUrl: string, sendRequest: SendRequest): GuideSource {
  async function fetchRecords<Item>(
    path: string,
    cachedVersion: FeedVersion | null,
    parseRecords: (json: unknown) => Item[]
  ): Promise<FeedReply<Item>> {
    const url = `${baseUrl.replace(/\/+$/, '')}/${path}`;
    const controller = new AbortController();
    const timeoutId = setTimeout(
      () => controller.abort(new Error(`GET ${url} timed out after ${FETCH_TIMEOUT_MS} ms`)),
      FETCH_TIMEOUT_MS
    );
    try {
      const response = await sendRequest(url, {
        headers: createHeaders(cachedVersion),
        credentials: 'omit',
        signal: controller.signal,
      });
      if (response.status === 304 && cachedVersion) return { status: 'unchanged' };
      if (!response.ok || !response.body) {
        throw new Error(`GET ${url} returned status ${response.status}`);
      }
      assertReplySize(Number(response.headers.get('Content-Length')));
      return {
        status: 'modified',
        records: parseRecords(JSON.parse(await readLimitedText(response.body))),
        version: {
          etag: response.headers.get('ETag'),
          lastModified: response.headers.get('Last-Modified'),
        },
      };
    } catch (error) {
      // Stops the download of a body that was refused.
      controller.abort();
      throw error;
    } finally {
      clearTimeout(timeoutId);
    }
  }

  return {
    fetchChannels: (cachedVersion = null) =>
      fetchRecords('channels.json', cachedVersion, parseChannels),
    fetchDay: (date, cachedVersion = null) =>
      fetchRecords(`days/${date}.json`, cachedVersion, parseProgrammes),
  };
}
