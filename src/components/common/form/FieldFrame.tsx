import type { ReactNode } from 'react';
import type { FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getValidationMessage } from '../../../i18n/errorMessages';
import { Text } from '../Text';

/** The `type` of a field error whose message is already translated. */
export const TRANSLATED_ERROR_TYPE = 'translated';

export interface FieldLayoutProps {
  label: string;
  isOptional?: boolean;
  hint?: string;
  /** For a narrow field in a row, which shows its error below the row with `FieldErrorText`. */
  hidesErrorText?: boolean;
  className?: string;
}

export function FieldErrorText({
  error,
  label,
}: {
  error: FieldError | undefined;
  label?: string;
}): ReactNode {
  if (!error) return null;
  const message =
    error.type === TRANSLATED_ERROR_TYPE ? error.message : getValidationMessage(error.message ?? '');
  return (
    <Text role="alert" variant="label" color="danger">
      {label ? `${label}: ${message}` : message}
    </Text>
  );
}

/** The classes of the grey pill that every field draws. */
export function getPillClasses({
  hasError,
  isFocused = false,
}: {
  hasError: boolean;
  isFocused?: boolean;
}): string {
  const idleBorderClass = isFocused ? 'border-accent' : 'border-input-background';
  return `min-h-field flex-row items-center gap-1.5 rounded-[25px] border-[1.5px] bg-input-background px-4 ${hasError ? 'border-danger' : idleBorderClass}`;
}

interface FieldFrameProps extends FieldLayoutProps {
  error?: FieldError;
  children: ReactNode;
}

export function FieldFrame({
  label,
  isOptional,
  hint,
  hidesErrorText,
  className = '',
  error,
  children,
}: FieldFrameProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className={`gap-1 ${className}`}>
      <Text variant="label">
        {label}
        {isOptional && <Text variant="secondary"> {t('common.optional')}</Text>}
      </Text>
      {children}
      {!hidesErrorText && <FieldErrorText error={error} />}
      {hint && !error ? <Text variant="secondary">{hint}</Text> : null}
    </View>
  );
}
