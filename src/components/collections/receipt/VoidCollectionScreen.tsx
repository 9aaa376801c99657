import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { voidFieldsSchema } from '../../../../domain/collection';
import { hasDeductionTerms } from '../../../../domain/deductions';
import { findReceipt, type Receipt } from '../../../database/repositories/collectionQueries';
import { voidCollection } from '../../../database/repositories/collectionRepository';
import { formatRupees } from '../../../i18n/numberFormat';
import { type ScreenProps, useMainNavigation } from '../../../navigation/routeTypes';
import { Banner } from '../../common/Banner';
import { Card } from '../../common/Card';
import { Chip } from '../../common/Chips';
import { DetailRow } from '../../common/DetailRow';
import { SaveFooter } from '../../common/form/SaveFooter';
import { TextField } from '../../common/form/TextField';
import { useSaveForm } from '../../common/form/useSaveForm';
import { useLocalQuery } from '../../common/hooks/useLocalQuery';
import { QueryScreen } from '../../common/QueryScreen';
import { Screen } from '../../common/Screen';
import { showToast } from '../../common/ToastHost';

const commonReasons = ['wrongWeight', 'wrongFarmer', 'wrongGrade', 'duplicate'] as const;

function VoidForm({ receipt: { collection, farmer } }: { receipt: Receipt }): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const saveForm = useSaveForm({
    schema: voidFieldsSchema,
    defaultValues: { void_reason: '' },
    save: (context, fields) => voidCollection(context, collection.id, fields.void_reason),
    onSaved() {
      showToast('success', t('collections.void.done'));
      navigation.goBack();
    },
  });
  const { control, setValue } = saveForm.form;

  return (
    <Screen
      title={t('collections.void.title')}
      footer={<SaveFooter saveForm={saveForm} variant="danger" label={t('collections.void.confirm')} />}
    >
      <Card>
        <DetailRow label={t('collections.receipt.title')} value={collection.receipt_no} />
        <DetailRow label={t('fields.farmer_id')} value={farmer?.name ?? t('collections.unknownFarmer')} />
        <DetailRow label={t('fields.amount')} value={formatRupees(collection.amount)} />
        {hasDeductionTerms(collection) && (
          <DetailRow label={t('fields.net_payable')} value={formatRupees(collection.net_payable)} />
        )}
      </Card>
      <Banner tone="warning" message={t('collections.void.warning')} />
      <TextField control={control} name="void_reason" kind="sentence" label={t('fields.void_reason')} />
      <View className="flex-row flex-wrap gap-x-2">
        {commonReasons.map((key) => {
          const reason = t(`collections.void.reasons.${key}`);
          return (
            <Chip
              key={key}
              label={reason}
              onPress={() => setValue('void_reason', reason, { shouldDirty: true, shouldValidate: true })}
            />
          );
        })}
      </View>
    </Screen>
  );
}

export function VoidCollectionScreen({ route }: ScreenProps<'VoidCollection'>): ReactNode {
  const { t } = useTranslation();
  const { collectionId } = route.params;
  const query = useLocalQuery(['receipt', collectionId], (db) => findReceipt(db, collectionId));
  return (
    <QueryScreen title={t('collections.void.title')} skeleton="form" query={query}>
      {(receipt) => <VoidForm receipt={receipt} />}
    </QueryScreen>
  );
}
