import { randomUUID } from 'expo-crypto';
import { Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import type { ComponentType } from 'react';

import { appState, type AppStateMonitor } from './appState';
import { type Camera, camera, CameraPreview, type CameraPreviewProps } from './camera';
import { DatePicker, type DatePickerProps } from './DatePicker';
import { consumeTemporaryFile, createFileStore, type FileStore } from './fileStore';
import { type Gallery, gallery } from './gallery';
import { type Haptics, haptics } from './haptics';
import { type KeyValueStore, keyValueStore } from './keyValueStore';
import { type Linking, linking } from './linking';
import { createNetwork, type Network } from './network';
import { createPageEncoder, type PageEncoder } from './pageEncoder';
import { type SecureStore, secureStore } from './secureStore';

export interface DeviceAdapters {
  appState: AppStateMonitor;
  cacheFiles: FileStore;
  camera: Camera;
  documentFiles: FileStore;
  gallery: Gallery;
  haptics: Haptics;
  keyValueStore: KeyValueStore;
  linking: Linking;
  network: Network;
  pageEncoder: PageEncoder;
  secureStore: SecureStore;
  generateUuid(): string;
  getLanguageCode(): string | null;
  CameraPreview: ComponentType<CameraPreviewProps>;
  DatePicker: ComponentType<DatePickerProps>;
}

export function createDeviceAdapters(): DeviceAdapters {
  return {
    appState,
    cacheFiles: createFileStore(Paths.cache),
    camera,
    documentFiles: createFileStore(Paths.document),
    gallery,
    haptics,
    keyValueStore,
    linking,
    network: createNetwork(),
    pageEncoder: createPageEncoder(consumeTemporaryFile),
    secureStore,
    generateUuid: randomUUID,
    getLanguageCode: () => getLocales()[0].languageCode,
    CameraPreview,
    DatePicker,
  };
}
