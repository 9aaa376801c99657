import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, Modal } from 'react-native';

import { validateBoundary } from '../../domain/boundary';
import { BoundaryEditor, hasBoundaryDraft } from '../../src/components/maps/BoundaryEditor';
import { createProjector, isInViewport } from '../../src/components/maps/projection';
import { GoogleMap } from '../../src/device/native/GoogleMap';
import { createPoint, createSquare, createWalk, SQUARE_LAP } from '../support/geometry';
import { expectText, fillFields, pressControl } from '../support/renderApp';
import {
  fireGoogleEvent,
  getPlainMapProps,
  googleMapDriver,
  plainMapDriver,
  renderWithMaps,
} from '../support/renderWithMaps';

jest.mock(
  'react-native-maps',
  () => jest.requireActual('../support/reactNativeMapsMock').reactNativeMapsMock,
);

const [A, B, C, D] = createSquare();
const CROSSING_MESSAGE = 'The boundary crosses itself. Move or delete a point.';

async function renderEditor({
  initialPoints = [],
  neighbours = [],
  driver = plainMapDriver,
  ...options
} = {}) {
  const callbacks = { onDone: jest.fn(), onClose: jest.fn() };
  const result = await renderWithMaps(
    <BoundaryEditor
      initialPoints={initialPoints}
      initialCenter={createPoint(50, 50)}
      draftKey="farm"
      findNearbyBoundaries={async () => neighbours}
      {...callbacks}
    />,
    options,
  );
  await driver.waitUntilLoaded();
  return { ...result, ...callbacks, hasDraft: () => result.read((db) => hasBoundaryDraft(db, 'farm')) };
}

const getButton = (name) => screen.getByRole('button', { name });

describe.each([
  ['plain map', { driver: plainMapDriver }],
  ['Google map', { driver: googleMapDriver, TileMap: GoogleMap }],
])('editing on the %s', (_name, options) => {
  const { driver } = options;
  const renderSquare = () => renderEditor({ ...options, initialPoints: [A, B, C, D] });

  it('returns the tapped corners', async () => {
    const { onDone } = await renderEditor(options);
    for (const corner of [A, B, C, D]) await driver.tap(corner);
    await pressControl('Use this boundary');
    expect(onDone).toHaveBeenCalledWith([A, B, C, D]);
  });

  it('shows the length of each side', async () => {
    await renderSquare();
    expect(screen.getAllByText('100 m')).toHaveLength(4);
  });

  it('updates hectares and acres when a point is dragged', async () => {
    await renderSquare();
    await driver.drag('point-2', C, createPoint(100, 50));
    await expectText('0.750 ha');
    await expectText('1.85 acres');
  });

  it('deletes the selected point', async () => {
    await renderSquare();
    await driver.tap(C);
    await pressControl('Delete point');
    await expectText('0.500 ha');
  });

  it('inserts a point into the tapped side', async () => {
    const { onDone } = await renderSquare();
    await driver.tap(createPoint(50, 0));
    await pressControl('Use this boundary');
    expect(onDone).toHaveBeenCalledWith([A, createPoint(50, 0), B, C, D]);
  });

  it('blocks a boundary that crosses itself', async () => {
    await renderSquare();
    await driver.tap(createPoint(130, 50));
    await expectText(CROSSING_MESSAGE);
    expect(getButton('Use this boundary')).toBeDisabled();
  });

  it('enables saving again when the crossing point is undone', async () => {
    await renderSquare();
    await driver.tap(createPoint(130, 50));
    await pressControl('Undo');
    expect(getButton('Use this boundary')).toBeEnabled();
  });
});

describe('Google markers', () => {
  const renderOnGoogleMap = () =>
    renderEditor({ driver: googleMapDriver, TileMap: GoogleMap, initialPoints: [A, B, C, D] });

  it('selects a point when its marker is pressed', async () => {
    await renderOnGoogleMap();
    await fireGoogleEvent('google-marker-point-1', 'press');
    await expectText('Point 2 of 4');
  });

  it('cancels a drag when the device goes offline during it', async () => {
    const { setOnline } = await renderOnGoogleMap();
    await fireGoogleEvent('google-marker-point-2', 'drag', createPoint(100, 50));
    await setOnline(false);
    await expectText('1.000 ha');
  });

  it('shows the area during a drag', async () => {
    await renderOnGoogleMap();
    await fireGoogleEvent('google-marker-point-2', 'drag', createPoint(100, 50));
    await expectText('0.750 ha');
  });
});

it('centres on the first fix and ignores later ones', async () => {
  const { sendFixes } = await renderEditor();
  await sendFixes([{ ...createPoint(5000, 0), accuracyM: 4 }]);
  const { camera } = getPlainMapProps();
  await sendFixes([{ ...createPoint(5010, 0), accuracyM: 4 }]);
  expect(camera.center.lng).toBeCloseTo(createPoint(5000, 0).lng, 3);
  expect(getPlainMapProps().camera).toBe(camera);
});

it('marks the two edges that cross', async () => {
  await renderEditor({ initialPoints: [A, C, B, D] });
  expect(getPlainMapProps().scene.polylines).toMatchObject([
    { color: 'danger', points: [A, C] },
    { color: 'danger', points: [B, D] },
  ]);
});

it('warns of an overlap without blocking the boundary', async () => {
  await renderEditor({
    initialPoints: [A, B, C, D],
    neighbours: [{ id: '1', name: 'Canal plot', points: createSquare(100, 60) }],
  });
  await expectText('Overlaps Canal plot. Check the boundary.');
  expect(getButton('Use this boundary')).toBeEnabled();
});

