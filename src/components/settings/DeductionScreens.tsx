import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  deductionTermsSchema,
  hasDeductionTerms,
  setDeductionTermsOperation,
} from '../../../domain/deductions';
import { setDeductionTerms } from '../../database/repositories/referenceRepository';
import { commodities, type Commodity } from '../../database/tables/referenceTables';
import { formatInputNumber } from '../../i18n/numberFormat';
import type { ScreenProps } from '../../navigation/routeTypes';
import type { Failure } from '../../services/api/apiTypes';
import { describeDeductionTerms } from '../collections/deductionText';
import { ArtDisc } from '../common/Art';
import { getCommodityArt } from '../common/commodityArt';
import { FailureBanner } from '../common/FailureBanner';
import { SaveFooter } from '../common/form/SaveFooter';
import { TextField } from '../common/form/TextField';
import { useCloseAfterSave } from '../common/form/useCloseAfterSave';
import { useEditedRow } from '../common/form/useEditedRow';
import { useSaveForm } from '../common/form/useSaveForm';
import { QueryScreen } from '../common/QueryScreen';
import { Screen } from '../common/Screen';
import { Text } from '../common/Text';
import { DeductionExample } from './DeductionExample';
import { ReferenceListPage } from './ReferenceListPage';

export function DeductionListScreen({ navigation }: ScreenProps<'DeductionList'>): ReactNode {
  const { t } = useTranslation();
  return (
    <ReferenceListPage<Commodity>
      table={commodities}
      title={t('deductions.title')}
      addLabel={t('settings.commodities.add')}
      emptyState={{
        art: 'droplet',
        title: t('settings.commodities.emptyTitle'),
        message: t('deductions.emptyMessage'),
      }}
      getArt={(commodity) => getCommodityArt(commodity.icon)}
      getSubtitle={describeDeductionTerms}
      openForm={(id) =>
        id ? navigation.navigate('DeductionForm', { commodityId: id }) : navigation.navigate('CommodityForm')
      }
    />
  );
}

function DeductionForm({
  commodity,
  rejection,
}: {
  commodity: Commodity;
  rejection?: Failure | null;
}): ReactNode {
  const { t } = useTranslation();
  const saveForm = useSaveForm({
    schema: deductionTermsSchema,
    defaultValues: {
      tare_per_bag_kg: formatInputNumber(commodity.tare_per_bag_kg),
      handling_per_bag: formatInputNumber(commodity.handling_per_bag),
      moisture_limit_percent: formatInputNumber(commodity.moisture_limit_percent),
      deduction_percent_per_point: formatInputNumber(commodity.deduction_percent_per_point),
    },
    save: (context, terms) => setDeductionTerms(context, commodity.id, terms),
    onSaved: useCloseAfterSave(),
  });
  const { control, setFocus } = saveForm.form;
  const { data: typedTerms } = deductionTermsSchema.safeParse(useWatch({ control }));
  const fieldProps = { control, kind: 'decimal' } as const;

  return (
    <Screen title={t('deductions.title')} footer={<SaveFooter saveForm={saveForm} />}>
      <FailureBanner title={t('sync.states.rejected')} failure={rejection} />
      <View className="flex-row items-center gap-3">
        <ArtDisc name={getCommodityArt(commodity.icon)} />
        <View className="flex-1">
          <Text variant="title">{commodity.name}</Text>
          <Text variant="secondary">{t('deductions.explanation')}</Text>
        </View>
      </View>
      <TextField
        {...fieldProps}
        name="tare_per_bag_kg"
        label={t('fields.tare_per_bag_kg')}
        suffix={t('units.kgSymbol')}
        hint={t('deductions.tareHint')}
        onNext={() => setFocus('handling_per_bag')}
      />
      <TextField
        {...fieldProps}
        name="handling_per_bag"
        label={t('fields.handling_per_bag')}
        prefix="₹"
        onNext={() => setFocus('moisture_limit_percent')}
      />
      <TextField
        {...fieldProps}
        name="moisture_limit_percent"
        label={t('fields.moisture_limit_percent')}
        suffix="%"
        hint={t('deductions.moistureHint')}
        onNext={() => setFocus('deduction_percent_per_point')}
      />
      <TextField
        {...fieldProps}
        name="deduction_percent_per_point"
        label={t('fields.deduction_percent_per_point')}
        suffix={t('deductions.percentOfAmount')}
      />
      {typedTerms && hasDeductionTerms(typedTerms) && <DeductionExample terms={typedTerms} />}
    </Screen>
  );
}

export function DeductionFormScreen({ route }: ScreenProps<'DeductionForm'>): ReactNode {
  const { t } = useTranslation();
  const query = useEditedRow(commodities, setDeductionTermsOperation, route.params.commodityId);
  return (
    <QueryScreen title={t('deductions.title')} skeleton="form" query={query}>
      {({ id, row, rejection }) => row && <DeductionForm key={id} commodity={row} rejection={rejection} />}
    </QueryScreen>
  );
}
