import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getBalanceStatus } from '../../../domain/ledger/balance';
import { getStatement } from '../../database/repositories/statementQueries';
import { type ScreenProps, useMainNavigation } from '../../navigation/routeTypes';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { useLocalQuery } from '../common/hooks/useLocalQuery';
import { ListScreen } from '../common/ListScreen';
import { QueryScreen } from '../common/QueryScreen';
import { SectionHeader } from '../common/SectionHeader';
import { FarmerCard } from '../farmers/FarmerCard';
import { BalanceCard } from './BalanceCard';
import { type FarmerAccount, useFarmerAccount } from './farmerAccount';
import { OutdatedDuesBanner } from './OutdatedDuesBanner';
import { StatementLineList } from './StatementLineList';

function AccountPage({ farmer, totals }: FarmerAccount): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const farmerId = farmer.id;
  const query = useLocalQuery(['accountLines', farmerId], async (db) =>
    (await getStatement(db, farmerId)).lines.reverse(),
  );
  const hasDues = getBalanceStatus(totals.balance) === 'due';

  return (
    <ListScreen
      title={t('payments.account.title')}
      action={{
        icon: 'account-outline',
        label: t('payments.account.openFarmer'),
        onPress: () => navigation.push('FarmerDetail', { farmerId }),
      }}
      footer={
        <View className="flex-row gap-3">
          <Button
            variant={hasDues ? 'outline' : 'primary'}
            className="flex-1"
            label={t('payments.giveAdvance')}
            onPress={() => navigation.navigate('PaymentForm', { kind: 'advance', farmerId })}
          />
          <Button
            variant={hasDues ? 'primary' : 'outline'}
            className="flex-1"
            label={t('payments.pay')}
            onPress={() => navigation.navigate('PaymentForm', { kind: 'payment', farmerId })}
          />
        </View>
      }
    >
      <StatementLineList
        query={query}
        lines={query.data ?? []}
        emptyMessage={t('payments.account.empty')}
        header={
          <>
            <OutdatedDuesBanner />
            <FarmerCard
              farmer={farmer}
              trailing={farmer.deleted && <Badge tone="neutral" label={t('fields.deleted')} />}
            />
            <BalanceCard totals={totals}>
              <Button
                variant="link"
                icon="file-document-outline"
                label={t('payments.statement.title')}
                onPress={() => navigation.push('Statement', { farmerId })}
              />
              <Button
                variant="link"
                icon="tune-variant"
                label={t('payments.correction.add')}
                onPress={() => navigation.navigate('CorrectionForm', { farmerId })}
              />
            </BalanceCard>
            <SectionHeader title={t('payments.account.lines')} />
          </>
        }
      />
    </ListScreen>
  );
}

export function FarmerAccountScreen({ route }: ScreenProps<'FarmerAccount'>): ReactNode {
  const { t } = useTranslation();
  const query = useFarmerAccount(route.params.farmerId);
  return (
    <QueryScreen title={t('payments.account.title')} skeleton="detail" query={query}>
      {(account) => <AccountPage {...account} />}
    </QueryScreen>
  );
}
