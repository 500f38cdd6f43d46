import { renderInApp } from '@jest-support/render';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { nativeMap } from 'react-native-maps';
import { hasGoogleMaps } from '@/services/device/googleMaps';
import { useMapMemory } from '@/store/mapMemory';
import { useMap } from '../controller';
import { ShapeMap } from '../ShapeMap';

jest.mock('@/services/device/googleMaps');

const corners = (size) =>
  [
    [0, 0],
    [0, size],
    [size, size],
    [size, 0],
  ].map(([lat, lon]) => ({ lat: 20 + lat, lon: 75 + lon }));
const shape = { type: 'polygon', vertices: corners(0.002), holes: [corners(0.001)] };
const pins = [{ id: 'well', at: { lat: 20.001, lon: 75.001 }, label: 'Well' }];
const onTap = jest.fn();
let map;

function Subject() {
  map = useMap();
  return <ShapeMap map={map} shape={shape} pins={pins} onTap={onTap} interactive />;
}

function mount(withKey = true) {
  hasGoogleMaps.mockReturnValue(withKey);
  renderInApp(<Subject />);
  fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout: { width: 360, height: 300 } } });
}
const google = () => screen.getByTestId('google-map');
const emit = (name, ...args) => act(async () => google().props[name](...args));

jest.useFakeTimers();

beforeEach(() => {
  jest.clearAllMocks();
  useMapMemory.setState({ mapType: 'hybrid' });
});

test('a build with no key never mounts the native map', () => {
  mount(false);
  expect(screen.queryByTestId('google-map')).toBeNull();
  expect(screen.getByTestId('grid')).toBeTruthy();
});

test("it is Google's, flat and north-up, and draws shapes, holes and pins", () => {
  mount();
  expect(google().props).toMatchObject({
    provider: 'google',
    mapType: 'hybrid',
    rotateEnabled: false,
    pitchEnabled: false,
  });
  const polygon = screen.UNSAFE_getByType('MapPolygon').props;
  expect(polygon.coordinates[2]).toEqual({ latitude: 20.002, longitude: 75.002 });
  expect(polygon.holes[0][2]).toEqual({ latitude: 20.001, longitude: 75.001 });
  expect(screen.UNSAFE_getByType('MapMarker').props.title).toBe('Well');
});

test.each(['satellite', 'terrain', 'standard'])('the %s map can be chosen', (type) => {
  mount();
  fireEvent.press(screen.getByTestId('map-options'));
  fireEvent.press(screen.getByTestId(`map-type-${type}`));
  expect(google().props.mapType).toBe(type);
});

test('a fit that is asked for before the map is ready is applied when it is', async () => {
  mount();
  expect(nativeMap.setCamera).not.toHaveBeenCalled();
  await emit('onMapReady');
  expect(nativeMap.camera.center.latitude).toBeCloseTo(20.001, 6);
  // 0.002° of longitude in 56% of 360 pixels, where the world is 256 pixels at zoom 0.
  expect(nativeMap.camera.zoom).toBeCloseTo(Math.log2((0.56 * 360 * 360) / (0.002 * 256)), 2);
});

test("the viewport is unknown while the camera moves, and is the native camera's once it rests", async () => {
  mount();
  await emit('onMapReady');
  await emit('onRegionChangeStart', {}, { isGesture: true });
  expect(map.store.getState().moving).toBe(true);

  nativeMap.camera = { center: { latitude: 21, longitude: 76 }, zoom: 15.5 };
  await emit('onRegionChangeComplete', { latitude: 21.3, longitude: 76 });
  expect(map.store.getState()).toMatchObject({ moving: false, view: { centre: { lat: 21, lon: 76 }, zoom: 15.5 } });
});

test("taps are reported, also on a place's label", async () => {
  mount();
  const nativeEvent = { coordinate: { latitude: 20.5, longitude: 75.5 } };
  await emit('onPress', { nativeEvent });
  await emit('onPoiClick', { nativeEvent });
  expect(onTap.mock.calls).toEqual([[{ lat: 20.5, lon: 75.5 }], [{ lat: 20.5, lon: 75.5 }]]);
});

test('a snapshot waits for tiles, and is null when none come', async () => {
  mount();
  const offline = map.snapshot();
  await act(() => jest.advanceTimersByTimeAsync(5000));
  expect(await offline).toBeNull();

  await emit('onMapLoaded');
  expect(await map.snapshot()).toBe('snapshot');
  expect(nativeMap.takeSnapshot).toHaveBeenCalledWith(expect.objectContaining({ result: 'base64' }));
});
