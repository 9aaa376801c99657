import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { useForm } from 'react-hook-form';
import { State } from 'react-native-gesture-handler';

import { MapPanel } from '../../src/components/maps/MapPanel';
import { PositionField } from '../../src/components/maps/PositionField';
import { createProjector } from '../../src/components/maps/projection';
import { TILE_TIMEOUT_MS } from '../../src/components/maps/useTileStatus';
import { createMapAdapters } from '../../src/device/native/createMapAdapters';
import { GoogleMap } from '../../src/device/native/GoogleMap';
import { createPoint, createSquare } from '../support/geometry';
import { mapCommands } from '../support/reactNativeMapsMock';
import { expectText, pressControl } from '../support/renderApp';
import {
  fireMapGesture,
  getPlainMapProps,
  googleMapDriver,
  plainMapDriver,
  renderWithMaps,
} from '../support/renderWithMaps';

jest.mock(
  'react-native-maps',
  () => jest.requireActual('../support/reactNativeMapsMock').reactNativeMapsMock,
);
jest.mock('expo-constants', () => ({ expoConfig: {} }));

const farm = { id: 'near', points: createSquare() };
const distantFarm = { id: 'distant', points: createSquare(100, 40_000) };
const getGoogleMapProps = () => screen.getByTestId('google-map').props;

async function renderGooglePanel(props) {
  const result = await renderWithMaps(<MapPanel polygons={[farm]} isInteractive {...props} />, {
    TileMap: GoogleMap,
  });
  await googleMapDriver.waitUntilLoaded();
  return result;
}

describe('choosing the map', () => {
  afterEach(() => jest.useRealTimers());

  it.each([
    [{ android: true, ios: false }, GoogleMap],
    [{ android: false, ios: true }, null],
  ])('follows the key of its own platform in %j', (hasMapsKey, expected) => {
    Constants.expoConfig.extra = { hasMapsKey };
    expect(createMapAdapters().TileMap).toBe(expected);
  });

  it('shows the plain map until the tiles have loaded', async () => {
    await renderWithMaps(<MapPanel polygons={[farm]} />, { TileMap: GoogleMap });
    expect(screen.getByLabelText('Map')).toBeOnTheScreen();
    await googleMapDriver.waitUntilLoaded();
    expect(screen.queryByLabelText('Map')).toBeNull();
  });

  it('draws the same polygon on the plain map when the device goes offline', async () => {
    const { setOnline } = await renderGooglePanel();
    await setOnline(false);
    expect(screen.queryByTestId('google-map')).toBeNull();
    expect(getPlainMapProps().scene.polygons).toMatchObject([farm]);
  });

  async function renderTimedOutPanel() {
    jest.useFakeTimers({ advanceTimers: true });
    await renderWithMaps(<MapPanel polygons={[farm]} isInteractive />, { TileMap: GoogleMap });
    await act(async () => jest.advanceTimersByTime(TILE_TIMEOUT_MS));
  }

  it('unmounts the Google map after the timeout', async () => {
    await renderTimedOutPanel();
    await expectText('Map not loaded');
    expect(screen.queryByTestId('google-map')).toBeNull();
  });

  it('mounts the Google map again on request', async () => {
    await renderTimedOutPanel();
    await pressControl('Load the map again');
    expect(screen.getByTestId('google-map')).toBeOnTheScreen();
  });
});

