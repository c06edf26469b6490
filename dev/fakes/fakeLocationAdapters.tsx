import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { DeviceAdapters } from '@/device/adapters';
import type { Calendar, CalendarEvent } from '@/device/calendar';
import type { Geolocation, PositionResult } from '@/device/geolocation';
import type { LocationMapProps } from '@/device/LocationMap';

export interface FakeLocationAdapters extends Pick<DeviceAdapters, 'LocationMap'> {
  /** `getPosition` resolves to `result`. */
  geolocation: Geolocation & { result: PositionResult };
  calendar: Calendar & { isPermissionGranted: boolean; openedEvents: CalendarEvent[] };
}

/** Each pin is a button labelled "Pin: <name>". A press on the selected pin opens it. */
function FakeLocationMap({
  locations,
  selectedId,
  onSelect,
  onOpen,
}: LocationMapProps): ReactElement {
  return (
    <View>
      {locations.map(({ id, name }) => (
        <Pressable
          key={id}
          role="button"
          aria-label={`Pin: ${name}`}
          aria-selected={id === selectedId}
          onPress={() => (id === selectedId ? onOpen(id) : onSelect(id))}
        />
      ))}
    </View>
  );
}

export function createFakeLocationAdapters(): FakeLocationAdapters {
  const adapters: FakeLocationAdapters = {
    geolocation: {
      result: { status: 'denied' },
      getPosition: async () => adapters.geolocation.result,
    },
    calendar: {
      isPermissionGranted: true,
      openedEvents: [],
      async openEventEditor(event) {
        if (!adapters.calendar.isPermissionGranted) return 'denied';
        adapters.calendar.openedEvents.push(event);
        return 'opened';
      },
    },
    LocationMap: FakeLocationMap,
  };
  return adapters;
}
