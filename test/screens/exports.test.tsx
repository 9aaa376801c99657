import { act, screen, waitFor } from '@testing-library/react-native';
import { CanceledError } from 'axios';
import { Button } from 'react-native';

import { getBusinessDate } from '../../domain/date';
import { GEOJSON_MEDIA_TYPE } from '../../domain/exports';
import { XLSX_MEDIA_TYPE } from '../../domain/farmerImport/importFile';
import { buildErrorResponse } from '../support/FakeServer';
import { addFarmer } from '../support/records';
import { expectText, pressControl, renderApp } from '../support/renderApp';

const COLLECTIONS_PATH = '/exports/registers/collections';
const NO_ROWS = { farmers: 0, collections: 0, ledger: 0, dues: 0, stock: 0, trips: 0, farms: 0 };
const FILE_CONTENT = new Uint8Array([80, 75, 3, 4]);
const sendFile = () => ({ data: FILE_CONTENT.buffer });

async function openExports(rowCounts = { collections: 1240, farms: 3 }, options = {}) {
  const app = await renderApp({ path: 'exports', ...options });
  await expectText('This needs a network');
  Object.assign(app.server.handlers, {
    '/exports/row-counts': () => ({ data: { ...NO_ROWS, ...rowCounts } }),
    '/exports/farms': sendFile,
    [COLLECTIONS_PATH]: sendFile,
  });
  await app.setOnline(true);
  return { ...app, shareFile: app.adapters.files.shareFile };
}

/** Starts an export whose response waits for `finishDownload`. */
async function startSlowExport(server) {
  let finishDownload;
  server.handlers[COLLECTIONS_PATH] = ({ signal }) =>
    new Promise((resolve, reject) => {
      finishDownload = () => resolve(sendFile());
      signal.addEventListener('abort', () => reject(new CanceledError()));
    });
  await pressControl(/Collections/);
  await expectText('Preparing the file');
  return { finishDownload, request: server.requests.findLast(({ url }) => url === COLLECTIONS_PATH) };
}

it('is not permitted to a collector', async () => {
  await renderApp({ path: 'exports', roles: ['collector'] });
  await expectText('Not permitted');
});

it('shares a register of the chosen period', async () => {
  const today = getBusinessDate(new Date());
  const { server, shareFile } = await openExports();
  await pressControl('Today', 'radio');
  await pressControl(/1,240 rows/);
  await waitFor(() =>
    expect(shareFile).toHaveBeenCalledWith(
      { name: `SFP-collections-${today}-to-${today}.xlsx`, content: FILE_CONTENT },
      XLSX_MEDIA_TYPE,
    ),
  );
  const request = server.requests.find(({ url }) => url === COLLECTIONS_PATH);
  expect(request.params).toEqual({ from: today, to: today, language: 'en' });
});

it('shares the farms as GeoJSON', async () => {
  const { shareFile } = await openExports();
  await pressControl(/Farm boundaries/);
  await waitFor(() => expect(shareFile).toHaveBeenCalledWith(expect.anything(), GEOJSON_MEDIA_TYPE));
});

it('shows the progress of a download', async () => {
  const { request } = await startSlowExport((await openExports()).server);
  await act(async () => request.onDownloadProgress({ progress: 0.4 }));
  await expectText('Downloading, 40%');
});

it('opens no share sheet after the user has left', async () => {
  const { server, shareFile } = await openExports();
  const { finishDownload } = await startSlowExport(server);
  await pressControl('Back');
  await act(async () => finishDownload());
  expect(shareFile).not.toHaveBeenCalled();
});

it('aborts the download when the user cancels', async () => {
  const { request } = await startSlowExport((await openExports()).server);

  await pressControl('Cancel export');

  expect(request.signal.aborted).toBe(true);
});

it('reports no failure for a cancelled export', async () => {
  await startSlowExport((await openExports()).server);

  await pressControl('Cancel export');

  expect(screen.queryByText(/Preparing the file|not exported/)).toBeNull();
});

it('shares another export after a cancelled one', async () => {
  const { server, shareFile } = await openExports();
  await startSlowExport(server);
  await pressControl('Cancel export');

  await pressControl(/Farm boundaries/);

  await waitFor(() => expect(shareFile).toHaveBeenCalledWith(expect.anything(), GEOJSON_MEDIA_TYPE));
});

it('aborts the download when the user leaves', async () => {
  const { request } = await startSlowExport((await openExports()).server);

  await pressControl('Back');

  await waitFor(() => expect(request.signal.aborted).toBe(true));
});

it('offers a retry after a failed download', async () => {
  const { server, shareFile } = await openExports();
  server.handlers[COLLECTIONS_PATH] = () => buildErrorResponse(500, 'internal_error');
  await pressControl(/Collections/);
  await expectText('Collections: not exported');
  server.handlers[COLLECTIONS_PATH] = sendFile;
  await pressControl('Try again');
  await waitFor(() => expect(shareFile).toHaveBeenCalledTimes(1));
});

it('asks for fewer days instead of a retry when the file is too large', async () => {
  const { server } = await openExports();
  server.handlers[COLLECTIONS_PATH] = () => buildErrorResponse(400, 'export_too_large');
  await pressControl(/Collections/);
  await expectText('The file would be too large. Choose fewer days.');
  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
});

it('offers no empty register', async () => {
  await openExports();
  await expectText('Trips');
  expect(screen.queryByRole('button', { name: /Loads and weights/ })).toBeNull();
});

it('states the row limit instead of offering a larger register', async () => {
  await openExports({ collections: 100_001 });
  await expectText(/^A file holds up to 1,00,000 rows/);
  expect(screen.queryByRole('button', { name: /Every receipt/ })).toBeNull();
});

it('explains that a new organisation has nothing to export', async () => {
  await openExports({});
  await expectText('Nothing to export yet');
});

it('warns that an unsynced change is missing from the files', async () => {
  await openExports(undefined, { queue: (context) => addFarmer(context) });
  await expectText(/^1 change on this phone has not synced/);
});

it('counts the rows of the chosen dates', async () => {
  function DatePicker({ onSelect }) {
    return <Button title="Pick 2020" onPress={() => onSelect('2020-01-01')} />;
  }
  const { server } = await openExports(undefined, { adapters: { DatePicker } });
  await pressControl('Dates…', 'radio');
  await pressControl(/^From/);
  await pressControl(/Pick 2020/i);
  await expectText(/^1 Jan 2020 – /);
  expect(server.requests.findLast(({ url }) => url === '/exports/row-counts').params.from).toBe('2020-01-01');
});
