import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import NetInfo from '@react-native-community/netinfo';
import { render, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import * as Location from 'expo-location';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { documentOutput } from './documentOutput';
import { locationProvider } from './locationProvider';
import { NativeDatePicker } from './NativeDatePicker';
import { networkMonitor } from './networkMonitor';
import { openDatabase } from './openDatabase';

jest.mock('@react-native-community/datetimepicker', () => ({ DateTimePickerAndroid: { open: jest.fn() } }));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn(),
  Directory: jest.fn(() => ({ exists: false, create: jest.fn() })),
  Paths: {},
}));
jest.mock('expo-location');
jest.mock('expo-print');
jest.mock('expo-sharing');
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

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

  it('reports that location is switched off during a watch', async () => {
    Location.watchPositionAsync.mockResolvedValue({ remove: jest.fn() });
    const onUnavailable = jest.fn();
    locationProvider.watchPosition(jest.fn(), onUnavailable);
    Location.hasServicesEnabledAsync.mockResolvedValue(false);
    await jest.advanceTimersByTimeAsync(3000);
    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });

  it('reports nothing after the watch is stopped', async () => {
    Location.watchPositionAsync.mockResolvedValue({ remove: jest.fn() });
    const onUnavailable = jest.fn();
    locationProvider.watchPosition(jest.fn(), onUnavailable)();
    Location.hasServicesEnabledAsync.mockResolvedValue(false);
    await jest.advanceTimersByTimeAsync(3000);
    expect(onUnavailable).not.toHaveBeenCalled();
  });

  it.each([
    ['reports a current fix', 'ios', 1000, 6, 1],
    ['ignores a cached fix', 'ios', 600_000, 6, 0],
    ['ignores an invalid fix', 'ios', 0, -1, 0],
    ['reports a fix although the device clock is ahead', 'android', 600_000, 6, 1],
  ])('%s on %s', async (_name, platformName, ageMs, accuracy, expectedFixCount) => {
    const platform = jest.replaceProperty(Platform, 'OS', platformName);
    Location.watchPositionAsync.mockImplementation(async (_options, onPosition) =>
      onPosition({ coords: { latitude: 18.5, longitude: 73.8, accuracy }, timestamp: Date.now() - ageMs }),
    );
    const onFix = jest.fn();
    locationProvider.watchPosition(onFix, jest.fn());
    await jest.advanceTimersByTimeAsync(0);
    platform.restore();
    expect(onFix).toHaveBeenCalledTimes(expectedFixCount);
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

  describe('a shared PDF', () => {
    const deleteFile = jest.fn();
    beforeEach(() => {
      deleteFile.mockClear();
      Print.printToFileAsync.mockResolvedValue({ uri: 'file:///cache/Print/1f0c.pdf' });
      File.mockImplementation((_parent, name) => ({
        uri: `file:///cache/${name}`,
        bytes: async () => new Uint8Array(1),
        write: jest.fn(),
        delete: deleteFile,
      }));
    });

    it('is named after its title', async () => {
      await documentOutput.shareHtmlAsPdf('<p></p>', 'Statement');
      expect(Sharing.shareAsync).toHaveBeenLastCalledWith(
        'file:///cache/Statement.pdf',
        expect.objectContaining({ mimeType: 'application/pdf' }),
      );
    });

    it('has A4 pages', async () => {
      await documentOutput.shareHtmlAsPdf('<p></p>', 'Statement');
      expect(Print.printToFileAsync.mock.lastCall[0]).toMatchObject({ width: 595, height: 842 });
    });

    it('leaves no second copy in the cache', async () => {
      await documentOutput.shareHtmlAsPdf('<p></p>', 'Statement');
      expect(deleteFile).toHaveBeenCalledTimes(1);
    });

    it('fails when rendering never finishes', async () => {
      Print.printToFileAsync.mockReturnValue(new Promise(() => undefined));
      const outcome = documentOutput.shareHtmlAsPdf('<p></p>', 'Statement').catch((error) => error.message);
      await jest.advanceTimersByTimeAsync(120_000);
      expect(await outcome).toBe('printToFileAsync timed out after 120000 ms');
    });
  });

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
