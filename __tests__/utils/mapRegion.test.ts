import { computeMapRegion } from '@/utils/mapRegion';

test('contains the center and the points with padding', () => {
  expect(computeMapRegion({ lat: 40, lng: -74 }, [{ lat: 42, lng: -73 }])).toEqual({
    latitude: 41,
    longitude: -73.5,
    latitudeDelta: 3,
    longitudeDelta: 1.5,
  });
});

test('has a minimum span without points', () => {
  expect(computeMapRegion({ lat: 40, lng: -74 }, []).latitudeDelta).toBe(0.015);
});

test('spans the antimeridian from Guam to Hawaii', () => {
  expect(computeMapRegion({ lat: 13, lng: 144 }, [{ lat: 21, lng: -158 }])).toMatchObject({
    longitude: 173,
    longitudeDelta: 87,
  });
});
