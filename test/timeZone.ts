import { runInThisContext } from 'node:vm';

// Jest gives a test a copy of process.env, and Node reads TZ from the original only.
const { env } = runInThisContext('process');

/** Sets the zone of `Date` until the end of the current test. */
export function setDeviceTimeZone(zone) {
  env.TZ = zone;
}

afterEach(() => setDeviceTimeZone('Asia/Jakarta'));
