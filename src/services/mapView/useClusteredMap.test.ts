import { renderHook } from '@testing-library/react-native';

import { useClusteredMap } from './useClusteredMap';

test("with the user's position, the camera centres on the first marker and not on the user", () => {
  const center = { latitude: 53.04, longitude: 158.65 };
  const props = {
    markers: [
      { id: 'nearest', title: 'Nearest', ...center },
      { id: 'farther', title: 'Farther', latitude: 55.2, longitude: 166 },
    ],
    userPosition: { latitude: 54.71, longitude: 20.51 },
    onMarkersPress: jest.fn(),
    getClusterLabel: String,
  };

  const { result } = renderHook(() => useClusteredMap(props, { width: 320, height: 480 }));

  expect(result.current.camera.center).toEqual(center);
});
