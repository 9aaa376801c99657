import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { reversalFieldsSchema } from '../../../../domain/ledger/ledgerEntry';
import { type EntryDetails, findEntryDetails } from '../../../database/repositories/paymentQueries';
import { reverseEntry } from '../../../database/repositories/paymentRepository';
import { formatRupees } from '../../../i18n/numberFormat';
import type { ScreenProps } from '../../../navigation/routeTypes';
import { Banner } from '../../common/Banner';
import { Card } from '../../common/Card';
import { DetailRow } from '../../common/DetailRow';
import { SaveFooter } from '../../common/form/SaveFooter';
import { useCloseAfterSave } from '../../common/form/useCloseAfterSave';
import { useSaveForm } from '../../common/form/useSaveForm';
import { useLocalQuery } from '../../common/hooks/useLocalQuery';
import { QueryScreen } from '../../common/QueryScreen';
import { Screen } from '../../common/Screen';
import { formatEntryName } from '../paymentFormat';
import { ReasonField } from './ReasonField';

function ReversalForm({ entry, farmer }: EntryDetails): ReactNode {
  const { t } = useTranslation();
  const saveForm = useSaveForm({
    schema: reversalFieldsSchema,
    defaultValues: { reason: '' },
    save: (context, { reason }) => reverseEntry(context, entry.id, reason),
    onSaved: useCloseAfterSave(),
  });

  return (
    <Screen
      title={t('payments.reversal.title')}
      footer={<SaveFooter saveForm={saveForm} variant="danger" label={t('payments.reversal.confirm')} />}
    >
      <Card>
        <DetailRow label={t('fields.farmer_id')} value={farmer?.name ?? t('collections.unknownFarmer')} />
        <DetailRow label={formatEntryName(entry)} value={formatRupees(entry.amount)} />
      </Card>
      <Banner tone="warning" message={t('payments.reversal.warning')} />
      <ReasonField
        control={saveForm.form.control}
        name="reason"
        label={t('fields.reason')}
        commonReasons={[
          t('collections.void.reasons.duplicate'),
          t('payments.reversal.wrongAmount'),
          t('collections.void.reasons.wrongFarmer'),
          t('payments.reversal.paymentFailed'),
        ]}
      />
    </Screen>
  );
}

export function ReversalFormScreen({ route }: ScreenProps<'ReversalForm'>): ReactNode {
  const { t } = useTranslation();
  const { entryId } = route.params;
  const query = useLocalQuery(['farmerLedgerEntry', entryId], (db) => findEntryDetails(db, entryId));
  return (
    <QueryScreen title={t('payments.reversal.title')} skeleton="form" query={query}>
      {(details) => <ReversalForm {...details} />}
    </QueryScreen>
  );
}
