import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProduceSource } from '../../database/repositories/traceQueries';
import { formatKg, joinDetails } from '../../i18n/format';
import { useMainNavigation } from '../../navigation/routeTypes';
import { ArtDisc } from '../common/Art';
import { Avatar } from '../common/Avatar';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';
import { formatStockName } from './stockFormat';

export function getSourceKey({ collection }: ProduceSource): string {
  return collection?.id ?? 'adjustments';
}

/** A receipt that a dispatch or a trip drew on, with its farmer. */
export function SourceRow({ collection, farmerName, village, qtyKg }: ProduceSource): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const quantity = <Text variant="strong">{formatKg(qtyKg)}</Text>;
  if (!collection)
    return (
      <ListRow
        leading={<ArtDisc name="sack" />}
        title={t('stock.trace.fromAdjustment')}
        trailing={quantity}
      />
    );

  const name = farmerName ?? t('collections.unknownFarmer');
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={`${joinDetails(village, formatStockName(collection))}\n${collection.receipt_no}`}
      trailing={quantity}
      onPress={() => navigation.push('Receipt', { collectionId: collection.id })}
    />
  );
}
