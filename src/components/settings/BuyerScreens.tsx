import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getNationalNumber } from '../../../domain/phone';
import {
  archiveBuyerOperation,
  buyerFieldsSchema,
  saveBuyerOperation,
} from '../../../domain/trips/tripReferenceData';
import { saveBuyer } from '../../database/repositories/referenceRepository';
import { type Buyer, buyers } from '../../database/tables/tripTables';
import type { ScreenProps } from '../../navigation/routeTypes';
import { flattenPosition, getPosition, positionFields } from '../common/form/positionValue';
import { TextField } from '../common/form/TextField';
import { PositionField } from '../maps/PositionField';
import { ReferenceFormPage } from './ReferenceFormPage';
import { ReferenceListPage } from './ReferenceListPage';

const formSchema = buyerFieldsSchema.extend(positionFields).transform(flattenPosition);

export function BuyerListScreen({ navigation }: ScreenProps<'BuyerList'>): ReactNode {
  const { t } = useTranslation();
  return (
    <ReferenceListPage<Buyer>
      table={buyers}
      title={t('settings.buyers.title')}
      addLabel={t('settings.buyers.add')}
      emptyState={{
        art: 'shop',
        title: t('settings.buyers.emptyTitle'),
        message: t('settings.buyers.emptyMessage'),
      }}
      getArt={() => 'shop'}
      getSubtitle={(buyer) => buyer.address ?? ''}
      openForm={(id) => navigation.navigate('BuyerForm', { id })}
    />
  );
}

export function BuyerFormScreen({ route }: ScreenProps<'BuyerForm'>): ReactNode {
  const { t } = useTranslation();
  const rowId = route.params?.id;
  return (
    <ReferenceFormPage
      table={buyers}
      saveOperation={saveBuyerOperation}
      archiveOperation={archiveBuyerOperation}
      rowId={rowId}
      title={rowId ? t('settings.buyers.edit') : t('settings.buyers.add')}
      schema={formSchema}
      getDefaultValues={(buyer) => ({
        name: buyer?.name ?? '',
        phone: buyer?.phone ? getNationalNumber(buyer.phone) : '',
        address: buyer?.address ?? '',
        position: getPosition(buyer),
      })}
      save={saveBuyer}
      renderFields={({ control, setFocus }) => (
        <>
          <TextField
            control={control}
            name="name"
            kind="name"
            label={t('fields.name')}
            inputProps={{ autoFocus: !rowId }}
            onNext={() => setFocus('phone')}
          />
          <TextField
            control={control}
            name="phone"
            kind="phone"
            label={t('fields.phone')}
            prefix="+91"
            isOptional
            onNext={() => setFocus('address')}
          />
          <TextField
            control={control}
            name="address"
            kind="sentence"
            label={t('fields.address')}
            isOptional
            hint={t('settings.buyers.addressHint')}
          />
          <PositionField control={control} name="position" label={t('fields.position')} isOptional />
        </>
      )}
    />
  );
}
