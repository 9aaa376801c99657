import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  archiveWarehouseOperation,
  warehouseFieldsSchema,
  saveWarehouseOperation,
} from '../../../domain/stock/warehouse';
import { saveWarehouse } from '../../database/repositories/referenceRepository';
import { type Warehouse, warehouses } from '../../database/tables/stockTables';
import { formatKg } from '../../i18n/format';
import { formatInputNumber } from '../../i18n/numberFormat';
import type { ScreenProps } from '../../navigation/routeTypes';
import { flattenPosition, getPosition, positionFields } from '../common/form/positionValue';
import { TextField } from '../common/form/TextField';
import { PositionField } from '../maps/PositionField';
import { ReferenceFormPage } from './ReferenceFormPage';
import { ReferenceListPage } from './ReferenceListPage';

const formSchema = warehouseFieldsSchema.extend(positionFields).transform(flattenPosition);

export function WarehouseSettingsListScreen({ navigation }: ScreenProps<'WarehouseSettingsList'>): ReactNode {
  const { t } = useTranslation();
  return (
    <ReferenceListPage<Warehouse>
      table={warehouses}
      title={t('settings.warehouses.title')}
      addLabel={t('settings.warehouses.add')}
      emptyState={{
        art: 'warehouse',
        title: t('settings.warehouses.emptyTitle'),
        message: t('settings.warehouses.emptyMessage'),
      }}
      getArt={() => 'warehouse'}
      getSubtitle={(warehouse) => t('settings.capacity', { capacity: formatKg(warehouse.capacity_kg) })}
      openForm={(id) => navigation.navigate('WarehouseForm', { id })}
    />
  );
}

export function WarehouseFormScreen({ route }: ScreenProps<'WarehouseForm'>): ReactNode {
  const { t } = useTranslation();
  const rowId = route.params?.id;
  return (
    <ReferenceFormPage
      table={warehouses}
      saveOperation={saveWarehouseOperation}
      archiveOperation={archiveWarehouseOperation}
      rowId={rowId}
      title={rowId ? t('settings.warehouses.edit') : t('settings.warehouses.add')}
      schema={formSchema}
      getDefaultValues={(warehouse) => ({
        name: warehouse?.name ?? '',
        capacity_kg: formatInputNumber(warehouse?.capacity_kg),
        position: getPosition(warehouse),
      })}
      save={saveWarehouse}
      renderFields={({ control, setFocus }) => (
        <>
          <TextField
            control={control}
            name="name"
            kind="name"
            label={t('fields.name')}
            inputProps={{ autoFocus: !rowId }}
            onNext={() => setFocus('capacity_kg')}
          />
          <TextField
            control={control}
            name="capacity_kg"
            kind="decimal"
            label={t('fields.capacity_kg')}
            suffix={t('units.kgSymbol')}
            hint={t('settings.warehouses.capacityHint')}
          />
          <PositionField control={control} name="position" label={t('fields.position')} isOptional />
        </>
      )}
    />
  );
}
