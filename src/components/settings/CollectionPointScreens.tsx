import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  archiveCollectionPointOperation,
  collectionPointFieldsSchema,
  saveCollectionPointOperation,
} from '../../../domain/referenceData';
import { saveCollectionPoint } from '../../database/repositories/referenceRepository';
import { type CollectionPoint, collectionPoints } from '../../database/tables/referenceTables';
import { type ScreenProps, useMainNavigation } from '../../navigation/routeTypes';
import { FailureBanner } from '../common/FailureBanner';
import { SaveFooter } from '../common/form/SaveFooter';
import { TextField } from '../common/form/TextField';
import { type EditedRow, useEditedRow } from '../common/form/useEditedRow';
import { useSaveForm } from '../common/form/useSaveForm';
import { QueryScreen } from '../common/QueryScreen';
import { Screen } from '../common/Screen';
import { showToast } from '../common/ToastHost';
import { ArchiveButton } from './ArchiveButton';
import { ReferenceListPage } from './ReferenceListPage';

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

function CollectionPointForm({
  title,
  id,
  row: point,
  rejection,
}: EditedRow<CollectionPoint> & { title: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const saveForm = useSaveForm({
    schema: collectionPointFieldsSchema,
    defaultValues: { name: point?.name ?? '', lat: point?.lat ?? null, lng: point?.lng ?? null },
    save: (context, fields) => saveCollectionPoint(context, id, fields),
    onSaved() {
      showToast('success', t('common.saved'));
      navigation.goBack();
    },
  });

  return (
    <Screen title={title} footer={<SaveFooter saveForm={saveForm} />}>
      <FailureBanner title={t('sync.states.rejected')} failure={rejection} />
      <TextField
        control={saveForm.form.control}
        name="name"
        kind="name"
        label={t('fields.name')}
        hint={t('settings.points.nameHint')}
        inputProps={{ autoFocus: !point }}
      />
      {point && <ArchiveButton operation={archiveCollectionPointOperation} row={point} />}
    </Screen>
  );
}

export function CollectionPointFormScreen({ route }: ScreenProps<'CollectionPointForm'>): ReactNode {
  const { t } = useTranslation();
  const query = useEditedRow(collectionPoints, saveCollectionPointOperation, route.params?.id);
  const title = route.params?.id ? t('settings.points.edit') : t('settings.points.add');
  return (
    <QueryScreen title={title} skeleton="form" query={query}>
      {(editedRow) => <CollectionPointForm key={editedRow.id} title={title} {...editedRow} />}
    </QueryScreen>
  );
}
