import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DeductionTerms } from '../../../../domain/deductions';
import { TextField } from '../../common/form/TextField';
import { describeMoistureTerms } from '../deductionText';
import type { CollectionForm } from './collectionFormSchema';

/** Asks for a reading only when the commodity has a moisture limit. */
export function MoistureField({ form, terms }: { form: CollectionForm; terms: DeductionTerms }): ReactNode {
  const { t } = useTranslation();
  const hint = describeMoistureTerms(terms);
  if (hint === null) return null;
  return (
    <TextField
      control={form.control}
      name="moisture_percent"
      kind="decimal"
      label={t('fields.moisture_percent')}
      suffix="%"
      hint={hint}
    />
  );
}
