import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FarmerTotals } from '../../../domain/ledger/balance';
import { useMainNavigation } from '../../navigation/routeTypes';
import { Button } from '../common/Button';
import { BalanceCard } from './BalanceCard';

interface FarmerBalanceSectionProps {
  farmerId: string;
  totals: FarmerTotals;
  netKg: string;
}

/** The part of the farmer's detail screen that only the admin sees. */
export function FarmerBalanceSection({ farmerId, totals, netKg }: FarmerBalanceSectionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  return (
    <BalanceCard totals={totals} netKg={netKg}>
      <Button
        variant="link"
        icon="currency-inr"
        label={t('payments.title')}
        onPress={() => navigation.push('FarmerAccount', { farmerId })}
      />
      <Button
        variant="link"
        icon="file-document-outline"
        label={t('payments.statement.title')}
        onPress={() => navigation.push('Statement', { farmerId })}
      />
    </BalanceCard>
  );
}
