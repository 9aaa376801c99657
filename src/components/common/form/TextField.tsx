import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { TextInput, type TextInputProps, View } from 'react-native';

import { colors } from '../../../theme';
import { Text } from '../Text';
import { FieldFrame, getPillClasses } from './FieldFrame';
import type { ControlledFieldProps } from './fieldProps';

const inputKinds = {
  name: { autoCapitalize: 'words', autoCorrect: false },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  sentence: { autoCapitalize: 'sentences', multiline: true, textAlignVertical: 'top' },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
  integer: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
} satisfies Record<string, TextInputProps>;

interface TextFieldProps<Values extends FieldValues, Output> extends ControlledFieldProps<Values, Output> {
  kind: keyof typeof inputKinds;
  prefix?: string;
  suffix?: string;
  /** Makes the return key read "Next" and call this. */
  onNext?: () => void;
  inputProps?: TextInputProps;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  kind,
  prefix,
  suffix,
  onNext,
  inputProps,
  ...frameProps
}: TextFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const isNumber = kind === 'integer' || kind === 'decimal';
  const typeClasses = isNumber ? 'font-mukta-bold text-title' : 'font-mukta text-body';

  return (
    <FieldFrame error={error} {...frameProps}>
      <View className={getPillClasses({ hasError: error !== undefined, isFocused })}>
        {prefix ? <Text variant="strong">{prefix}</Text> : null}
        <TextInput
          ref={ref}
          aria-label={frameProps.label}
          value={value ?? ''}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          placeholderTextColor={colors['text-muted']}
          className={`min-w-0 flex-1 text-text ${typeClasses} ${kind === 'sentence' ? 'min-h-24 py-3' : 'min-h-touch py-0'}`}
          {...inputKinds[kind]}
          {...(onNext && {
            returnKeyType: 'next',
            submitBehavior: 'submit',
            blurOnSubmit: false,
            onSubmitEditing: onNext,
          })}
          {...inputProps}
        />
        {suffix ? <Text variant="secondary">{suffix}</Text> : null}
      </View>
    </FieldFrame>
  );
}
