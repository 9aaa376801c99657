import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Provider as StoreProvider } from 'react-redux';

import '../../src/i18n/i18n';
import { AdaptersContext } from '../../src/components/common/hooks/useAdapters';
import { MemberSessionContext } from '../../src/components/common/hooks/useSession';
import { PlainMap } from '../../src/components/maps/plainMap/PlainMap';
import { createProjector } from '../../src/components/maps/projection';
import { convertToLatLng } from '../../src/device/native/mapCoordinates';
import { createStore } from '../../src/store/store';
import { syncStatusChanged } from '../../src/store/syncSlice';
import { createOfflineSession } from './createOfflineSession';

/** Mounts a map component with a database, a fake GPS and the given tile map. `restart` mounts it again. */
export async function renderWithMaps(element, { TileMap = null, permission = 'granted' } = {}) {
  const { session, read } = await createOfflineSession();
  const store = createStore();
  const device = { isScreenAwake: false, onFix: undefined };
  const adapters = {
    TileMap,
    openSystemSettings: jest.fn(),
    keepScreenAwake() {
      device.isScreenAwake = true;
      return () => (device.isScreenAwake = false);
    },
    location: {
      getPermission: async () => permission,
      watchPosition(onFix) {
        device.onFix = onFix;
        return () => (device.onFix = undefined);
      },
    },
  };

  async function mount() {
    render(
      <StoreProvider store={store}>
        <AdaptersContext value={adapters}>
          <MemberSessionContext value={session}>
            <QueryClientProvider client={new QueryClient({ defaultOptions: { queries: { gcTime: 0 } } })}>
              {element}
            </QueryClientProvider>
          </MemberSessionContext>
        </AdaptersContext>
      </StoreProvider>,
    );
    await act(async () => undefined);
  }
  await mount();

  return {
    adapters,
    device,
    read,
    setOnline: (isOnline) => act(async () => void store.dispatch(syncStatusChanged({ isOnline }))),
    async sendFixes(fixes) {
      for (const fix of fixes) await act(async () => device.onFix(fix));
    },
    async restart() {
      screen.unmount();
      await mount();
    },
  };
}

export const getPlainMapProps = () => screen.UNSAFE_getByType(PlainMap).props;
const projectOnPlainMap = (position) => createProjector(getPlainMapProps())(position);

export function fireMapGesture(testId, events) {
  return act(async () => fireGestureHandler(getByGestureTestId(testId), events));
}

/** Performs a user's gestures on the plain map. */
export const plainMapDriver = {
  waitUntilLoaded: () => screen.findByLabelText('Map'),
  tap: (position) => fireMapGesture('map-tap', [projectOnPlainMap(position)]),
  drag: (_markerId, from, to) =>
    fireMapGesture('map-pan', [
      { state: State.BEGAN, ...projectOnPlainMap(from) },
      { state: State.ACTIVE, ...projectOnPlainMap(from) },
      { state: State.ACTIVE, ...projectOnPlainMap(to) },
      { state: State.END, ...projectOnPlainMap(to) },
    ]),
};

export function fireGoogleEvent(testId, eventName, position) {
  const nativeEvent = position && { coordinate: convertToLatLng(position) };
  return act(async () => fireEvent(screen.getByTestId(testId), eventName, { nativeEvent }));
}

/** Sends the events of a user's gestures from the mocked Google map. */
export const googleMapDriver = {
  async waitUntilLoaded() {
    await screen.findByTestId('google-map');
    await fireGoogleEvent('google-map', 'mapLoaded');
  },
  tap: (position) => fireGoogleEvent('google-map', 'press', position),
  async drag(markerId, _from, to) {
    await fireGoogleEvent(`google-marker-${markerId}`, 'drag', to);
    await fireGoogleEvent(`google-marker-${markerId}`, 'dragEnd', to);
  },
};
