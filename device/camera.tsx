import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { type ReactElement, type Ref, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

export interface Camera {
  /** Resolves to whether camera access is granted. */
  requestPermission(): Promise<boolean>;
}

export interface CameraPreviewHandle {
  /** Returns the photo's URI. Call it only after `onReady`. */
  takePhoto(): Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraPreviewHandle>;
  isTorchOn: boolean;
  onReady(): void;
  onError(): void;
}

export const camera: Camera = {
  // A request can pause the Android activity even if access is granted, which covers the screen.
  requestPermission: async () =>
    (await ExpoCamera.getCameraPermissionsAsync()).granted ||
    (await ExpoCamera.requestCameraPermissionsAsync()).granted,
};

export function CameraPreview({
  ref,
  isTorchOn,
  onReady,
  onError,
}: CameraPreviewProps): ReactElement {
  const cameraViewRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!cameraViewRef.current) throw new Error('CameraView is not mounted');
      return (await cameraViewRef.current.takePictureAsync()).uri;
    },
  }));
  return (
    <CameraView
      ref={cameraViewRef}
      style={styles.preview}
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

const styles = StyleSheet.create({ preview: { flex: 1 } });
