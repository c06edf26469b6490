import { AppError } from '@/services/appError';

export function throwStorageError(error: Error): never {
  throw new AppError('device_storage_failed', `The write to the device failed: ${error.message}`);
}
