import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  archiveCollectionPointOperation,
  collectionPointFieldsSchema,
  saveCollectionPointOperation,
} from '../../../domain/referenceData';
import { saveCollectionPoint } from '../../database/repositories/referenceRepository';
import { type CollectionPoint, collectionPoints } from '../../database/tables/referenceTables';
import type { ScreenProps } from '../../navigation/routeTypes';
import { flattenPosition, getPosition, positionFields } from '../common/form/positionValue';
import { TextField } from '../common/form/TextField';
import { PositionField } from '../maps/PositionField';
import { ReferenceFormPage } from './ReferenceFormPage';
import { ReferenceListPage } from './ReferenceListPage';

const formSchema = collectionPointFieldsSchema.extend(positionFields).transform(flattenPosition);

export function CollectionPointListScreen({ navigation }: ScreenProps<'CollectionPointList'>): ReactNode {
  const { t } = useTranslation();
  return (
    <ReferenceListPage<CollectionPoint>
      table={collectionPoints}
      title={t('settings.points.title')}
      addLabel={t('settings.points.add')}
      emptyState={{
        art: 'pushpin',
        title: t('settings.points.emptyTitle'),
        message: t('settings.points.emptyMessage'),
      }}
      getArt={() => 'pushpin'}

      openForm={(id) => navigation.navigate('CollectionPointForm', { id })}
    />
  );
}

export function CollectionPointFormScreen({ route }: ScreenProps<'CollectionPointForm'>): ReactNode {
  const { t } = useTranslation();
  const rowId = route.params?.id;
  return (
    <ReferenceFormPage
      table={collectionPoints}
      saveOperation={saveCollectionPointOperation}
      archiveOperation={archiveCollectionPointOperation}
      rowId={rowId}
      title={rowId ? t('settings.points.edit') : t('settings.points.add')}
      schema={formSchema}
      getDefaultValues={(point) => ({ name: point?.name ?? '', position: getPosition(point) })}
      save={saveCollectionPoint}
      renderFields={({ control }) => (
        <>
          <TextField
            control={control}
            name="name"
            kind="name"
            label={t('fields.name')}
            hint={t('settings.points.nameHint')}
            inputProps={{ autoFocus: !rowId }}
          />
          <PositionField control={control} name="position" label={t('fields.position')} isOptional />
        </>
      )}
    />
  );
}