describe('typed coordinates', () => {
  async function typeCoordinates(text) {
    await pressControl('Type coordinates');
    await fillFields({ 'Latitude, longitude': text });
    await pressControl('Show on map');
  }

  it('draws pasted lines', async () => {
    await renderEditor();
    await typeCoordinates('18.52, 73.85\n18.52, 73.8509471\n18.5209035, 73.8509471\n18.5209035, 73.85');
    await expectText('1.000 ha');
  });

  it('names the line that cannot be read', async () => {
    await renderEditor();
    await typeCoordinates('18.52, 73.85\n18.52');
    await expectText('Line 2: write two numbers, like 18.52, 73.85');
  });

  it('refuses 2,001 lines', async () => {
    await renderEditor();
    await typeCoordinates('18.52, 73.85\n'.repeat(2001));
    await expectText('A boundary can have at most 2,000 points');
  });
});

describe('leaving', () => {
  const pressSystemBack = () =>
    act(async () => void fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose'));

  it('closes at once when nothing changed', async () => {
    const { onClose } = await renderEditor({ initialPoints: [A, B, C] });
    await pressControl('Back');
    expect(onClose).toHaveBeenCalled();
  });

  it('asks before the system back button loses points', async () => {
    const { onClose } = await renderEditor();
    await plainMapDriver.tap(A);
    await pressSystemBack();
    await pressControl('Keep editing');
    expect(onClose).not.toHaveBeenCalled();
  });

  it('restores points after a restart', async () => {
    const { restart } = await renderEditor({ initialPoints: [A, B, C] });
    await plainMapDriver.tap(D);
    await restart();
    await expectText('1.000 ha');
  });

  it.each([
    ['used', ['Use this boundary']],
    ['discarded', ['Back', 'Discard']],
  ])('deletes the draft when the boundary is %s', async (_outcome, buttonNames) => {
    const { hasDraft } = await renderEditor({ initialPoints: [A, B, C] });
    await plainMapDriver.tap(D);
    expect(await hasDraft()).toBe(true);
    for (const name of buttonNames) await pressControl(name);
    expect(await hasDraft()).toBe(false);
  });
});

describe('walking', () => {
  const lapFixes = createWalk(SQUARE_LAP, { stepM: 10 });

  async function startWalk() {
    const editor = await renderEditor();
    await pressControl(/Walk with GPS/, 'radio');
    await pressControl('Start walking');
    return editor;
  }

  it('returns a square walked with jitter, a pause and an overshoot within 5% of 1 ha', async () => {
    const fixes = createWalk([...SQUARE_LAP, [0, -5]], { stepM: 4, jitterM: 2 });
    const { sendFixes, onDone } = await startWalk();
    await sendFixes(fixes.slice(0, 40));
    await pressControl('Pause');
    await sendFixes([
      ...createWalk(
        [
          [100, 60],
          [160, 60],
        ],
        { stepM: 10 },
      ),
      fixes[39],
    ]);
    await pressControl('Resume');
    await sendFixes(fixes.slice(40));
    await pressControl('Finish');
    await pressControl('Use this boundary');
    expect(Math.abs(validateBoundary(onDone.mock.calls[0][0]).areaHa - 1)).toBeLessThan(0.05);
  });

  it('restores the track, paused, after a restart', async () => {
    const { sendFixes, restart } = await startWalk();
    await sendFixes(lapFixes.slice(0, 25));
    await restart();
    await pressControl('Resume');
    await sendFixes(lapFixes.slice(25));
    await pressControl('Finish');
    await expectText('1.000 ha');
  });

  it('shows the accuracy, and that a weak signal is not recorded', async () => {
    const { sendFixes } = await startWalk();
    await sendFixes([{ ...A, accuracyM: 40 }]);
    await expectText('±40 m');
    await expectText('GPS is too weak to record. Wait under the open sky.');
  });

  it('keeps the screen awake until the walk is paused', async () => {
    const { device } = await startWalk();
    expect(device.isScreenAwake).toBe(true);
    await pressControl('Pause');
    expect(device.isScreenAwake).toBe(false);
  });

  it('pauses when the app goes to the background', async () => {
    await startWalk();
    const [, onAppStateChange] = AppState.addEventListener.mock.lastCall;
    await act(async () => onAppStateChange('background'));
    expect(getButton('Resume')).toBeOnTheScreen();
  });

  it('moves the map to keep the walker in view', async () => {
    const { sendFixes } = await startWalk();
    await sendFixes([
      { ...A, accuracyM: 4 },
      { ...createPoint(900, 0), accuracyM: 4 },
    ]);
    const viewport = getPlainMapProps();
    expect(isInViewport(createProjector(viewport)(createPoint(900, 0)), viewport, 0)).toBe(true);
  });

  it('discards a walk after a confirmation', async () => {
    const { sendFixes, hasDraft } = await startWalk();
    await sendFixes(lapFixes.slice(0, 3));
    await pressControl('Discard walk');
    await pressControl('Discard');
    expect(await hasDraft()).toBe(false);
  });

  it('is disabled, with the reason, when location is denied', async () => {
    await renderEditor({ permission: 'blocked' });
    await pressControl(/Walk with GPS/, 'radio');
    await expectText('Walking needs location access.');
    expect(getButton('Start walking')).toBeDisabled();
  });
});
