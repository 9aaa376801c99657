import { screen, waitFor } from '@testing-library/react-native';

import { farmers } from '../../src/database/tables/farmers';
import { buildErrorResponse } from '../support/FakeServer';
import { addFarmer, buildFarmerFields } from '../support/records';
import { expectText, pressControl, renderApp } from '../support/renderApp';

const PARSE_PATH = '/farmers/import/parse';
const sunita = buildFarmerFields({ member_code: 'SFP-7', name: 'Sunita Jadhav', phone: null });

function buildParsedFile(fieldsList, overrides = {}) {
  return {
    sheets: [{ index: 0, name: '' }],
    sheet_index: 0,
    header_row_number: 1,
    columns: ['Code', 'Who', 'Where'].map((header, index) => ({
      index,
      header,
      samples: [],
      holds_account_numbers: false,
    })),
    mapping: { member_code: 0, name: 1, village: 2, phone: null, bank_last4: null },
    ambiguous_fields: [],
    valid_rows: fieldsList.map((fields, index) => ({ row_number: index + 2, fields })),
    invalid_rows: [],
    ...overrides,
  };
}

async function openImportScreen() {
  const app = await renderApp({ path: 'farmers/import' });
  await expectText('Bring in your member register');
  await app.setOnline(true);
  return app;
}

async function chooseFile(response) {
  const app = await openImportScreen();
  app.server.handlers[PARSE_PATH] = () => response;
  app.adapters.files.pickFile.mockResolvedValue({
    status: 'picked',
    file: { name: 'farmers.csv', content: new Uint8Array(1) },
  });
  await pressControl('Choose file');
  return app;
}

describe('import', () => {
  it('is not permitted to a field officer', async () => {
    await renderApp({ roles: ['field'], path: 'farmers/import' });
    await expectText('Not permitted');
  });

  it('says that it needs a connection', async () => {
    await renderApp({ path: 'farmers/import' });
    await expectText(/^You are offline/);
  });

  it('names the size limit for an oversized file', async () => {
    const { adapters } = await openImportScreen();
    adapters.files.pickFile.mockResolvedValue({ status: 'tooLarge' });
    await pressControl('Choose file');
    await expectText(/larger than 10 MB/);
  });

  it('asks for CSV UTF-8 when the server refuses the encoding', async () => {
    await chooseFile(buildErrorResponse(400, 'import_encoding_unsupported'));
    await expectText(/choose “CSV UTF-8” or XLSX/);
  });

  it('shows the old and new value of an update', async () => {
    await chooseFile({ data: buildParsedFile([buildFarmerFields({ village: 'Pabal' })]) });
    await expectText('Village: Shirur → Pabal');
  });

  it('shows the value and cause of an error', async () => {
    const issues = [{ field: 'phone', reason: 'invalid_phone', value: '98220' }];
    await chooseFile({
      data: buildParsedFile([sunita], { invalid_rows: [{ row_number: 9, name: 'Baban Kale', issues }] }),
    });
    await pressControl('Errors: 1', 'tab');
    await expectText('Mobile number “98220”: Enter a 10-digit mobile number');
  });

  it('saves the rows on confirmation', async () => {
    const { listRows } = await chooseFile({ data: buildParsedFile([sunita]) });
    await pressControl('Import 1 farmer');
    await expectText('Import finished');
    expect(await listRows(farmers)).toContainEqual(
      expect.objectContaining({ ...sunita, sync_state: 'pending' }),
    );
  });

  it('plays a haptic when the import finishes', async () => {
    const { adapters } = await chooseFile({ data: buildParsedFile([sunita]) });
    await pressControl('Import 1 farmer');
    await expectText('Import finished');
    expect(adapters.playSuccessHaptic).toHaveBeenCalledTimes(1);
  });

  it('offers a farmer who shares a phone after the admin includes possible duplicates', async () => {
    await chooseFile({ data: buildParsedFile([{ ...sunita, phone: '+919822012345' }]) });
    await expectText('Same mobile number as Ramesh Patil (SFP-0412)');
    await pressControl(/Also add the 1 farmer/, 'checkbox');
    await expectText('Import 1 farmer');
  });

  it('sends the file again with an edited mapping', async () => {
    const mapping = { member_code: 0, name: 1, village: null, phone: null, bank_last4: null };
    const { server } = await chooseFile({ data: buildParsedFile([], { mapping }) });
    await pressControl('Village: Choose');
    await pressControl(/^C · Where/);
    await pressControl('Check the rows');
    await waitFor(() =>
      expect(server.requests.findLast(({ url }) => url === PARSE_PATH).params.village).toBe(2),
    );
  });

  it('refuses one column for two fields', async () => {
    await chooseFile({ data: buildParsedFile([sunita]) });
    await pressControl('Columns');
    await pressControl(/^Village:/);
    await pressControl(/^B · Who/);
    await pressControl('Check the rows');
    await expectText('This column is chosen twice');
  });

  it('returns from the columns to the preview on Back', async () => {
    await chooseFile({ data: buildParsedFile([sunita]) });
    await pressControl('Columns');
    await pressControl('Back');
    await expectText('Import 1 farmer');
  });
});

describe('cards', () => {
  async function printCards({ documents }) {
    await pressControl('Print');
    await waitFor(() => expect(documents.printHtml).toHaveBeenCalled());
    return documents.printHtml.mock.calls[0][0];
  }

  function openSingleCard(overrides) {
    return renderApp({
      roles: ['field'],
      seed: (context) => addFarmer(context, overrides),
      path: (id) => `farmers/cards?farmerId=${id}`,
    });
  }

  it('prints neither the phone number nor the bank digits', async () => {
    const { adapters } = await openSingleCard({ member_code: 'SFP-0412' });
    expect(await printCards(adapters)).not.toMatch(/98220|7391/);
  });

  it('prints markup in a name as text', async () => {
    const { adapters } = await openSingleCard({ name: '<b>Ramesh</b>' });
    expect(await printCards(adapters)).toContain('&lt;b&gt;Ramesh&lt;/b&gt;');
  });

  it('prints the farmers of the chosen village in any letter case', async () => {
    const { adapters } = await renderApp({
      async seed(context) {
        await addFarmer(context, { name: 'Ramesh Patil', village: 'Shirur' });
        await addFarmer(context, { name: 'Baban Kale', village: 'SHIRUR' });
        await addFarmer(context, { name: 'Sunita Jadhav', village: 'Pabal' });
      },
      path: 'farmers/cards',
    });
    await pressControl(/shirur/i);
    expect((await printCards(adapters)).match(/(?<=<h2>)[^<]+/g)).toEqual(['Baban Kale', 'Ramesh Patil']);
  });

  it('offers a large village in batches of 200', async () => {
    await renderApp({
      async seed(context) {
        for (let index = 0; index < 203; index += 1) await addFarmer(context);
      },
      path: 'farmers/cards?village=Shirur',
    });
    await pressControl('201–203', 'radio');
    expect(await screen.findByText('3 cards')).toBeOnTheScreen();
  });
});
