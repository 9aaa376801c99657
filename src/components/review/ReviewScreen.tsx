import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getReviewCounts, type ReviewCounts } from '../../database/repositories/reviewRepository';
import { FilterChips } from '../common/Chips';
import { EmptyState } from '../common/EmptyState';
import { useLocalQuery } from '../common/hooks/useLocalQuery';
import { ListScreen } from '../common/ListScreen';
import { QueryScreen } from '../common/QueryScreen';
import { FlaggedList } from './FlaggedList';
import { RejectedRecordList } from './RejectedRecordList';

function Review({ flaggedCount, rejectedCount }: ReviewCounts): ReactNode {
  const { t } = useTranslation();
  const [section, setSection] = useState<'rejected' | 'flagged'>(rejectedCount > 0 ? 'rejected' : 'flagged');
  const emptyState = (
    <EmptyState art="checkMark" title={t('review.empty.title')} message={t(`review.empty.${section}`)} />
  );
  const options = [
    { value: 'rejected' as const, label: t('review.sections.rejected', { total: rejectedCount }) },
    { value: 'flagged' as const, label: t('review.sections.flagged', { total: flaggedCount }) },
  ];
  return (
    <ListScreen
      title={t('review.title')}
      toolbar={<FilterChips options={options} value={section} onChange={setSection} />}
    >
      {section === 'rejected' ? (
        <RejectedRecordList recordCount={rejectedCount} emptyState={emptyState} />
      ) : (
        <FlaggedList emptyState={emptyState} />
      )}
    </ListScreen>
  );
}

export function ReviewScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useLocalQuery(['reviewCounts'], getReviewCounts);
  return (
    <QueryScreen title={t('review.title')} skeleton="list" query={query}>
      {(counts) => <Review {...counts} />}
    </QueryScreen>
  );
}
