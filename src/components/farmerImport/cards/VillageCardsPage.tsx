import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { countVillageFarmers, listVillageFarmers } from '../../../database/repositories/farmerCardQueries';
import { formatNumber } from '../../../i18n/numberFormat';
import { FilterChips, type Option } from '../../common/Chips';
import { useLocalQuery } from '../../common/hooks/useLocalQuery';
import { IncompleteDataBanner } from '../../common/IncompleteDataBanner';
import { QueryScreen } from '../../common/QueryScreen';
import { Screen } from '../../common/Screen';
import { SectionHeader } from '../../common/SectionHeader';
import { Text } from '../../common/Text';
import { CardActions } from './CardActions';
import { FarmerQrCard } from './FarmerQrCard';
import { CARDS_PER_PAGE } from './renderFarmerCardsHtml';

/** Bounds the size of the document that the print service has to lay out. */
const BATCH_SIZE = 200;

function listBatchOptions(farmerCount: number): Option<number>[] {
  return Array.from({ length: Math.ceil(farmerCount / BATCH_SIZE) }, (_, index) => {
    const offset = index * BATCH_SIZE;
    const lastNumber = Math.min(offset + BATCH_SIZE, farmerCount);
    return { value: offset, label: `${formatNumber(offset + 1)}–${formatNumber(lastNumber)}` };
  });
}

export function VillageCardsPage({ village }: { village: string }): ReactNode {
  const { t } = useTranslation();
  const [offset, setOffset] = useState(0);
  const query = useLocalQuery(
    ['villageCards', village, offset],
    async (db) => {
      const farmers = await listVillageFarmers(db, village, { offset, limit: BATCH_SIZE });
      const [firstFarmer] = farmers;
      return firstFarmer && { farmers, firstFarmer, farmerCount: await countVillageFarmers(db, village) };
    },
    { keepsPreviousData: true },
  );

  return (
    <QueryScreen title={village} skeleton="detail" query={query}>
      {({ farmers, firstFarmer, farmerCount }) => (
        <Screen title={village} footer={<CardActions farmers={farmers} title={village} />}>
          <IncompleteDataBanner />
          {farmerCount > BATCH_SIZE && (
            <>
              <Text variant="secondary">{t('farmerCards.batchHint', { size: BATCH_SIZE })}</Text>
              <FilterChips options={listBatchOptions(farmerCount)} value={offset} onChange={setOffset} />
            </>
          )}
          <SectionHeader
            title={t('farmerCards.cardCount', { count: farmers.length })}
            detail={t('farmerCards.pageCount', { count: Math.ceil(farmers.length / CARDS_PER_PAGE) })}
          />
          <FarmerQrCard farmer={firstFarmer} />
          <Text variant="secondary" className="text-center">
            {t('farmerCards.sheetHint', { size: CARDS_PER_PAGE })}
          </Text>
        </Screen>
      )}
    </QueryScreen>
  );
}
