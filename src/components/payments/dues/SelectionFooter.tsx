import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getTotalDue } from '../../../database/repositories/duesQueries';
import { formatRupees } from '../../../i18n/numberFormat';
import { Button } from '../../common/Button';
import { Figure } from '../../common/Figure';
import { useLocalQuery } from '../../common/hooks/useLocalQuery';
import { BALANCE_CACHE_KEY } from './useBalanceCache';

export function SelectionFooter({
  farmerIds,
  onContinue,
}: {
  farmerIds: string[];
  onContinue: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { data: total } = useLocalQuery(
    [BALANCE_CACHE_KEY, 'selection', farmerIds],
    (db) => getTotalDue(db, farmerIds),
    {
      keepsPreviousData: true,
    },
  );
  const count = farmerIds.length;
  return (
    <View aria-live="polite" className="flex-row flex-wrap items-center gap-x-3">
      <Figure label={t('payments.farmerCount', { count, total: count })} value={formatRupees(total ?? 0)} />
      <Button label={t('common.continue')} isDisabled={count === 0} onPress={onContinue} />
    </View>
  );
}
