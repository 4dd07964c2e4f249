import { type Observable, observable } from '@legendapp/state';

import type { PermissionStatus } from '~/services/common';
import type { DeliveryRestrictions } from '~/services/reminderScheduler';
import type { Device } from '~/services/services';

type DevicePreferences = {
  languageCode: string | null;
  fontScale: number;
  timeZoneOffset: number;
};

/** What the app last read from the device. None of it is persisted. */
export type SystemState = DevicePreferences & {
  isOnline: boolean;
  /** Null until the first read. */
  notificationPermission: PermissionStatus | null;
  deliveryRestrictions: DeliveryRestrictions | null;
  /** The programme of a pressed notification, until the navigator has opened it. */
  requestedProgrammeId: string | null;
  /** True after a failed write, until the viewer has been told. */
  hasWriteFailure: boolean;
};

export function readDevicePreferences(device: Device): DevicePreferences {
  return {
    languageCode: device.getLanguageCode(),
    fontScale: device.getFontScale(),
    timeZoneOffset: new Date().getTimezoneOffset(),
  };
}

export function createSystemStore(device: Device): Observable<SystemState> {
  return observable<SystemState>({
    ...readDevicePreferences(device),
    isOnline: true,
    notificationPermission: null,
    deliveryRestrictions: null,
    requestedProgrammeId: null,
    hasWriteFailure: false,
  });
}
