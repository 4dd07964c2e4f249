/** The MMKV id of the user data. Android's backup rules name its files. */
export const USER_STORAGE_ID = 'user';

/** The Android drawable that a config plugin adds and Notifee looks up by name. */
export const NOTIFICATION_ICON_NAME = 'ic_notification';
