import Big from 'big.js';
import { type ReactNode, useState } from 'react';
import { type FieldError, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { sumQuantities } from '../../../../domain/stock/stockLine';
import { hasStock } from '../../../database/repositories/stockBalances';
import { saveTrip } from '../../../database/repositories/tripRepository';
import type { ReferenceRow } from '../../../database/tables/referenceTables';
import { getFailureMessage } from '../../../i18n/errorMessages';
import { formatKg } from '../../../i18n/format';
import { type ScreenProps, useMainNavigation } from '../../../navigation/routeTypes';
import type { ArtName } from '../../common/Art';
import { Banner } from '../../common/Banner';
import { EmptyState } from '../../common/EmptyState';
import { FailureBanner } from '../../common/FailureBanner';
import { FigurePair } from '../../common/FigurePair';
import { DateField } from '../../common/form/DateField';
import { FieldErrorText } from '../../common/form/FieldFrame';
import { SaveFooter } from '../../common/form/SaveFooter';
import { SelectField, type SelectOption } from '../../common/form/SelectField';
import { TextField } from '../../common/form/TextField';
import { useSaveForm } from '../../common/form/useSaveForm';
import { useLocalQuery } from '../../common/hooks/useLocalQuery';
import { useMemberSession, usePermission } from '../../common/hooks/useSession';
import { useToday } from '../../common/hooks/useToday';
import { IncompleteDataBanner } from '../../common/IncompleteDataBanner';
import { QueryScreen } from '../../common/QueryScreen';
import { Screen } from '../../common/Screen';
import { SectionHeader } from '../../common/SectionHeader';
import { Text } from '../../common/Text';
import { showToast } from '../../common/ToastHost';
import { parseLineQuantities } from '../../stock/forms/lineQuantities';
import { UnavailableCollectionsBanner } from '../../stock/forms/UnavailableCollectionsBanner';
import { useCollectionSelection } from '../../stock/forms/useCollectionSelection';
import { describeVehicle } from '../tripFormat';
import { CollectionLoadField, StockLoadFields } from './LoadFields';
import { loadTripFormData, type TripFormData } from './loadTripFormData';
import { buildTripInput, createTripFormSchema, findById, getTripFormValues } from './tripFormSchema';

const isActive = (row: ReferenceRow): boolean => !row.archived && row.sync_state !== 'rejected';

function TripForm({ title, data }: { title: string; data: TripFormData }): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();

  const saveForm = useSaveForm({
    schema: createTripFormSchema(data),
    defaultValues: getTripFormValues(data, useToday()),
    save: async (context, values) => saveTrip(context, await buildTripInput(context.db, data, values)),
    onSaved() {
      showToast('success', t('common.saved'));
      if (data.trip) navigation.goBack();
      else navigation.replace('Trip', { tripId: data.id });
    },
  });
  const { control, setValue, formState } = saveForm.form;
  const [originId, destinationId, vehicleId, quantities, collectionIds] = useWatch({
    control,
    name: ['origin_id', 'destination_id', 'vehicle_id', 'quantities', 'collection_ids'],
  });
  const selection = useCollectionSelection(collectionIds);
  const originWarehouse = findById(data.warehouses, originId);
  const totalKg = sumQuantities(
    originWarehouse ? parseLineQuantities(originWarehouse.balances, quantities) : selection.load,
  );
  const capacityKg = findById(data.vehicles, vehicleId)?.capacity_kg;
  const isOverloaded = capacityKg ? new Big(totalKg).gt(capacityKg) : false;

  function listOptions<Row extends ReferenceRow>(
    rows: Row[],
    art: ArtName,
    getSubtitle: (row: Row) => string,
    isOffered: (row: Row) => boolean = isActive,
  ): SelectOption[] {
    return rows
      .filter((row) => isOffered(row) || [originId, destinationId, vehicleId].includes(row.id))
      .map((row) => ({ value: row.id, label: row.name, subtitle: getSubtitle(row), art }));
  }
  const describeStock = ({ balances }: TripFormData['warehouses'][number]): string =>
    t('stock.inStock', { quantity: formatKg(sumQuantities(balances)) });

  return (
    <Screen
      title={title}
      footer={
        <>
          <FigurePair
            start={{
              label: isOverloaded ? t('trips.form.overCapacity') : t('trips.form.totalLoad'),
              value: formatKg(totalKg),
              color: isOverloaded ? 'danger' : 'text',
            }}
            end={
              capacityKg
                ? { label: t('trips.form.vehicleCapacity'), value: formatKg(capacityKg), color: 'text-muted' }
                : undefined
            }
          />
          <FieldErrorText error={formState.errors.collection_ids as FieldError | undefined} />
          <SaveFooter saveForm={saveForm} label={t('trips.form.save')} />
        </>
      }
    >
      <IncompleteDataBanner />
      <FailureBanner title={t('sync.states.rejected')} failure={data.rejection} />
      {data.blockedStatuses.length > 0 && (
        <Banner
          tone="info"
          message={t('trips.form.repeatsStatuses', {
            statuses: data.blockedStatuses.map((status) => t(`trips.statuses.${status}`)).join(', '),
          })}
        />
      )}
      <UnavailableCollectionsBanner selection={selection} />
      <SelectField
        control={control}
        name="origin_id"
        label={t('fields.origin')}
        options={[
          ...listOptions(
            data.warehouses,
            'warehouse',
            describeStock,
            (row) => isActive(row) || row.balances.some(hasStock),
          ),
          ...listOptions(data.points, 'pushpin', () => t('fields.collection_point_id')),
        ]}
        onChange={(id) => {
          if (id === destinationId) setValue('destination_id', '');
          for (const key of Object.keys(quantities)) setValue(`quantities.${key}`, '');
          setValue('collection_ids', []);
        }}
      />
      <SelectField
        control={control}
        name="destination_id"
        label={t('fields.destination')}
        options={[
          ...listOptions(
            data.warehouses.filter(({ id }) => id !== originId),
            'warehouse',
            describeStock,
          ),
          ...listOptions(data.buyers, 'shop', (buyer) => buyer.address ?? t('fields.buyer_id')),
        ]}
      />
      <SelectField
        control={control}
        name="vehicle_id"
        label={t('fields.vehicle_id')}
        options={listOptions(data.vehicles, 'truck', describeVehicle)}
        onChange={(id) => {
          const driverName = findById(data.vehicles, id)?.driver_name;
          if (driverName) setValue('driver_name', driverName, { shouldValidate: true });
        }}
      />
      <TextField control={control} name="driver_name" kind="name" label={t('fields.driver_name')} />
      <DateField control={control} name="planned_date" label={t('fields.planned_date')} />
      <SectionHeader title={t('fields.load')} />
      {originId === '' && <Text color="text-muted">{t('trips.form.chooseOriginFirst')}</Text>}
      {originWarehouse && <StockLoadFields control={control} balances={originWarehouse.balances} />}
      {findById(data.points, originId) && (
        <CollectionLoadField control={control} pointId={originId} selection={selection} />
      )}
    </Screen>
  );
}

