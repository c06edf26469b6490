import type { DeviceAdapters } from '@/device/adapters';
import { z } from '@/domain/zod';

import { createRecordStorage, type RecordStorage } from './storage/recordStorage';
import { getUserPath } from './storage/userPath';

const OPT_IN_RECORD_ID = 'optIn';

export interface ReminderSetting {
  isOptedIn: boolean;
  hasPermission: boolean;
}

function createOptInStorage(device: DeviceAdapters, userId: string): RecordStorage<boolean> {
  return createRecordStorage(device.keyValueStore, getUserPath(userId, 'reminders'), z.boolean());
}

export async function readReminderSetting(
  device: DeviceAdapters,
  userId: string,
): Promise<ReminderSetting> {
  return {
    isOptedIn: (await createOptInStorage(device, userId).readRecord(OPT_IN_RECORD_ID)) ?? false,
    hasPermission: await device.notifications.hasPermission(),
  };
}

export function writeReminderOptIn(
  device: DeviceAdapters,
  userId: string,
  isOptedIn: boolean,
): Promise<void> {
  return createOptInStorage(device, userId).writeRecord(OPT_IN_RECORD_ID, isOptedIn);
}
