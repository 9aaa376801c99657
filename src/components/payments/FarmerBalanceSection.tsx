import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useMainNavigation } from '../../navigation/routeTypes';
import { Button } from '../common/Button';
import { BalanceCard } from './BalanceCard';
import { useFarmerAccount } from './farmerAccount';

/** The part of the farmer's detail screen that only the admin sees. */
export function FarmerBalanceSection({ farmerId }: { farmerId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const { data: account } = useFarmerAccount(farmerId);
  if (!account) return null;
  return (
    <BalanceCard totals={account.totals}>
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
