import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { organisationFieldsSchema } from '../../../domain/organisation';
import { saveOrganisation } from '../../database/repositories/memberRepository';
import type { ScreenProps } from '../../navigation/routeTypes';
import { Banner } from '../common/Banner';
import { SaveFooter } from '../common/form/SaveFooter';
import { TextField } from '../common/form/TextField';
import { useSaveForm } from '../common/form/useSaveForm';
import { useProfile } from '../common/hooks/useSession';
import { Screen } from '../common/Screen';
import { showToast } from '../common/ToastHost';

export function OrganisationFormScreen({ navigation }: ScreenProps<'OrganisationForm'>): ReactNode {
  const { t } = useTranslation();
  const { name, district, state, code } = useProfile().organisation;
  const saveForm = useSaveForm({
    schema: organisationFieldsSchema,
    defaultValues: { name, district, state },
    save: saveOrganisation,
    onSaved() {
      showToast('success', t('common.saved'));
      navigation.goBack();
    },
  });
  const { control, setFocus } = saveForm.form;

  return (
    <Screen title={t('settings.organisation.title')} footer={<SaveFooter saveForm={saveForm} />}>
      <TextField
        control={control}
        name="name"
        kind="name"
        label={t('fields.name')}
        hint={t('settings.points.nameHint')}
        onNext={() => setFocus('district')}
      />
      <TextField
        control={control}
        name="district"
        kind="name"
        label={t('fields.district')}
        onNext={() => setFocus('state')}
      />
      <TextField control={control} name="state" kind="name" label={t('fields.state')} />
      <Banner tone="neutral" message={t('settings.organisation.codeNote', { code })} />
    </Screen>
  );
}
