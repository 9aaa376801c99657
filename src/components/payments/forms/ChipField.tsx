import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { ChipGroup, type Option } from '../../common/Chips';
import { FieldFrame } from '../../common/form/FieldFrame';
import type { ControlledFieldProps } from '../../common/form/fieldProps';

interface ChipFieldProps<Values extends FieldValues, Output> extends ControlledFieldProps<Values, Output> {
  options: readonly Option<string>[];
}

/** A choice whose few options all stay visible. */
export function ChipField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...frameProps
}: ChipFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame error={fieldState.error} {...frameProps}>
      <ChipGroup<string> options={options} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}
