import { screen, waitFor } from '@testing-library/react-native';

import { addCollection, addFarmer, addReferenceData } from '../support/records';
import { expectText, fillFields, pressControl, renderApp } from '../support/renderApp';

function openReceipt(farmerFields = {}) {
  return renderApp({
    roles: ['collector'],
    async seed(context) {
      const ids = await addReferenceData(context);
      return addCollection(context, {
        ...ids,
        farmer_id: await addFarmer(context, { member_code: 'X', ...farmerFields }),
      });
    },
    path: (collectionId) => `collections/${collectionId}`,
  });
}

async function printReceipt({ documents }) {
  await pressControl('Print');
  await waitFor(() => expect(documents.printHtml).toHaveBeenCalled());
  return documents.printHtml.mock.lastCall[0];
}

async function voidReceipt(reason) {
  await pressControl('Void receipt');
  await fillFields({ Reason: reason });
  await pressControl('Void this receipt');
}

it("prints a farmer's name as text", async () => {
  const { adapters } = await openReceipt({ name: '<b>=1+1' });
  expect(await printReceipt(adapters)).toContain('&lt;b&gt;=1+1');
});

it('prints the amount and a QR code', async () => {
  const { adapters } = await openReceipt();
  expect(await printReceipt(adapters)).toMatch(/<svg.*₹13,132\.50/s);
});

it("omits the farmer's phone and bank digits", async () => {
  const { adapters } = await openReceipt({ phone: '+919822012345', bank_last4: '7391' });
  expect(await screen.findByTestId('receipt')).not.toHaveTextContent(/98220|7391/);
  expect(await printReceipt(adapters)).not.toMatch(/98220|7391/);
});

it('requires a reason to void', async () => {
  await openReceipt();
  await voidReceipt(' ');
  await expectText('Required');
});

it('confirms a void with a toast', async () => {
  await openReceipt();
  await voidReceipt('Scale fault');
  await expectText('Receipt voided');
});

it('offers a sync for a receipt that is not on the phone', async () => {
  await renderApp({ path: 'collections/unknown-id' });
  await expectText('Sync now');
});

it('marks a void receipt on screen and in print', async () => {
  const { adapters } = await openReceipt();
  await voidReceipt('Scale fault');
  await expectText('VOID: Scale fault');
  expect(await printReceipt(adapters)).toContain('VOID: Scale fault');
});
