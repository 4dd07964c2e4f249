import { hash } from 'node:crypto';

/** 60 bits: the probability of a collision among a million ids is below one in a million. */
const HASH_LENGTH = 10;

/** Returns a short URL-safe hash that is the same in every run. */
export function createShortHash(text: string): string {
  return hash('sha256', text, 'base64url').slice(0, HASH_LENGTH);
}
