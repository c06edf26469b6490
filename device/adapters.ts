import { randomUUID } from 'expo-crypto';
import { Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import type { ComponentType } from 'react';

import { appState, type AppStateMonitor } from './appState';
import { type Biometrics, biometrics } from './biometrics';
import { type Calendar, calendar } from './calendar';
import { type Camera, camera, CameraPreview, type CameraPreviewProps } from './camera';
import { DatePicker, type DatePickerProps } from './DatePicker';
import { createDocumentPicker, type DocumentPicker } from './documentPicker';
import { consumeTemporaryFile, createFileStore, type FileStore } from './fileStore';
import { type Gallery, gallery } from './gallery';
import { type Geolocation, geolocation } from './geolocation';
import { type Haptics, haptics } from './haptics';
import { type KeyValueStore, keyValueStore } from './keyValueStore';
import { type Linking, linking } from './linking';
import { getLocationMap, type LocationMapProps } from './LocationMap';
import { type NativeControls, nativeControls } from './nativeControls';
import { createNetwork, type Network } from './network';
import { createNotifications, type Notifications } from './notifications';
import { createPageEncoder, type PageEncoder } from './pageEncoder';
import { PdfView, type PdfViewProps } from './PdfView';
import { type Printer, printer } from './printer';
import { type ScreenPrivacy, screenPrivacy } from './screenPrivacy';
import { type SecureStore, secureStore } from './secureStore';
import { type Sharing, sharing } from './sharing';

export interface DeviceAdapters {
  appState: AppStateMonitor;
  biometrics: Biometrics;
  cacheFiles: FileStore;
  calendar: Calendar;
  camera: Camera;
  documentFiles: FileStore;
  documentPicker: DocumentPicker;
  gallery: Gallery;
  geolocation: Geolocation;
  haptics: Haptics;
  keyValueStore: KeyValueStore;
  linking: Linking;
  nativeControls: NativeControls;
  network: Network;
  notifications: Notifications;
  pageEncoder: PageEncoder;
  printer: Printer;
  screenPrivacy: ScreenPrivacy;
  secureStore: SecureStore;
  sharing: Sharing;
  generateUuid(): string;
  getLanguageCode(): string | null;
  CameraPreview: ComponentType<CameraPreviewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  /** Null where the phone cannot show a map. */
  LocationMap: ComponentType<LocationMapProps> | null;
  PdfView: ComponentType<PdfViewProps>;
}

export function createDeviceAdapters(): DeviceAdapters {
  return {
    appState,
    biometrics,
    cacheFiles: createFileStore(Paths.cache),
    calendar,
    camera,
    documentFiles: createFileStore(Paths.document),
    documentPicker: createDocumentPicker(consumeTemporaryFile),
    gallery,
    geolocation,
    haptics,
    keyValueStore,
    linking,
    nativeControls,
    network: createNetwork(),
    notifications: createNotifications(),
    pageEncoder: createPageEncoder(consumeTemporaryFile),
    printer,
    screenPrivacy,
    secureStore,
    sharing,
    generateUuid: randomUUID,
    getLanguageCode: () => getLocales()[0].languageCode,
    CameraPreview,
    DatePicker,
    LocationMap: getLocationMap(),
    PdfView,
  };
}
