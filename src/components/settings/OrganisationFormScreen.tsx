import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { organisationFieldsSchema } from '../../../domain/organisation';
import { saveOrganisation } from '../../database/repositories/memberRepository';
import { Banner } from '../common/Banner';
import { SaveFooter } from '../common/form/SaveFooter';
import { TextField } from '../common/form/TextField';
import { useCloseAfterSave } from '../common/form/useCloseAfterSave';
import { useSaveForm } from '../common/form/useSaveForm';
import { useProfile } from '../common/hooks/useSession';
import { Screen } from '../common/Screen';

export function OrganisationFormScreen(): ReactNode {
  const { t } = useTranslation();
  const { name, district, state, code } = useProfile().organisation;
  const saveForm = useSaveForm({
    schema: organisationFieldsSchema,
    defaultValues: { name, district, state },
    save: saveOrganisation,
    onSaved: useCloseAfterSave(),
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
