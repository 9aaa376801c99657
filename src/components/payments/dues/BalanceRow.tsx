import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { countDaysBetween } from '../../../../domain/date';
import type { FarmerBalance } from '../../../database/repositories/duesQueries';
import { joinDetails } from '../../../i18n/format';
import { Avatar } from '../../common/Avatar';
import { Badge } from '../../common/Badge';
import { ListRow } from '../../common/ListRow';
import { Text } from '../../common/Text';
import { formatAbsoluteRupees } from '../paymentFormat';

const LONG_UNPAID_DAY_COUNT = 14;

function AgeBadge({ dayCount }: { dayCount: number }): ReactNode {
  const { t } = useTranslation();
  const isLongUnpaid = dayCount >= LONG_UNPAID_DAY_COUNT;
  return (
    <Badge
      tone={isLongUnpaid ? 'warning' : 'neutral'}
      icon={isLongUnpaid ? 'alert-outline' : undefined}
      label={dayCount > 0 ? t('payments.dues.dayCount', { count: dayCount }) : t('dates.today')}
    />
  );
}

interface BalanceRowProps {
  item: FarmerBalance;
  today: string;
  /** Present in selection mode. */
  isChecked?: boolean;
  onPress: () => void;
}

export function BalanceRow({ item, today, isChecked, onPress }: BalanceRowProps): ReactNode {
  const { t } = useTranslation();
  const { farmer, balance, unpaidSince } = item;
  return (
    <ListRow
      leading={isChecked === undefined && <Avatar name={farmer.name} />}
      title={farmer.name}
      subtitle={joinDetails(farmer.village, farmer.member_code, farmer.deleted && t('fields.deleted'))}
      trailing={
        <>
          <Text variant="strong">{formatAbsoluteRupees(balance)}</Text>
          {unpaidSince && <AgeBadge dayCount={countDaysBetween(unpaidSince, today)} />}
        </>
      }
      isChecked={isChecked}
      onPress={onPress}
    />
  );
}
