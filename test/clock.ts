import { parseWib } from './sampleFeed';

export function installFakeClock(time = '20:15') {
  jest.useFakeTimers({ now: parseWib(time) });
}

/** Runs the promises and zero-delay timers that an action has started. It takes 20 ms. */
export function flushTasks() {
  return jest.advanceTimersByTimeAsync(20);
}

/** Resolves to the result of an action that needs timers to finish. */
export async function finishAction(promise) {
  await flushTasks();
  return promise;
}

/** Passes time in the foreground: the minute clock ticks and due notifications fire. */
export async function advanceClockTo(services, time) {
  while (Date.now() < parseWib(time)) {
    await jest.advanceTimersByTimeAsync(60_000 - (Date.now() % 60_000));
    services.reminderScheduler.fireDueNotifications();
  }
  await flushTasks();
}

/** Passes time while the app is suspended or closed: only the system's notifications fire. */
export function jumpClockTo(services, time) {
  jest.setSystemTime(parseWib(time));
  services.reminderScheduler.fireDueNotifications();
}
