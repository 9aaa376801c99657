import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getReviewCounts } from '../../database/repositories/reviewRepository';
import { useMainNavigation } from '../../navigation/routeTypes';
import { Banner } from '../common/Banner';
import { useLocalQuery } from '../common/hooks/useLocalQuery';

export function ReviewBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const { data: counts } = useLocalQuery(['reviewCounts'], getReviewCounts);
  const count = counts ? counts.flaggedCount + counts.rejectedCount : 0;
  if (count === 0) return null;
  return (
    <Banner
      tone="info"
      icon="flag-outline"
      message={t('review.openCount', { count })}
      onPress={() => navigation.navigate('Review')}
    />
  );
}
