import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  archiveCommodityOperation,
  commodityFieldsSchema,
  saveCommodityOperation,
} from '../../../domain/referenceData';
import { saveCommodity } from '../../database/repositories/referenceRepository';
import { commodities, type Commodity } from '../../database/tables/referenceTables';
import { type ScreenProps, useMainNavigation } from '../../navigation/routeTypes';
import { getCommodityArt, suggestCommodityArt } from '../common/commodityArt';
import { FailureBanner } from '../common/FailureBanner';
import { SaveFooter } from '../common/form/SaveFooter';
import { TextField } from '../common/form/TextField';
import { type EditedRow, useEditedRow } from '../common/form/useEditedRow';
import { useSaveForm } from '../common/form/useSaveForm';
import { QueryScreen } from '../common/QueryScreen';
import { Screen } from '../common/Screen';
import { showToast } from '../common/ToastHost';
import { ArchiveButton } from './ArchiveButton';
import { CommodityArtPicker } from './CommodityArtPicker';
import { CommoditySuggestions } from './CommoditySuggestions';
import { ReferenceListPage } from './ReferenceListPage';

export function CommodityListScreen({ navigation }: ScreenProps<'CommodityList'>): ReactNode {
  const { t } = useTranslation();
  return (
    <ReferenceListPage<Commodity>
      table={commodities}
      title={t('settings.commodities.title')}
      addLabel={t('settings.commodities.add')}
      emptyState={{
        art: 'wheat',
        title: t('settings.commodities.emptyTitle'),
        message: t('settings.commodities.emptyMessage'),
      }}
      getArt={(commodity) => getCommodityArt(commodity.icon)}
      openForm={(id) => navigation.navigate('CommodityForm', { id })}
    />
  );
}

function CommodityForm({
  title,
  id,
  row: commodity,
  rejection,
}: EditedRow<Commodity> & { title: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  /** Until the user picks a picture, it follows the name. */
  const [chosenIcon, setChosenIcon] = useState(commodity?.icon);
  const saveForm = useSaveForm({
    schema: commodityFieldsSchema.pick({ name: true }),
    defaultValues: { name: commodity?.name ?? '' },
    hasInput: ({ name }) => name !== (commodity?.name ?? '') || chosenIcon !== commodity?.icon,
    save: (context, { name }) =>
      saveCommodity(context, id, { name, icon: chosenIcon ?? suggestCommodityArt(name) }),
    onSaved() {
      showToast('success', t('common.saved'));
      if (commodity) navigation.goBack();
      else navigation.replace('RateForm', { commodityId: id });
    },
  });
  const { control, setValue } = saveForm.form;
  const name = useWatch({ control, name: 'name' });

  return (
    <Screen
      title={title}
      footer={
        <SaveFooter
          saveForm={saveForm}
          label={commodity ? undefined : t('settings.commodities.saveAndSetRates')}
        />
      }
    >
      <FailureBanner title={t('sync.states.rejected')} failure={rejection} />
      <TextField
        control={control}
        name="name"
        kind="name"
        label={t('fields.name')}
        inputProps={{ autoFocus: !commodity }}
      />
      {!commodity && (
        <CommoditySuggestions
          typedText={name}
          onSelect={(text) => setValue('name', text, { shouldValidate: true })}
        />
      )}
      <CommodityArtPicker value={chosenIcon ?? suggestCommodityArt(name)} onChange={setChosenIcon} />
      {commodity && <ArchiveButton operation={archiveCommodityOperation} row={commodity} />}
    </Screen>
  );
}

export function CommodityFormScreen({ route }: ScreenProps<'CommodityForm'>): ReactNode {
  const { t } = useTranslation();
  const query = useEditedRow(commodities, saveCommodityOperation, route.params?.id);
  const title = route.params?.id ? t('settings.commodities.edit') : t('settings.commodities.add');
  return (
    <QueryScreen title={title} skeleton="form" query={query}>
      {(editedRow) => <CommodityForm key={editedRow.id} title={title} {...editedRow} />}
    </QueryScreen>
  );
}
