import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { TripDetails } from '../../database/repositories/tripQueries';
import { changeTripStatus } from '../../database/repositories/tripRepository';
import type { ScreenProps } from '../../navigation/routeTypes';
import { Banner } from '../common/Banner';
import { SaveFooter } from '../common/form/SaveFooter';
import { useCloseAfterSave } from '../common/form/useCloseAfterSave';
import { useSaveForm } from '../common/form/useSaveForm';
import { Screen } from '../common/Screen';
import { Text } from '../common/Text';
import { hasLineQuantities, lineQuantitiesField, parseLineQuantities } from '../stock/forms/lineQuantities';
import { useWeighingConfirmation, WeighingFields } from '../stock/forms/WeighingFields';
import { describeStockEffect } from './tripFormat';
import { TripQueryScreen } from './TripQueryScreen';
import { usePositionStamp } from './usePositionStamp';

const formSchema = z.object({ weighed: lineQuantitiesField });

function DeliveryForm({ trip, iconsByCommodityId }: TripDetails): ReactNode {
  const { t } = useTranslation();
  const confirmWeighing = useWeighingConfirmation();
  const { statusLine, getStamp } = usePositionStamp();
  const { id, load } = trip;
  const saveForm = useSaveForm({
    schema: formSchema,
    defaultValues: { weighed: {} },
    hasInput: ({ weighed }) => hasLineQuantities(weighed),
    confirmSave: ({ weighed }) => confirmWeighing(load, parseLineQuantities(load, weighed)),
    save: (context, { weighed }) =>
      changeTripStatus(context, {
        id,
        status: 'delivered',
        weighed_load: parseLineQuantities(load, weighed),
        ...getStamp(),
      }),
    onSaved: useCloseAfterSave(),
  });

  return (
    <Screen
      title={t('trips.delivery.title')}
      footer={<SaveFooter saveForm={saveForm} label={t('trips.delivery.save')} />}
    >
      <Banner tone="info" icon="truck-check-outline" message={describeStockEffect(trip, 'delivered')} />
      <WeighingFields
        control={saveForm.form.control}
        name="weighed"
        load={load}
        iconsByCommodityId={iconsByCommodityId}
      />
      <Text variant="secondary">
        {trip.buyer_id ? t('trips.delivery.buyerExplanation') : t('stock.weighing.explanation')}
      </Text>
      {statusLine}
    </Screen>
  );
}

export function TripDeliveryScreen({ route }: ScreenProps<'TripDelivery'>): ReactNode {
  const { t } = useTranslation();
  return (
    <TripQueryScreen title={t('trips.delivery.title')} tripId={route.params.tripId}>
      {(details) => <DeliveryForm {...details} />}
    </TripQueryScreen>
  );
}