/** Shows the form, or why the trip cannot be planned or edited. */
function TripFormPage({ title, data }: { title: string; data: TripFormData }): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const canManageSettings = usePermission('manageSettings');
  // Saving a corrected plan repeats its status changes, which must not replace the form before it closes.
  const [initialStatus] = useState(data.trip?.status ?? 'planned');

  if (initialStatus !== 'planned') {
    const message = getFailureMessage({ code: 'trip_not_editable', params: { status: initialStatus } });
    return (
      <Screen title={title}>
        <EmptyState art="lock" title={t(`trips.statuses.${initialStatus}`)} message={message} />
      </Screen>
    );
  }
  if (!data.trip && !(data.vehicles.some(isActive) && [...data.warehouses, ...data.buyers].some(isActive))) {
    const action = { label: t('settings.title'), onPress: () => navigation.navigate('Settings') };
    return (
      <Screen title={title}>
        <EmptyState
          art="truck"
          title={t('trips.form.setUpTitle')}
          message={t('trips.form.setUpMessage')}
          action={canManageSettings ? action : undefined}
        />
      </Screen>
    );
  }
  return <TripForm title={title} data={data} />;
}

export function TripFormScreen({ route }: ScreenProps<'TripForm'>): ReactNode {
  const { t } = useTranslation();
  const { createUuid } = useMemberSession();
  const tripId = route.params?.tripId;
  const [id] = useState(() => tripId ?? createUuid());
  const query = useLocalQuery(['tripForm', id], (db) => loadTripFormData(db, id, !tripId));
  const title = tripId ? t('trips.form.edit') : t('trips.form.add');
  return (
    <QueryScreen title={title} skeleton="form" query={query}>
      {(data) => <TripFormPage title={title} data={data} />}
    </QueryScreen>
  );
}
