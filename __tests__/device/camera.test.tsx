import { render } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { createRef } from 'react';

import { camera, CameraPreview } from '@/device/camera';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: class extends jest.requireActual('react').Component {
    takePictureAsync = async () => ({ uri: 'file:///cache/photo.jpg' });
    render = () => null;
  },
}));

test.each([true, false])('requestPermission resolves to granted (%s)', async (granted) => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted });

  expect(await camera.requestPermission()).toBe(granted);
});

test("takePhoto returns the picture's URI", async () => {
  const ref = createRef();
  render(<CameraPreview ref={ref} isTorchOn={false} onReady={jest.fn()} onError={jest.fn()} />);

  expect(await ref.current.takePhoto()).toBe('file:///cache/photo.jpg');
});
