import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { Button } from '@/src/components/ui';
import { useSettings } from '@/src/hooks/useSettings';
import { renderWithProviders } from '@/testing';

import { DeviceMapView } from './DeviceMapView';
import { MapFrame } from './MapFrame';
import type { MapMarker } from './MapViewProps';

const mockMap = { setCamera: jest.fn(), animateCamera: jest.fn(), getCamera: jest.fn() };

jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  function MockMapView({ ref, ...props }: { ref: unknown }) {
    useImperativeHandle(ref, () => mockMap);
    return createElement('MapView', { ...props, testID: 'map' });
  }
  return { __esModule: true, default: MockMapView, Marker: 'Marker', PROVIDER_GOOGLE: 'google' };
});

function createMarker(id: string, latitude: number, longitude: number) {
  return { id, title: id, latitude, longitude };
}

const MOSCOW = createMarker('Moscow', 55.75, 37.62);
const TVER = createMarker('Tver', 56.86, 35.9);
const ANADYR = createMarker('Anadyr', 64.73, 177.51);

function DarkThemeButton() {
  const { updateSettings } = useSettings();
  return <Button label="Dark" onPress={() => updateSettings({ theme: 'dark' })} />;
}

async function renderMap(markers: MapMarker[]) {
  const onMarkersPress = jest.fn();
  await renderWithProviders(
    <>
      <DarkThemeButton />
      <DeviceMapView
        bottomInset={80}
        markers={markers}
        onMarkersPress={onMarkersPress}
        getClusterLabel={(count) => `${count} offices`}
      />
    </>,
  );
  const frame = screen
    .UNSAFE_getByType(MapFrame)
    .find((node: { props: object }) => 'onLayout' in node.props);
  fireEvent(frame, 'layout', { nativeEvent: { layout: { width: 390, height: 600 } } });
  return { onMarkersPress };
}

beforeEach(() => jest.clearAllMocks());

test('the map uses the Google provider', async () => {
  await renderMap([]);

  expect(screen.getByTestId('map')).toHaveProp('provider', 'google');
});

test('a map that is not ready gets no padding and no camera command', async () => {
  await renderMap([MOSCOW]);

  expect(screen.getByTestId('map').props.mapPadding).toBeUndefined();
  expect(mockMap.setCamera).not.toHaveBeenCalled();
});

test('a map that is ready gets its padding and camera', async () => {
  await renderMap([MOSCOW]);

  fireEvent(screen.getByTestId('map'), 'mapReady');

  expect(screen.getByTestId('map').props.mapPadding).toMatchObject({ bottom: 80 });
  expect(mockMap.setCamera.mock.lastCall[0].center.latitude).toBeCloseTo(MOSCOW.latitude);
});

test('a change of theme creates a new native map', async () => {
  await renderMap([MOSCOW]);
  const lightMap = screen.getByTestId('map');

  fireEvent.press(screen.getByText('Dark'));

  expect(lightMap).not.toBeOnTheScreen();
  expect(screen.getByTestId('map')).toHaveProp('userInterfaceStyle', 'dark');
});

test("a cluster's count stays inside one native view", async () => {
  await renderMap([MOSCOW, TVER, ANADYR]);

  const badge = screen.getByLabelText('2 offices').findByProps({ collapsable: false });

  expect(within(badge).getByText('2')).toBeOnTheScreen();
});

test('pressing a marker reports its id', async () => {
  const { onMarkersPress } = await renderMap([MOSCOW, ANADYR]);

  fireEvent.press(screen.getByLabelText('Anadyr'));

  expect(onMarkersPress).toHaveBeenCalledWith(['Anadyr']);
});

test('pressing a cluster zooms in until its markers separate', async () => {
  await renderMap([MOSCOW, TVER, ANADYR]);

  fireEvent.press(screen.getByLabelText('2 offices'));
  mockMap.getCamera.mockResolvedValue(mockMap.animateCamera.mock.lastCall[0]);
  await act(() => screen.getByTestId('map').props.onRegionChangeComplete());

  expect(screen.getByLabelText('Tver')).toBeOnTheScreen();
});

test('pressing a cluster in one building reports all of its ids', async () => {
  const { onMarkersPress } = await renderMap([MOSCOW, { ...MOSCOW, id: 'Neighbour' }]);

  fireEvent.press(screen.getByLabelText('2 offices'));

  expect(onMarkersPress).toHaveBeenCalledWith(['Moscow', 'Neighbour']);
});

test('10,000 offices mount fewer than 50 native markers', async () => {
  await renderMap(
    Array.from({ length: 10_000 }, (_, index) =>
      createMarker(`${index}`, 43 + (index % 100) / 4, 20 + index / 65),
    ),
  );

  expect(screen.getAllByLabelText(/^\d+/).length).toBeLessThan(50);
});
