import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatDate } from '../../../i18n/format';
import { useAdapters } from '../hooks/useAdapters';
import { useToday } from '../hooks/useToday';
import { ChoicePill } from './ChoicePill';
import { FieldFrame } from './FieldFrame';
import type { ControlledFieldProps } from './fieldProps';

/** Holds a `yyyy-MM-dd` date, or '' while none is chosen. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  ...frameProps
}: ControlledFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { DatePicker } = useAdapters();
  const today = useToday();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);

  return (
    <FieldFrame error={fieldState.error} {...frameProps}>
      <ChoicePill
        label={frameProps.label}
        valueLabel={field.value ? formatDate(field.value) : undefined}
        icon="calendar-blank-outline"
        hasError={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          value={field.value || today}
          confirmLabel={t('common.done')}
          onSelect={(date) => {
            field.onChange(date);
            setIsOpen(false);
          }}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
