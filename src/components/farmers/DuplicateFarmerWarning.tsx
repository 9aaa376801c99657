import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { findLikelyDuplicate, type TypedFarmer } from '../../database/repositories/farmerRepository';
import { joinDetails } from '../../i18n/format';
import { Banner } from '../common/Banner';
import { useLocalQuery } from '../common/hooks/useLocalQuery';

/** Warns without blocking, because relatives share a phone and neighbours share a name. */
export function DuplicateFarmerWarning({ typedFarmer }: { typedFarmer: TypedFarmer }): ReactNode {
  const { t } = useTranslation();
  const { data: duplicate } = useLocalQuery(
    ['likelyDuplicate', typedFarmer],
    (db) => findLikelyDuplicate(db, typedFarmer),
    { keepsPreviousData: true },
  );
  if (!duplicate) return null;
  const { farmer, reason } = duplicate;
  return (
    <Banner
      tone="warning"
      message={t(`farmers.duplicate.${reason}`, {
        farmer: joinDetails(farmer.name, farmer.village, farmer.member_code),
      })}
    />
  );
}
