import Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FarmerTotals } from '../../../domain/ledger/balance';
import { formatQuintals } from '../../i18n/format';
import { formatRupees } from '../../i18n/numberFormat';
import { Card } from '../common/Card';
import { DetailRow } from '../common/DetailRow';
import { Text } from '../common/Text';
import { describeBalance, formatBalanceChange } from './paymentFormat';

interface BalanceCardProps {
  totals: FarmerTotals;
  /** The weight behind `totals.supplied`. */
  netKg?: string;
  /** Links under the figures. */
  children?: ReactNode;
}

/** A farmer's supplied, paid and due. */
export function BalanceCard({ totals, netKg, children }: BalanceCardProps): ReactNode {
  const { t } = useTranslation();
  const balance = describeBalance(totals.balance);
  return (
    <Card testID="balance-card" className="gap-2 py-3">
      <View>
        {netKg && <DetailRow label={t('fields.net_kg')} value={formatQuintals(netKg)} />}
        <DetailRow label={t('payments.supplied')} value={formatRupees(totals.supplied)} />
        {!new Big(totals.corrections).eq(0) && (
          <DetailRow label={t('payments.corrections')} value={formatBalanceChange(totals.corrections)} />
        )}
        <DetailRow label={t('payments.paid')} value={formatRupees(totals.paid)} />
      </View>
      <View
        accessible
        className="flex-row flex-wrap items-center justify-between gap-x-3 border-t border-border pt-2"
      >
        <Text variant="title">{balance.label}</Text>
        <Text variant="figure" color={balance.color} className="grow text-right">
          {balance.value}
        </Text>
      </View>
      {children ? (
        <View className="-mb-2 flex-row flex-wrap justify-between gap-x-4 border-t border-border">
          {children}
        </View>
      ) : null}
    </Card>
  );
}
