import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getProduceTrace } from '../../database/repositories/traceQueries';
import type { Collection } from '../../database/tables/collections';
import { formatDateTime, formatKg, joinDetails } from '../../i18n/format';
import { useMainNavigation } from '../../navigation/routeTypes';
import { ArtDisc } from '../common/Art';
import { useLocalQuery } from '../common/hooks/useLocalQuery';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';
import { Text } from '../common/Text';
import { formatRoute } from '../trips/tripFormat';
import { MovementIcon } from './MovementRow';
import { describeMovement, formatSignedKg } from './stockFormat';

/** Where the produce of a receipt went. Shows nothing while it is still at its collection point. */
export function ProduceTraceSection({ collection }: { collection: Collection }): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const { data: trace } = useLocalQuery(['produceTrace', collection.id, collection.trip_id], (db) =>
    getProduceTrace(db, collection),
  );
  if (!trace || (!trace.pickupTrip && trace.steps.length === 0)) return null;
  const { pickupTrip, steps, remainingKg } = trace;

  return (
    <View>
      <SectionHeader
        title={t('stock.trace.destinations')}
        detail={
          steps.length > 0 ? t('stock.trace.remaining', { quantity: formatKg(remainingKg) }) : undefined
        }
      />
      {pickupTrip && (
        <ListRow
          leading={<ArtDisc name="truck" size={40} />}
          title={formatRoute(pickupTrip)}
          subtitle={joinDetails(t(`trips.statuses.${pickupTrip.status}`), pickupTrip.vehicle_no)}
          onPress={() => navigation.push('Trip', { tripId: pickupTrip.id })}
        />
      )}
      {steps.map((step) => {
        const { id, kind, collection_id, created_at } = step.movement;
        return (
          <ListRow
            key={id}
            leading={<MovementIcon kind={kind} />}
            title={joinDetails(t(`stock.kinds.${kind}`), step.warehouseName)}
            subtitle={[!collection_id && describeMovement(step), formatDateTime(created_at)]
              .filter(Boolean)
              .join('\n')}
            trailing={<Text variant="strong">{formatSignedKg(step.qtyKg)}</Text>}
            onPress={() => navigation.push('StockMovement', { movementId: id })}
          />
        );
      })}
    </View>
  );
}
