import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { EntryDetails } from '../../database/repositories/paymentQueries';
import { formatDateTime, joinDetails } from '../../i18n/format';
import { Text } from '../common/Text';
import { EntryRow } from '../payments/EntryRow';

export function FlaggedEntry({ details }: { details: EntryDetails }): ReactNode {
  useTranslation();
  const { entry, farmer, reversal, authorName } = details;
  return (
    <>
      <EntryRow entry={entry} farmerName={farmer?.name ?? null} isReversed={reversal !== undefined} />
      <Text variant="secondary">{joinDetails(authorName, formatDateTime(entry.created_at))}</Text>
    </>
  );
}
