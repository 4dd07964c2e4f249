import { matchSnapshots } from '~/domain/matchSnapshots';
import { createSnapshot, findCalendarLink, getSnapshotRange } from '~/domain/programmeSnapshot';
import { getFullTitle } from '~/domain/programmeText';
import { isSameRange } from '~/domain/time';
import type { CalendarLink, Programme } from '~/domain/types';

import type { ActionContext } from './actionContext';
import { createSerialQueue, createSingleFlight } from './concurrency';

export type AddToCalendarResult = 'added' | 'alreadyAdded' | 'denied' | 'failed';

export type CalendarActions = {
  addToCalendar(programme: Programme, channelName: string): Promise<AddToCalendarResult>;
  /** Moves the event of each linked programme that has moved. */
  syncCalendarLinks(): Promise<void>;
};

export function createCalendarActions({
  services: { calendarGateway },
  stores: { calendarLinks$, settings$, guideStore },
}: ActionContext): CalendarActions {
  const enqueueTask = createSerialQueue();
  const shareRequest = createSingleFlight<AddToCalendarResult>();

  /** Reads the permission on every call, because the viewer can grant it in system settings. */
  async function ensurePermission(): Promise<boolean> {
    const initialStatus = await calendarGateway.getPermissionStatus();
    if (initialStatus === 'granted') return true;
    // A backup can restore calendarAsked to a phone that has never asked.
    if (settings$.calendarAsked.peek() && initialStatus === 'denied') return false;
    const status = await calendarGateway.requestPermission();
    settings$.calendarAsked.set(true);
    return status === 'granted';
  }

  function replaceLink({ calendarEventId }: CalendarLink, nextLink: CalendarLink | null): void {
    calendarLinks$.set((links) =>
      links.flatMap((link) => (link.calendarEventId === calendarEventId ? (nextLink ?? []) : link))
    );
  }

  async function createEvent(programme: Programme, location: string): Promise<AddToCalendarResult> {
    if (!(await ensurePermission())) return 'denied';

    // During a refresh, a link can still hold the previous id of `programme`.
    await updateLinks();
    const link = findCalendarLink(calendarLinks$.peek(), programme);
    if (
      link &&
      (await calendarGateway.findEventRange(link.calendarEventId, getSnapshotRange(link)))
    ) {
      return 'alreadyAdded';
    }
    const calendarEventId = await calendarGateway.createEvent({
      title: getFullTitle(programme),
      location,
      start: programme.start,
      end: programme.end,
      notes: programme.description,
    });
    const snapshot = createSnapshot(guideStore.getGuide(), programme);
    calendarLinks$.set((links) => [
      ...links.filter(({ programmeId }) => programmeId !== programme.id),
      { ...snapshot, calendarEventId, addedAt: Date.now() },
    ]);
    return 'added';
  }

  async function updateLink(link: CalendarLink, programme: Programme): Promise<void> {
    const linkedRange = getSnapshotRange(link);
    const { start, end } = programme;
    if (!isSameRange(linkedRange, programme)) {
      if ((await calendarGateway.getPermissionStatus()) !== 'granted') return;
      const eventRange = await calendarGateway.findEventRange(link.calendarEventId, linkedRange);
      if (!eventRange) return replaceLink(link, null);
      const wasEditedByViewer = !isSameRange(eventRange, linkedRange);
      if (!wasEditedByViewer) {
        await calendarGateway.moveEvent(link.calendarEventId, eventRange, { start, end });
      }
    }
    replaceLink(link, { ...link, ...createSnapshot(guideStore.getGuide(), programme) });
  }

  async function updateLinks(): Promise<void> {
    const matches = matchSnapshots(calendarLinks$.peek(), guideStore.getMatchContext(Date.now()));
    // A link whose update fails stays outdated, so the next synchronization repeats it.
    await Promise.allSettled([...matches].map(([link, programme]) => updateLink(link, programme)));
  }

  return {
    addToCalendar: (programme, channelName) =>
      shareRequest(programme.id, () =>
        enqueueTask(() => createEvent(programme, channelName)).catch(() => 'failed')
      ),
    syncCalendarLinks: () => enqueueTask(updateLinks),
  };
}
