import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import sirv from 'sirv';

import { createApp } from '~/data/createApp';
import { FEED_LIMITS } from '~/domain/limits';

import { createHttpGuideSource } from './httpGuideSource';
import { createFakeServices } from '../../../test/fakes/fakeServices';
import { getFetchRecord, getProgramme } from '../../../test/launchApp';
import { CHANNELS, parseWib, PROGRAMMES, TODAY } from '../../../test/sampleFeed';

const DAY_BODY = JSON.stringify(PROGRAMMES);

let directory, server, handleRequest, responses, source, app;

const writeDay = (body) => writeFileSync(join(directory, 'days', `${TODAY}.json`), body);
const createHandler = (status, body, headers) => (_request, response) =>
  response.writeHead(status, headers).end(body);
const findDayResponse = () => responses.findLast(({ url }) => url.includes(TODAY));

beforeEach(async () => {
  // Sockets need the clock to run, and a timeout test needs to advance it.
  jest.useFakeTimers({
    now: parseWib('20:15'),
    advanceTimers: 1,
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
  directory = mkdtempSync(join(tmpdir(), 'feed-'));
  mkdirSync(join(directory, 'days'));
  writeFileSync(join(directory, 'channels.json'), JSON.stringify(CHANNELS));
  writeDay(DAY_BODY);

  handleRequest = sirv(directory, { dev: true, etag: true });
  server = createServer((request, response) => handleRequest(request, response));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  responses = [];
  source = createHttpGuideSource(
    `http://127.0.0.1:${server.address().port}/`,
    async (url, init) => {
      const response = await fetch(url, init);
      responses.push(response);
      return response;
    }
  );
  app = createApp({ ...createFakeServices(), guideSource: source });
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
  rmSync(directory, { recursive: true });
  jest.useRealTimers();
});

describe('after a refresh from a static server', () => {
  beforeEach(() => app.actions.refreshGuide('all'));

  test('an unchanged date transfers no body and counts as a success', async () => {
    jest.setSystemTime(parseWib('21:00'));
    await app.actions.refreshGuide('all');
    expect([findDayResponse().status, findDayResponse().body]).toEqual([304, null]);
    expect(getFetchRecord(app, TODAY).lastSuccessAt).toBeGreaterThanOrEqual(parseWib('21:00'));
  });

  test('a changed date is replaced', async () => {
    writeDay(DAY_BODY.replace('Lapor Pak', 'Opera Van Java'));
    await app.actions.refreshGuide('all');
    expect(getProgramme(app, 'quiz').title).toBe('Opera Van Java');
  });

  test.each([
    ['status 404', createHandler(404, DAY_BODY)],
    ['status 429', createHandler(429, DAY_BODY)],
    ['status 500', createHandler(500, DAY_BODY)],
    ['status 204', createHandler(204)],
    ['a captive portal', createHandler(200, '<html>Masuk ke WiFi</html>')],
    ['half a body', createHandler(200, DAY_BODY.slice(0, 200))],
    ['a JSON object', createHandler(200, `{"programmes":${DAY_BODY}}`)],
    ['an array of other values', createHandler(200, '[1,{"error":true}]')],
    ['an empty array', createHandler(200, '[]')],
    ['a connection reset', (_request, response) => response.write('[', () => response.destroy())],
  ])('%s keeps the cache and records a failure', async (_name, handler) => {
    const guide = app.stores.guideStore.getGuide();
    handleRequest = handler;
    await app.actions.refreshGuide('all');
    expect(app.stores.guideStore.getGuide()).toBe(guide);
    expect(getFetchRecord(app, TODAY)).toMatchObject({ status: 'failed', itemCount: 8 });
    expect(getFetchRecord(app, 'channels')).toMatchObject({ status: 'failed', itemCount: 3 });
  });
});

test.each([
  ['headers', 0],
  ['body', 1],
])('a reply that stalls in its %s times out after 15 s', async (part, responseCount) => {
  handleRequest = (_request, response) => part === 'body' && response.write('[');
  const startedAt = Date.now();
  const handleError = jest.fn();
  const result = source.fetchDay(TODAY).catch(handleError);
  await once(server, 'request');
  while (responses.length < responseCount) await new Promise(setImmediate);

  await jest.advanceTimersByTimeAsync(startedAt + 14_000 - Date.now());
  expect(handleError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1000);
  await result;
  expect(handleError.mock.lastCall[0].message).toContain('timed out after 15000 ms');
});

test('a gzip body is refused when its decompressed size passes the limit', async () => {
  const body = gzipSync(Buffer.alloc(FEED_LIMITS.replyBytes + 1, ' '));
  handleRequest = createHandler(200, body, { 'Content-Encoding': 'gzip' });
  await expect(source.fetchDay(TODAY)).rejects.toThrow(`limit of ${FEED_LIMITS.replyBytes} bytes`);
});

test('a Content-Length over the limit is refused before the body arrives', async () => {
  handleRequest = (_request, response) =>
    response.writeHead(200, { 'Content-Length': FEED_LIMITS.replyBytes + 1 }).write('[');
  await expect(source.fetchDay(TODAY)).rejects.toThrow(`limit of ${FEED_LIMITS.replyBytes} bytes`);
});

test.each([
  [FEED_LIMITS.channelCount, () => source.fetchChannels()],
  [FEED_LIMITS.programmesPerDate, () => source.fetchDay(TODAY)],
])('a reply over its limit of %i records is refused', async (limit, fetchReply) => {
  handleRequest = createHandler(200, JSON.stringify(Array(limit + 1).fill({})));
  await expect(fetchReply()).rejects.toThrow(`the limit is ${limit}`);
});

test('a reply of too many objects is refused before it is parsed', async () => {
  handleRequest = createHandler(200, `[${'{},'.repeat(FEED_LIMITS.bracketCount)}`);
  await expect(source.fetchDay(TODAY)).rejects.toThrow(`${FEED_LIMITS.bracketCount} brackets`);
});

test('a byte order mark and characters that span chunks are decoded', async () => {
  const description = '字'.repeat(9000);
  writeDay(`\uFEFF${JSON.stringify(PROGRAMMES.map((record) => ({ ...record, description })))}`);
  const { records } = await source.fetchDay(TODAY);
  expect(records.filter((record) => record.description === description)).toHaveLength(8);
});

test('a version without an ETag is revalidated by date, past any HTTP cache', async () => {
  const lastModified = 'Thu, 07 Jan 2027 10:00:00 GMT';
  handleRequest = jest.fn(createHandler(304));
  expect(await source.fetchDay(TODAY, { etag: null, lastModified })).toEqual({
    status: 'unchanged',
  });
  expect(handleRequest.mock.lastCall[0].headers).toMatchObject({
    'if-modified-since': lastModified,
    'cache-control': 'max-age=0',
  });
});
