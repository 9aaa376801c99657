import { Picker } from '@react-native-picker/picker';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Button } from '../Button';
import type { Option } from '../Chips';
import { Dialog } from '../Dialog';
import { ChoicePill } from './ChoicePill';
import { FieldFrame } from './FieldFrame';
import type { ControlledFieldProps } from './fieldProps';

interface PickerFieldProps<Values extends FieldValues, Output> extends ControlledFieldProps<Values, Output> {
  options: readonly Option<string>[];
}

/** A short fixed choice in the platform's picker: a wheel in a dialog on iOS, and otherwise a dropdown. */
export function PickerField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...frameProps
}: PickerFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const { label } = frameProps;
  const pillProps = {
    label,
    valueLabel: options.find((option) => option.value === field.value)?.label,
    hasError: fieldState.invalid,
  };
  const pickerProps = {
    accessibilityLabel: label,
    selectedValue: field.value,
    onValueChange: (value: string) => field.onChange(value),
    children: options.map((option) => <Picker.Item key={option.value} {...option} />),
  };
  const closeWheel = (): void => setIsWheelOpen(false);

  return (
    <FieldFrame error={fieldState.error} {...frameProps}>
      {Platform.OS === 'ios' ? (
        <ChoicePill {...pillProps} onPress={() => setIsWheelOpen(true)} />
      ) : (
        <View>
          <View aria-hidden>
            <ChoicePill {...pillProps} />
          </View>
          {/* The closed dropdown cannot take the app's font, so it lies over the pill and takes the touch. TalkBack skips a view at opacity 0. */}
          <View className="absolute inset-0 opacity-[0.01]">
            <Picker mode="dropdown" style={{ height: '100%' }} {...pickerProps} />
          </View>
        </View>
      )}
      {isWheelOpen && (
        <Dialog
          title={label}
          onClose={closeWheel}
          actions={<Button label={t('common.done')} onPress={closeWheel} />}
        >
          <Picker {...pickerProps} />
        </Dialog>
      )}
    </FieldFrame>
  );
}
