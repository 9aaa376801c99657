import type { ReactNode } from 'react';
import { Platform, TextInput, View } from 'react-native';

import { OTP_LENGTH } from '../../../domain/auth';
import { convertToAsciiDigits } from '../../../domain/text';
import { Text } from '../common/Text';

const STANDALONE_CODE = new RegExp(`\\b\\d{${OTP_LENGTH}}\\b`);

/** Takes the code from typed digits, or from a pasted message that holds other numbers too. */
function extractCode(text: string): string {
  const asciiText = convertToAsciiDigits(text);
  return STANDALONE_CODE.exec(asciiText)?.[0] ?? asciiText.replace(/\D/g, '').slice(0, OTP_LENGTH);
}

interface OtpInputProps {
  label: string;
  value: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** One invisible text input lies over the digit cells, so that paste and autofill work. */
export function OtpInput({ label, value, hasError, onChange }: OtpInputProps): ReactNode {
  function getBorderClass(index: number): string {
    if (hasError) return 'border-danger';
    return index === value.length ? 'border-accent' : 'border-input-background';
  }

  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: OTP_LENGTH }, (_, index) => (
          <View
            key={index}
            className={`min-h-14 flex-1 items-center justify-center rounded-2xl border-[1.5px] bg-input-background ${getBorderClass(index)}`}
          >
            <Text variant="figure">{value[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={(text) => onChange(extractCode(text))}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete={Platform.OS === 'android' ? 'sms-otp' : 'one-time-code'}
        // iOS sends no touches to a view with an opacity of 0.01 or less.
        className="absolute inset-0 text-white opacity-[0.02]"
      />
    </View>
  );
}
