import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import NetInfo from '@react-native-community/netinfo';
import { render, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { openDatabaseAsync } from 'expo-sqlite';
import { captureRef } from 'react-native-view-shot';

import { documentOutput } from './documentOutput';
import { locationProvider } from './locationProvider';
import { NativeDatePicker } from './NativeDatePicker';
import { networkMonitor } from './networkMonitor';
import { openDatabase } from './openDatabase';

jest.mock('@react-native-community/datetimepicker', () => ({ DateTimePickerAndroid: { open: jest.fn() } }));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));
jest.mock('expo-location');
jest.mock('expo-print');
jest.mock('expo-sharing');
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

describe('locationProvider', () => {
  beforeEach(() => Location.hasServicesEnabledAsync.mockResolvedValue(true));

  it.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'requestable'],
    [{ granted: false, canAskAgain: false }, 'blocked'],
    [{ granted: true, canAskAgain: true, android: { accuracy: 'coarse' } }, 'blocked'],
  ])('maps the permission response %j to %s', async (response, expected) => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue(response);
    expect(await locationProvider.requestPermission()).toBe(expected);
  });

  it('reports a fix', async () => {
    Location.watchPositionAsync.mockImplementation(async (_options, onPosition) =>
      onPosition({ coords: { latitude: 18.5, longitude: 73.8, accuracy: 6 } }),
    );
    const onFix = jest.fn();
    locationProvider.watchPosition(onFix, jest.fn());
    await waitFor(() => expect(onFix).toHaveBeenCalledWith({ lat: 18.5, lng: 73.8, accuracyM: 6 }));
  });

  it.each([
    ['location is switched off', () => Location.hasServicesEnabledAsync.mockResolvedValue(false)],
    [
      'the watch is refused',
      () => Location.watchPositionAsync.mockRejectedValue(new Error('Not authorized')),
    ],
  ])('reports unavailability when %s', async (_name, arrange) => {
    arrange();
    const onUnavailable = jest.fn();
    locationProvider.watchPosition(jest.fn(), onUnavailable);
    await waitFor(() => expect(onUnavailable).toHaveBeenCalledTimes(1));
  });

  it('removes a watch that is stopped before it has started', async () => {
    const remove = jest.fn();
    Location.watchPositionAsync.mockResolvedValue({ remove });
    locationProvider.watchPosition(jest.fn(), jest.fn())();
    await waitFor(() => expect(remove).toHaveBeenCalledTimes(1));
  });
});

describe('documentOutput', () => {
  it.each(['file:///cache/receipt.png', '/cache/receipt.png'])(
    'shares the capture %s as a file URI',
    async (location) => {
      captureRef.mockResolvedValue(location);
      await documentOutput.shareViewAsImage({}, 'Receipt');
      expect(Sharing.shareAsync).toHaveBeenLastCalledWith(
        'file:///cache/receipt.png',
        expect.objectContaining({ mimeType: 'image/png' }),
      );
    },
  );

  it('resolves when printing is cancelled', async () => {
    Print.printAsync.mockRejectedValue(
      Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' }),
    );
    await expect(documentOutput.printHtml('<p></p>')).resolves.toBeUndefined();
  });

  it('rejects when printing fails', async () => {
    Print.printAsync.mockRejectedValue(new Error('No print service'));
    await expect(documentOutput.printHtml('<p></p>')).rejects.toThrow('No print service');
  });
});

describe('NativeDatePicker', () => {
  function openPicker() {
    const props = { value: '2026-04-01', onSelect: jest.fn(), onCancel: jest.fn() };
    render(<NativeDatePicker {...props} />);
    return { ...props, dialog: DateTimePickerAndroid.open.mock.lastCall[0] };
  }

  it('returns the date that it opened with, unchanged', () => {
    const { dialog, onSelect } = openPicker();
    dialog.onValueChange({}, dialog.value);
    expect(onSelect).toHaveBeenCalledWith('2026-04-01');
  });

  it('reports a dismissal as a cancellation', () => {
    const { dialog, onCancel } = openPicker();
    dialog.onDismiss();
    expect(onCancel).toHaveBeenCalledTimes(1);
  });
});

it.each([
  [false, false],
  [true, true],
  [null, true],
])('networkMonitor reports isConnected %s as online %s', (isConnected, expected) => {
  const listener = jest.fn();
  networkMonitor.subscribe(listener);
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });
  expect(listener).toHaveBeenCalledWith(expected);
});

it('openDatabase finalises a statement that fails', async () => {
  const statement = {
    executeForRawResultAsync: jest.fn().mockRejectedValue(new Error('disk is full')),
    finalizeAsync: jest.fn(),
  };
  openDatabaseAsync.mockResolvedValue({ prepareAsync: async () => statement });
  await expect((await openDatabase('member.db')).executeStatement('DELETE FROM farmers', [])).rejects.toThrow(
    'disk is full',
  );
  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});
