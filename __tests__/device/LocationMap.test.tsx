import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { getLocationMap } from '@/device/LocationMap';

const mockCommands = {
  animateToRegion: jest.fn(),
  animateCamera: jest.fn(),
  showCallout: jest.fn(),
};

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function MockView({ ref, title = 'Map', ...props }) {
    useImperativeHandle(ref, () => mockCommands);
    return <View aria-label={title} {...props} />;
  }
  return { __esModule: true, default: MockView, Marker: MockView };
});

function renderMap(selectedId = null) {
  const LocationMap = getLocationMap();
  const handlers = { onSelect: jest.fn(), onOpen: jest.fn() };
  render(
    <LocationMap
      center={{ lat: 40, lng: -74 }}
      centerLabel="Your location"
      locations={[{ id: 'atm-1', name: 'Corner ATM', address: '1 Sample St', lat: 41, lng: -73 }]}
      selectedId={selectedId}
      colorScheme="light"
      {...handlers}
    />,
  );
  return handlers;
}

beforeEach(() => {
  jest.clearAllMocks();
  Constants.expoConfig.extra.hasGoogleMapsKey = true;
});

test('without a Google Maps key, only iOS has a map', () => {
  Constants.expoConfig.extra.hasGoogleMapsKey = false;

  expect(getLocationMap() !== null).toBe(Platform.OS === 'ios');
});

test('sends no camera command before the map is ready', () => {
  renderMap('atm-1');

  expect(mockCommands.animateToRegion).not.toHaveBeenCalled();
  expect(mockCommands.animateCamera).not.toHaveBeenCalled();
});

test('shows the center and the locations once the map is ready', () => {
  renderMap();

  fireEvent(screen.getByLabelText('Map'), 'mapReady');

  expect(mockCommands.animateToRegion).toHaveBeenCalledWith(
    expect.objectContaining({ latitude: 40.5, longitude: -73.5 }),
  );
});

test('centers the selected pin and shows its callout', () => {
  renderMap('atm-1');

  fireEvent(screen.getByLabelText('Map'), 'mapReady');

  expect(mockCommands.animateCamera).toHaveBeenCalledWith({
    center: { latitude: 41, longitude: -73 },
  });
  expect(mockCommands.showCallout).toHaveBeenCalledTimes(1);
});

test.each([
  ['press', 'onSelect'],
  ['calloutPress', 'onOpen'],
])("passes a marker's %s event to %s", (eventName, handlerName) => {
  const handlers = renderMap();

  fireEvent(screen.getByLabelText('Corner ATM'), eventName);

  expect(handlers[handlerName]).toHaveBeenCalledWith('atm-1');
});
