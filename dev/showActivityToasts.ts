import Toast from 'react-native-root-toast';

import type { DeviceState } from '@/testing/fakes/DeviceState';

/** Shows what a fake received, where a phone would have opened another app. */
export function showActivityToasts(device: DeviceState): void {
  device.activityRecords.subscribe(({ name, entry }) => {
    Toast.show(`Fake device, ${name}: ${JSON.stringify(entry)}`, {
      duration: Toast.durations.LONG,
      position: Toast.positions.TOP,
    });
  });
}
