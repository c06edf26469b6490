import { type ReactElement, useEffect, useImperativeHandle } from 'react';
import { TextInput } from 'react-native';

import type { DeviceAdapters } from '@/device/adapters';
import type { Camera, CameraPreviewProps } from '@/device/camera';
import type { DatePickerProps } from '@/device/DatePicker';
import type { DocumentPicker } from '@/device/documentPicker';
import type { Gallery } from '@/device/gallery';

export interface FakeCaptureAdapters extends Pick<
  DeviceAdapters,
  'printer' | 'pageEncoder' | 'CameraPreview' | 'DatePicker'
> {
  /** Each shutter press takes the first of `photos`. */
  camera: Camera & { isPermissionGranted: boolean; photos: Uint8Array[] };
  /** `pickImages` selects and removes all of `images`. */
  gallery: Gallery & { images: Uint8Array[]; pendingImages: Uint8Array[] };
  /** `pickPdf` selects `file`, or is cancelled if it is null. */
  documentPicker: DocumentPicker & { file: Uint8Array | null };
}

function FakeDatePicker({ value, onSelect }: DatePickerProps): ReactElement {
  return <TextInput aria-label="Date picker" defaultValue={value} onChangeText={onSelect} />;
}

export function createFakeCaptureAdapters(): FakeCaptureAdapters {
  const bytesByUri = new Map<string, Uint8Array | undefined>();

  function createImageUri(bytes: Uint8Array | undefined): string {
    const uri = `file:///images/${bytesByUri.size}`;
    bytesByUri.set(uri, bytes);
    return uri;
  }

  function FakeCameraPreview({ ref, onReady }: CameraPreviewProps): null {
    useImperativeHandle(ref, () => ({
      takePhoto: async () => createImageUri(adapters.camera.photos.shift()),
    }));
    useEffect(onReady, [onReady]);
    return null;
  }

  const adapters: FakeCaptureAdapters = {
    camera: {
      isPermissionGranted: true,
      photos: [],
      requestPermission: async () => adapters.camera.isPermissionGranted,
    },
    gallery: {
      images: [],
      pendingImages: [],
      takePendingImages: async () => adapters.gallery.pendingImages.splice(0).map(createImageUri),
      pickImages: async () => adapters.gallery.images.splice(0).map(createImageUri),
    },
    documentPicker: {
      file: null,
      async pickPdf(maxByteCount) {
        const bytes = adapters.documentPicker.file;
        if (!bytes) return { status: 'cancelled' };
        return bytes.length > maxByteCount ? { status: 'too_large' } : { status: 'picked', bytes };
      },
    },
    printer: { renderPdf: async (html) => new TextEncoder().encode(html) },
    pageEncoder: {
      async encodePage(imageUri) {
        const bytes = bytesByUri.get(imageUri);
        if (bytes?.[0] !== 0xff) throw new Error(`imageUri (${imageUri}) is not a JPEG`);
        return bytes;
      },
    },
    CameraPreview: FakeCameraPreview,
    DatePicker: FakeDatePicker,
  };
  return adapters;
}
