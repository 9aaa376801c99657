import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProduceSource } from '../../database/repositories/traceQueries';
import { formatKg, joinDetails } from '../../i18n/format';
import { useMainNavigation } from '../../navigation/routeTypes';
import { ArtDisc } from '../common/Art';
import { Avatar } from '../common/Avatar';
import { FigureRow } from '../common/FigureRow';
import { formatStockName } from './stockFormat';

export function getSourceKey({ collection }: ProduceSource): string {
  return collection?.id ?? 'adjustments';
}

/** A receipt that a dispatch or a trip drew on, with its farmer. */
export function SourceRow({ collection, farmerName, village, qtyKg }: ProduceSource): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const figure = formatKg(qtyKg);
  if (!collection)
    return (
      <FigureRow
        icon={<ArtDisc name="sack" />}
        title={t('stock.kinds.adjustment')}
        figure={figure}
        subtitle={t('stock.trace.fromAdjustment')}
      />
    );

  const name = farmerName ?? t('collections.unknownFarmer');
  return (
    <FigureRow
      icon={<Avatar name={name} />}
      title={name}
      figure={figure}
      subtitle={joinDetails(village, formatStockName(collection))}
      details={collection.receipt_no}
      onPress={() => navigation.push('Receipt', { collectionId: collection.id })}
    />
  );
}
