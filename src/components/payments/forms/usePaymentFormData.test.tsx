import '../../../i18n/i18n';

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { createOfflineSession } from '../../../../test/support/createOfflineSession';
import { addAdvance } from '../../../../test/support/ledgerRecords';
import { addReferenceData } from '../../../../test/support/records';
import { MemberSessionContext } from '../../common/hooks/useSession';
import { usePaymentFormData } from './usePaymentFormData';

it('starts with the current balance while an earlier form is still mounted', async () => {
  const { session, write, addSyncedRows } = await createOfflineSession();
  const { farmer_id: farmerId } = await addSyncedRows(addReferenceData);
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: 0 } } });
  const wrapper = ({ children }) => (
    <MemberSessionContext value={session}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </MemberSessionContext>
  );
  async function loadInitialBalance(): Promise<string> {
    let initialData;
    renderHook(
      () => {
        const { data } = usePaymentFormData([farmerId]);
        initialData ??= data;
      },
      { wrapper },
    );
    await waitFor(() => expect(initialData).toBeDefined());
    return initialData.accounts[0].totals.balance;
  }

  await loadInitialBalance();
  await act(() => write((context) => addAdvance(context, farmerId, '2000')));

  expect(await loadInitialBalance()).toBe('-2000.00');
});
