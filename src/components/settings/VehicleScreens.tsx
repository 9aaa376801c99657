import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  archiveVehicleOperation,
  vehicleFieldsSchema,
  saveVehicleOperation,
} from '../../../domain/trips/tripReferenceData';
import { saveVehicle } from '../../database/repositories/referenceRepository';
import { type Vehicle, vehicles } from '../../database/tables/tripTables';
import { formatInputNumber } from '../../i18n/numberFormat';
import type { ScreenProps } from '../../navigation/routeTypes';
import { TextField } from '../common/form/TextField';
import { describeVehicle } from '../trips/tripFormat';
import { ReferenceFormPage } from './ReferenceFormPage';
import { ReferenceListPage } from './ReferenceListPage';

export function VehicleListScreen({ navigation }: ScreenProps<'VehicleList'>): ReactNode {
  const { t } = useTranslation();
  return (
    <ReferenceListPage<Vehicle>
      table={vehicles}
      title={t('settings.vehicles.title')}
      addLabel={t('settings.vehicles.add')}
      emptyState={{
        art: 'truck',
        title: t('settings.vehicles.emptyTitle'),
        message: t('settings.vehicles.emptyMessage'),
      }}
      getArt={() => 'truck'}
      getSubtitle={describeVehicle}
      openForm={(id) => navigation.navigate('VehicleForm', { id })}
    />
  );
}

export function VehicleFormScreen({ route }: ScreenProps<'VehicleForm'>): ReactNode {
  const { t } = useTranslation();
  const rowId = route.params?.id;
  return (
    <ReferenceFormPage
      table={vehicles}
      saveOperation={saveVehicleOperation}
      archiveOperation={archiveVehicleOperation}
      rowId={rowId}
      title={rowId ? t('settings.vehicles.edit') : t('settings.vehicles.add')}
      schema={vehicleFieldsSchema}
      getDefaultValues={(vehicle) => ({
        name: vehicle?.name ?? '',
        driver_name: vehicle?.driver_name ?? '',
        capacity_kg: formatInputNumber(vehicle?.capacity_kg),
      })}
      save={saveVehicle}
      renderFields={({ control, setFocus }) => (
        <>
          <TextField
            control={control}
            name="name"
            kind="code"
            label={t('fields.vehicle_no')}
            hint={t('settings.vehicleNumberHint')}
            inputProps={{ autoFocus: !rowId }}
            onNext={() => setFocus('driver_name')}
          />
          <TextField
            control={control}
            name="driver_name"
            kind="name"
            label={t('settings.vehicles.usualDriver')}
            isOptional
            onNext={() => setFocus('capacity_kg')}
          />
          <TextField
            control={control}
            name="capacity_kg"
            kind="decimal"
            label={t('fields.capacity_kg')}
            suffix={t('units.kgSymbol')}
            isOptional
          />
        </>
      )}
    />
  );
}
