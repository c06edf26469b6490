import type { Geolocation } from '@/device/geolocation';

export const previewGeolocation: Geolocation = {
  getPosition: () =>
    new Promise((resolve) =>
      navigator.geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({
            status: 'located',
            coordinates: { lat: coords.latitude, lng: coords.longitude },
            isApproximate: false,
          }),
        (error) =>
          resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
        { timeout: 10_000 },
      ),
    ),
};
