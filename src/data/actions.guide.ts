import {
  type FetchRecord,
  getOvernightDate,
  getPruneCutoff,
  isFetchDue,
  type RefreshScope,
} from '~/domain/cachePolicy';
import { getWibDate, listGuideDates } from '~/domain/time';
import type { FeedVersion } from '~/domain/types';
import type { FeedReply } from '~/services/guideSource';
import { CHANNELS_RESOURCE, type Resource } from '~/store/guideCache';

import type { ActionContext } from './actionContext';
import { createSingleFlight, yieldToEventLoop } from './concurrency';

export type GuideActions = {
  /** Never rejects: a failure is kept in the fetch record of its resource. */
  refreshGuide(scope: RefreshScope): Promise<void>;
  clearGuideCache(): Promise<void>;
};

type Endpoint<Item> = {
  fetchReply(cachedVersion: FeedVersion | null): Promise<FeedReply<Item>>;
  saveRecords(records: Item[], changes: Partial<FetchRecord>): void;
};

export function createGuideActions(
  { services: { guideSource }, stores: { guideStore } }: ActionContext,
  handleFetchCompletion: () => Promise<void>
): GuideActions {
  const shareFetch = createSingleFlight<void>();
  const getRecord = (resource: Resource): FetchRecord | undefined =>
    guideStore.fetchRecords$.peek()[resource];

  async function fetchAndSave<Item>(resource: Resource, endpoint: Endpoint<Item>): Promise<void> {
    let reply = await endpoint.fetchReply(getRecord(resource)?.version ?? null);
    // The cache was cleared during the request, so the confirmed version is gone.
    if (reply.status === 'unchanged' && !getRecord(resource))
      reply = await endpoint.fetchReply(null);

    const now = Date.now();
    const success = { status: 'ok', fetchedAt: now, lastSuccessAt: now } as const;
    if (reply.status === 'unchanged') return guideStore.updateFetchRecord(resource, success);

    const mayBeEmpty = resource !== CHANNELS_RESOURCE && !getRecord(resource)?.itemCount;
    if (reply.records.length === 0 && !mayBeEmpty) {
      throw new Error(`The reply for ${resource} is empty`);
    }
    endpoint.saveRecords(reply.records, { ...success, version: reply.version });
  }

  async function fetchResource(resource: Resource): Promise<void> {
    try {
      await (resource === CHANNELS_RESOURCE
        ? fetchAndSave(resource, {
            fetchReply: (version) => guideSource.fetchChannels(version),
            saveRecords: guideStore.saveChannels,
          })
        : fetchAndSave(resource, {
            fetchReply: (version) => guideSource.fetchDay(resource, version),
            saveRecords: (programmes, changes) => guideStore.saveDay(resource, programmes, changes),
          }));
    } catch {
      guideStore.updateFetchRecord(resource, { status: 'failed', fetchedAt: Date.now() });
    }
  }

  function pruneProgrammes(): void {
    const cutoff = getPruneCutoff(Date.now());
    const lastAffectedDate = getWibDate(cutoff);
    for (const date of Object.keys(guideStore.fetchRecords$.peek())) {
      if (date === CHANNELS_RESOURCE || date > lastAffectedDate) continue;
      const day = guideStore.getGuide().days.find((candidate) => candidate.date === date);
      const schedules = day && day.lastEnd >= cutoff ? [...day.getSchedules().values()] : [];
      const remaining = schedules.flat().filter((programme) => programme.end >= cutoff);
      // The version described the whole reply, so it cannot revalidate a pruned date.
      if (remaining.length > 0) guideStore.saveDay(date, remaining, { version: null });
      // An empty yesterday keeps its fetch record, or it would be requested again until 06:00.
      else if (day || date < lastAffectedDate) guideStore.removeResources([date]);
    }
  }

  function isResourceDue(resource: Resource, scope: RefreshScope): boolean {
    const now = Date.now();
    const record = getRecord(resource);
    const hasEnded =
      resource === getOvernightDate(now) && record?.lastSuccessAt && record.lastEnd <= now;
    return !hasEnded && isFetchDue(record, scope, now);
  }

  async function refreshGuide(scope: RefreshScope): Promise<void> {
    const fetches = new Map<Resource, Promise<void>>();
    function startFetch(resource: Resource): void {
      if (!isResourceDue(resource, scope)) return;
      fetches.set(
        resource,
        shareFetch(resource, () => fetchResource(resource))
      );
    }

    const today = getWibDate(Date.now());
    const overnightDate = getOvernightDate(Date.now());
    startFetch(CHANNELS_RESOURCE);
    startFetch(today);
    if (overnightDate) startFetch(overnightDate);
    // Today's reminders cannot wait for the week: the system may end a background run early.
    if (fetches.size > 0) await Promise.all(fetches.values()).then(handleFetchCompletion);

    // Later dates take turns, so that each has a slow connection to itself and taps are answered
    // between them. After a failure the rest start together, so that timeouts do not add up.
    let hasFailure = false;
    for (const date of listGuideDates(today).slice(1)) {
      if (fetches.size > 0) {
        if (!hasFailure) await Promise.all(fetches.values());
        hasFailure ||= [...fetches.keys()].some(
          (resource) => getRecord(resource)?.status === 'failed'
        );
        await yieldToEventLoop();
      }
      startFetch(date);
    }
    if (fetches.size === 0) return;
    await Promise.all(fetches.values());

    await yieldToEventLoop();
    pruneProgrammes();
    await handleFetchCompletion();
  }

  function clearGuideCache(): Promise<void> {
    guideStore.removeResources(Object.keys(guideStore.fetchRecords$.peek()));
    return refreshGuide('all');
  }

  return { refreshGuide, clearGuideCache };
}
