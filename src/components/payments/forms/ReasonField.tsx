import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';

import { Chip } from '../../common/Chips';
import type { ControlledFieldProps } from '../../common/form/fieldProps';
import { TextField } from '../../common/form/TextField';

interface ReasonFieldProps<Values extends FieldValues, Output> extends ControlledFieldProps<Values, Output> {
  commonReasons: string[];
}

export function ReasonField<Values extends FieldValues, Output>({
  commonReasons,
  ...fieldProps
}: ReasonFieldProps<Values, Output>): ReactNode {
  const { field } = useController({ control: fieldProps.control, name: fieldProps.name });
  return (
    <View>
      <TextField {...fieldProps} kind="sentence" />
      {field.value === '' && (
        <View className="flex-row flex-wrap gap-x-2 pt-1">
          {commonReasons.map((reason) => (
            <Chip key={reason} label={reason} onPress={() => field.onChange(reason)} />
          ))}
        </View>
      )}
    </View>
  );
}