describe('the Google map', () => {
  it('uses the Google provider, north up', async () => {
    await renderGooglePanel();
    expect(getGoogleMapProps()).toMatchObject({
      provider: 'google',
      rotateEnabled: false,
      pitchEnabled: false,
    });
  });

  it('draws the polygon', async () => {
    await renderGooglePanel();
    expect(screen.getByTestId('google-polygon').props.coordinates[2]).toEqual({
      latitude: 18.5209035,
      longitude: 73.8509471,
    });
  });

  it('switches from satellite to roads', async () => {
    await renderGooglePanel();
    expect(getGoogleMapProps().mapType).toBe('hybrid');
    await pressControl('Road map');
    expect(getGoogleMapProps().mapType).toBe('standard');
  });

  it('takes no gestures when it is not interactive', async () => {
    await renderGooglePanel({ isInteractive: false });
    expect(getGoogleMapProps()).toMatchObject({ scrollEnabled: false, zoomEnabled: false });
  });

  it('zooms from where the user moved it', async () => {
    await renderGooglePanel();
    mapCommands.animateCamera.mockClear();
    mapCommands.getCamera.mockResolvedValue({ center: { latitude: 19, longitude: 74 }, zoom: 12 });
    await act(async () =>
      fireEvent(screen.getByTestId('google-map'), 'regionChangeComplete', {}, { isGesture: true }),
    );
    await pressControl('Zoom in');
    expect(mapCommands.animateCamera.mock.calls).toMatchObject([
      [{ center: { latitude: expect.closeTo(19) }, zoom: 13 }, {}],
    ]);
  });

  it('adds a new shape after the existing children', () => {
    const marker = { id: 'first', position: createPoint(0, 0), content: null, contentKey: '' };
    const scene = { polygons: [], polylines: [], circles: [], markers: [marker] };
    const camera = { center: marker.position, zoom: 18 };
    render(<GoogleMap scene={scene} camera={camera} />);
    screen.rerender(<GoogleMap scene={{ ...scene, polygons: [{ ...farm, style: {} }] }} camera={camera} />);
    const testIds = screen.getAllByTestId(/^google-(marker|polygon)/).map(({ props }) => props.testID);
    expect(testIds).toEqual(['google-marker-first', 'google-polygon']);
  });
});

describe('the plain map', () => {
  const renderPlainPanel = (props) => renderWithMaps(<MapPanel polygons={[farm]} isInteractive {...props} />);
  const getCornerX = () => createProjector(getPlainMapProps())(farm.points[0]).x;

  it('pans with the finger', async () => {
    await renderPlainPanel();
    const initialX = getCornerX();
    await fireMapGesture('map-pan', [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: 0 },
      { state: State.ACTIVE, translationX: 70 },
    ]);
    expect(getCornerX() - initialX).toBeCloseTo(70);
  });

  it('zooms out one level when a pinch halves', async () => {
    await renderPlainPanel();
    const initialZoom = getPlainMapProps().camera.zoom;
    await fireMapGesture('map-pinch', [
      { state: State.BEGAN, scale: 1 },
      { state: State.ACTIVE, scale: 1 },
      { state: State.ACTIVE, scale: 0.5 },
    ]);
    expect(getPlainMapProps().camera.zoom).toBeCloseTo(initialZoom - 1);
  });

  it('shows a scale bar', async () => {
    await renderPlainPanel();
    await expectText('10 m');
  });

  it('draws farms as dots when zoomed far out', async () => {
    await renderPlainPanel({ polygons: [farm, distantFarm] });
    expect(getPlainMapProps().scene).toMatchObject({
      polygons: [],
      circles: [{ id: 'near' }, { id: 'distant' }],
    });
  });

  it.each([
    ['inside a polygon', [farm], createPoint(95, 95), [['near']]],
    ['beside a dot', [farm, distantFarm], createPoint(39_500, 0), [['distant']]],
    ['on empty ground', [farm, distantFarm], createPoint(20_000, 0), []],
  ])('reports a press %s', async (_description, polygons, position, expectedCalls) => {
    const onPolygonPress = jest.fn();
    await renderPlainPanel({ polygons, onPolygonPress });
    await plainMapDriver.tap(position);
    expect(onPolygonPress.mock.calls).toEqual(expectedCalls);
  });
});

describe('PositionField', () => {
  function PositionForm({ position }) {
    const { control } = useForm({ defaultValues: { position } });
    return <PositionField control={control} name="position" label="Location" isOptional />;
  }

  it('takes the position of the device', async () => {
    const { sendFixes } = await renderWithMaps(<PositionForm position={null} />);
    await pressControl('Location: Choose');
    await sendFixes([{ lat: 18.52, lng: 73.85, accuracyM: 5 }]);
    await pressControl('Use where I am');
    await pressControl('Use this location');
    await expectText('18.52000, 73.85000');
  });

  it('takes a tap on the map', async () => {
    await renderWithMaps(<PositionForm position={null} />, { permission: 'blocked' });
    await pressControl('Location: Choose');
    await plainMapDriver.tap({ lat: 19, lng: 75 });
    await pressControl('Use this location');
    await expectText('19.00000, 75.00000');
  });

  it('clears an optional position', async () => {
    await renderWithMaps(<PositionForm position={createPoint(0, 0)} />);
    await pressControl('Remove location');
    await expectText('Choose');
  });
});
