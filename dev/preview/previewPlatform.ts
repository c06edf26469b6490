import { randomUUID } from 'expo-crypto';
import { inMemoryPersistence } from 'firebase/auth';

import type { DevPlatform } from '@/dev/devPlatform';
import { createFakeDevice } from '@/dev/fakes/fakeDevice';
import { createFakeFileStore } from '@/dev/fakes/fakeFileStore';
import { appState } from '@/device/appState';
import { camera, CameraPreview } from '@/device/camera';
import { createDocumentPicker } from '@/device/documentPicker';
import { gallery } from '@/device/gallery';
import { linking } from '@/device/linking';
import { createPageEncoder } from '@/device/pageEncoder';

import { PreviewDatePicker } from './PreviewDatePicker';
import { previewGeolocation } from './previewGeolocation';
import { PreviewLocationMap } from './PreviewLocationMap';
import { PreviewPdfView } from './PreviewPdfView';

function createObjectUrl(bytes: Uint8Array): string {
  return URL.createObjectURL(new Blob([bytes as Uint8Array<ArrayBuffer>]));
}

async function readObjectUrl(url: string): Promise<Uint8Array> {
  return new Uint8Array(await (await fetch(url)).arrayBuffer());
}

/** The preview's storage is in memory, so a reload signs out. */
export function createDevPlatform(): DevPlatform {
  const fakeDevice = createFakeDevice(randomUUID);
  window.addEventListener('online', () => fakeDevice.network.setOnline(true));
  window.addEventListener('offline', () => fakeDevice.network.setOnline(false));
  return {
    authPersistence: inMemoryPersistence,
    emulatorHost: window.location.hostname,
    device: {
      ...fakeDevice,
      appState,
      camera,
      gallery,
      linking,
      cacheFiles: createFakeFileStore('cache', createObjectUrl),
      documentFiles: createFakeFileStore('documents', createObjectUrl),
      documentPicker: createDocumentPicker(readObjectUrl),
      geolocation: previewGeolocation,
      pageEncoder: createPageEncoder(readObjectUrl),
      getLanguageCode: () => navigator.language.slice(0, 2),
      CameraPreview,
      DatePicker: PreviewDatePicker,
      LocationMap: PreviewLocationMap,
      PdfView: PreviewPdfView,
    },
  };
}
