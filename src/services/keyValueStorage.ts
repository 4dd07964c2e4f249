/** The synchronous subset of MMKV that the app uses. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  /** Throws when the value cannot be written. */
  set(key: string, value: string): void;
  remove(key: string): void;
  getAllKeys(): string[];
  /** Returns the space of removed values to the file system. */
  trim(): void;
}
