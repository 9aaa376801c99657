import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getBusinessDate } from '../../../domain/date';
import type { Db } from '../../database/LocalDatabase';
import { findReceipt, type Receipt } from '../../database/repositories/collectionQueries';
import { findRate } from '../../database/repositories/gradeRateRepository';
import { type EntryDetails, findEntryDetails } from '../../database/repositories/paymentQueries';
import { listOpenFlags, markReviewed } from '../../database/repositories/reviewRepository';
import type { Page } from '../../database/sqlHelpers';
import type { ReviewFlag } from '../../database/tables/reviewTables';
import { formatDateTime, formatRatePerKg, joinDetails } from '../../i18n/format';
import { CollectionRow } from '../collections/CollectionRow';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { useAction } from '../common/hooks/useAction';
import { usePagedQuery } from '../common/hooks/usePagedQuery';
import { useSaveFeedback } from '../common/hooks/useSaveFeedback';
import { useMemberSession } from '../common/hooks/useSession';
import { PagedList } from '../common/PagedList';
import { Text } from '../common/Text';
import { FlaggedEntry } from './FlaggedEntry';

interface FlaggedRecord {
  flag: ReviewFlag;
  receipt?: Receipt;
  entryDetails?: EntryDetails;
  /** The rate that now applies to the receipt's day, when the flag is about it. */
  newerRatePerKg?: string;
}

async function listFlaggedRecords(db: Db, page: Page): Promise<FlaggedRecord[]> {
  const items: FlaggedRecord[] = [];
  for (const flag of await listOpenFlags(db, page)) {
    if (flag.table_name === 'ledger_entries') {
      items.push({ flag, entryDetails: await findEntryDetails(db, flag.row_id) });
      continue;
    }
    const receipt = await findReceipt(db, flag.row_id);
    const collection = flag.reason === 'rate_superseded' ? receipt?.collection : undefined;
    const rate =
      collection &&
      (await findRate(
        db,
        collection.commodity_id,
        collection.grade,
        getBusinessDate(new Date(collection.collected_at)),
      ));
    items.push({ flag, receipt, newerRatePerKg: rate?.rate_per_kg });
  }
  return items;
}

function FlagCard({ flag, receipt, entryDetails, newerRatePerKg }: FlaggedRecord): ReactNode {
  const { t } = useTranslation();
  const session = useMemberSession();
  const showSaveFeedback = useSaveFeedback();
  const review = useAction(async () => {
    await session.write((context) => markReviewed(context, flag.id));
    showSaveFeedback();
  });
  return (
    <Card className="mb-3 gap-2">
      <Banner tone="warning" icon="flag-outline" message={t(`reviewReasons.${flag.reason}`)} />
      {entryDetails && <FlaggedEntry details={entryDetails} />}
      {receipt && (
        <>
          <CollectionRow
            collection={receipt.collection}
            farmerName={receipt.farmer?.name ?? null}
            commodityIcon={receipt.commodityIcon ?? null}
          />
          <Text variant="secondary">
            {joinDetails(
              formatRatePerKg(receipt.collection.rate_per_kg),
              receipt.agentName,
              formatDateTime(receipt.collection.collected_at),
            )}
          </Text>
          {newerRatePerKg && (
            <Text variant="label">{t('review.newerRate', { rate: formatRatePerKg(newerRatePerKg) })}</Text>
          )}
        </>
      )}
      <Button
        variant="outline"
        className="mt-1"
        icon="check"
        label={t('review.markReviewed')}
        onPress={review.run}
      />
    </Card>
  );
}

/** Receipts and payments that the server accepted and flagged. */
export function FlaggedList({ emptyState }: { emptyState: ReactNode }): ReactNode {
  const query = usePagedQuery(['flaggedRecords'], listFlaggedRecords);
  return (
    <PagedList
      query={query}
      getKey={({ flag }) => flag.id}
      renderRow={(item) => <FlagCard {...item} />}
      emptyState={emptyState}
    />
  );
}
