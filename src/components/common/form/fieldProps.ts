import type { Control, FieldPath, FieldValues } from 'react-hook-form';

import type { FieldLayoutProps } from './FieldFrame';

/** Binds a field component to one value of a form. */
export interface ControlledFieldProps<Values extends FieldValues, Output> extends FieldLayoutProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}
