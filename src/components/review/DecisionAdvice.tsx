import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../i18n/format';
import { Banner } from '../common/Banner';
import { FailureBanner } from '../common/FailureBanner';
import type { DescribedRecord } from './listDescribedRecords';

/** Says why a record cannot be accepted yet, and what the admin can do about it. */
export function DecisionAdvice({
  authorName,
  decisionFailure,
  undecidedFarmerName,
  isFarmerMissing,
  memberCodeHolder: holder,
}: DescribedRecord): ReactNode {
  const { t } = useTranslation();
  if (undecidedFarmerName !== undefined)
    return <Banner tone="warning" message={t('review.acceptFarmerFirst', { name: undecidedFarmerName })} />;
  if (!decisionFailure) return null;

  const title = t('review.acceptFailed');
  if (isFarmerMissing)
    return <Banner tone="danger" title={title} message={t('review.farmerMissing', { name: authorName })} />;
  if (decisionFailure.code === 'duplicate_member_code' && holder) {
    const farmer = joinDetails(holder.name, holder.village);
    return (
      <>
        <Banner tone="danger" title={title} message={t('review.memberCodeTaken', { farmer })} />
        <Banner tone="info" message={t('review.duplicateFarmer')} />
      </>
    );
  }
  return <FailureBanner title={title} failure={decisionFailure} />;
}
