import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CollectionListItem } from '../../database/repositories/collectionQueries';
import { formatKg, formatTime, joinDetails } from '../../i18n/format';
import { formatRupees } from '../../i18n/numberFormat';
import { useMainNavigation } from '../../navigation/routeTypes';
import { ArtDisc } from '../common/Art';
import { getCommodityArt } from '../common/commodityArt';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';
import { CollectionBadge } from './CollectionBadge';

interface CollectionRowProps extends CollectionListItem {
  /** In one farmer's list, the commodity takes the place of the name. */
  hidesFarmer?: boolean;
}

export function CollectionRow({
  collection,
  farmerName,
  commodityIcon,
  hidesFarmer,
}: CollectionRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const isVoid = collection.status === 'void';
  const commodityText = `${collection.commodity} ${collection.grade}`;
  return (
    <ListRow
      leading={<ArtDisc name={getCommodityArt(commodityIcon)} />}
      title={hidesFarmer ? commodityText : (farmerName ?? t('collections.unknownFarmer'))}
      subtitle={joinDetails(
        !hidesFarmer && commodityText,
        formatKg(collection.net_kg),
        formatTime(collection.collected_at),
      )}
      trailing={
        <>
          <Text
            variant="strong"
            color={isVoid ? 'text-muted' : 'text'}
            className={isVoid ? 'line-through' : ''}
          >
            {formatRupees(collection.amount)}
          </Text>
          <CollectionBadge collection={collection} />
        </>
      }
      onPress={() => navigation.push('Receipt', { collectionId: collection.id })}
    />
  );
}
