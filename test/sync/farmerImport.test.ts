import { downloadTemplate } from '../../src/services/farmerImport/importRequests';
import { loadImportPreview } from '../../src/services/farmerImport/loadImportPreview';
import { invalidateTokens } from '../support/devices';
import { addFarmer } from '../support/records';
import { setUpBackend } from '../support/setUpBackend';

const fixture = setUpBackend();
const file = {
  name: 'farmers.csv',
  content: new TextEncoder().encode('Member ID,Name,Village\nM1,Ramesh Patil,Shirur'),
};

it('recognises a farmer that another device registered since the last sync', async () => {
  const device = await fixture.organisation.createDevice();
  const fieldDevice = await fixture.organisation.createDevice(
    await fixture.organisation.addMember(['field']),
  );
  await fieldDevice.write((context) => addFarmer(context, { member_code: 'M1' }));
  await fieldDevice.synchronize();

  expect((await loadImportPreview(device.session, file)).plans).toMatchObject([{ kind: 'unchanged' }]);
});

it('uploads a file after the access token expired', async () => {
  const device = await fixture.organisation.createDevice();
  await invalidateTokens(device, ['accessToken']);

  expect((await loadImportPreview(device.session, file)).plans).toMatchObject([{ kind: 'new' }]);
});

it('downloads the template after the access token expired', async () => {
  const device = await fixture.organisation.createDevice();
  await invalidateTokens(device, ['accessToken']);

  const content = await downloadTemplate(device.session.api, 'hi');

  expect(new TextDecoder().decode(content.subarray(0, 2))).toBe('PK');
});
