import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type FarmerTotals, getBalanceStatus } from '../../../domain/ledger/balance';
import { getCollectionTotals } from '../../database/repositories/collectionQueries';
import { getFarmerTotals } from '../../database/repositories/farmerBalances';
import { deleteFarmer } from '../../database/repositories/farmerRepository';
import { findRow } from '../../database/rows';
import { type Farmer, farmers } from '../../database/tables/farmers';
import { formatQuintals } from '../../i18n/format';
import { formatPhoneNumber, formatRupees } from '../../i18n/numberFormat';
import { type ScreenProps, useMainNavigation } from '../../navigation/routeTypes';
import { CollectionList, useCollectionListQuery } from '../collections/CollectionList';
import { ActionTile } from '../common/ActionTile';
import { Banner } from '../common/Banner';
import { Card } from '../common/Card';
import { DeleteButton } from '../common/DeleteButton';
import { DetailRow } from '../common/DetailRow';
import { Figure } from '../common/Figure';
import { useLocalQuery } from '../common/hooks/useLocalQuery';
import { usePermission } from '../common/hooks/useSession';
import { IncompleteDataBanner } from '../common/IncompleteDataBanner';
import { ListScreen } from '../common/ListScreen';
import { QueryScreen } from '../common/QueryScreen';
import { SectionHeader } from '../common/SectionHeader';
import { SyncBadge } from '../common/SyncBadge';
import { Text } from '../common/Text';
import { FarmerFarms } from '../farms/FarmerFarms';
import { FarmerBalanceSection } from '../payments/FarmerBalanceSection';
import { formatBalance } from '../payments/paymentFormat';
import { FarmerCard } from './FarmerCard';

interface FarmerDetails {
  farmer: Farmer;
  /** Present for the admin alone. */
  ledgerTotals?: FarmerTotals;
}

function SupplyTotalsCard({ farmer: { id: farmerId }, ledgerTotals }: FarmerDetails): ReactNode {
  const { t } = useTranslation();
  const { data: totals } = useLocalQuery(['farmerTotals', farmerId], (db) =>
    getCollectionTotals(db, { farmerId }),
  );
  if (!totals) return null;
  if (ledgerTotals)
    return <FarmerBalanceSection farmerId={farmerId} totals={ledgerTotals} netKg={totals.netKg} />;
  if (totals.receiptCount === 0) return null;
  return (
    <Card className="flex-row flex-wrap gap-x-4">
      <Figure label={t('farmers.supplied')} value={formatQuintals(totals.netKg)} />
      <Figure
        label={t('farmers.suppliedValue')}
        value={formatRupees(totals.amount)}
        color="accent"
        align="end"
      />
    </Card>
  );
}

function FarmerActions({ farmer, ledgerTotals }: FarmerDetails): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const canReadHistory = usePermission('reviewRecords');
  const balance = ledgerTotals?.balance ?? '0';
  const deleteMessage =
    getBalanceStatus(balance) === 'settled'
      ? t('farmers.deleteMessage')
      : `${t('farmers.deleteMessage')} ${t('payments.warnings.deletedBalance', { balance: formatBalance(balance) })}`;
  return (
    <View className="flex-row gap-2">
      <ActionTile
        icon="qrcode"
        label={t('farmers.card')}
        onPress={() => navigation.navigate('FarmerCards', { farmerId: farmer.id })}
      />
      {canReadHistory && (
        <ActionTile
          icon="history"
          label={t('audit.history')}
          onPress={() => navigation.push('RecordHistory', { rowId: farmer.id })}
        />
      )}
      <DeleteButton
        isTile
        label={t('farmers.delete')}
        question={t('farmers.deleteTitle', { name: farmer.name })}
        consequence={deleteMessage}
        deleteRow={(context) => deleteFarmer(context, farmer.id)}
        onDeleted={navigation.goBack}
      />
    </View>
  );
}

function FarmerDetail({ farmer, ledgerTotals }: FarmerDetails): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const canCollect = usePermission('recordCollections');
  const farmerId = farmer.id;
  const collectionQuery = useCollectionListQuery({ farmerId });
  const collectAction = {
    label: t('collections.new'),
    onPress: () => navigation.push('CollectionForm', { farmerId }),
  };

  return (
    <ListScreen
      title={t('fields.farmer_id')}
      action={
        farmer.deleted
          ? undefined
          : {
              icon: 'pencil-outline',
              label: t('farmers.edit'),
              onPress: () => navigation.navigate('FarmerForm', { farmerId }),
            }
      }
      floatingAction={canCollect && !farmer.deleted ? collectAction : undefined}
    >
      <CollectionList
        query={collectionQuery}
        filter={{ farmerId }}
        header={
          <>
            {farmer.deleted && <Banner tone="neutral" message={t('farmers.deleted')} />}
            <FarmerCard farmer={farmer} badge={<SyncBadge state={farmer.sync_state} />}>
              <View className="border-t border-border pt-2">
                <DetailRow
                  label={t('fields.phone')}
                  value={farmer.phone ? formatPhoneNumber(farmer.phone) : t('common.notGiven')}
                />
                <DetailRow
                  label={t('farmers.bankAccount')}
                  value={farmer.bank_last4 ? `•••• ${farmer.bank_last4}` : t('common.notGiven')}
                />
              </View>
            </FarmerCard>
            {!farmer.deleted && <FarmerActions farmer={farmer} ledgerTotals={ledgerTotals} />}
            <IncompleteDataBanner />
            <SupplyTotalsCard farmer={farmer} ledgerTotals={ledgerTotals} />
            <FarmerFarms farmer={farmer} />
            <SectionHeader title={t('collections.title')} />
          </>
        }
        emptyState={<Text color="text-muted">{t('farmers.noCollections')}</Text>}
      />
    </ListScreen>
  );
}

export function FarmerDetailScreen({ route }: ScreenProps<'FarmerDetail'>): ReactNode {
  const { t } = useTranslation();
  const { farmerId } = route.params;
  const canManagePayments = usePermission('managePayments');
  const query = useLocalQuery(['farmerDetails', farmerId, canManagePayments], async (db) => {
    const farmer = await findRow(db, farmers, farmerId);
    const ledgerTotals = canManagePayments ? await getFarmerTotals(db, farmerId) : undefined;
    return farmer && { farmer, ledgerTotals };
  });
  return (
    <QueryScreen title={t('fields.farmer_id')} skeleton="detail" query={query}>
      {(details) => <FarmerDetail {...details} />}
    </QueryScreen>
  );
}
