import { render } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { createRef } from 'react';

import { camera, CameraPreview } from '@/device/camera';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  CameraView: class extends jest.requireActual('react').Component {
    takePictureAsync = async () => ({ uri: 'file:///cache/photo.jpg' });
    render = () => null;
  },
}));

beforeEach(() => jest.clearAllMocks());

test.each([true, false])('requestPermission resolves to granted (%s)', async (granted) => {
  Camera.getCameraPermissionsAsync.mockResolvedValue({ granted: false });
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted });

  expect(await camera.requestPermission()).toBe(granted);
});

test('does not request a permission that is granted', async () => {
  Camera.getCameraPermissionsAsync.mockResolvedValue({ granted: true });

  expect(await camera.requestPermission()).toBe(true);
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test("takePhoto returns the picture's URI", async () => {
  const ref = createRef();
  render(<CameraPreview ref={ref} isTorchOn={false} onReady={jest.fn()} onError={jest.fn()} />);

  expect(await ref.current.takePhoto()).toBe('file:///cache/photo.jpg');
});
