import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable } from 'react-native';

import { Art, type ArtName } from '../Art';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { getPillClasses } from './FieldFrame';

interface ChoicePillProps {
  label: string;
  valueLabel: string | undefined;
  art?: ArtName;
  icon?: IconName;
  hasError: boolean;
  onPress?: () => void;
}

/** The closed state of a field that opens a picker. */
export function ChoicePill({
  label,
  valueLabel,
  art,
  icon = 'chevron-down',
  hasError,
  onPress,
}: ChoicePillProps): ReactNode {
  const { t } = useTranslation();
  const text = valueLabel ?? t('common.choose');
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${text}`}
      disabled={!onPress}
      onPress={() => {
        Keyboard.dismiss();
        onPress?.();
      }}
      className={`${getPillClasses({ hasError })} active:opacity-70`}
    >
      {art && <Art name={art} size={24} />}
      <Text color={valueLabel ? 'text' : 'text-muted'} numberOfLines={3} className="flex-1 py-1">
        {text}
      </Text>
      <Icon name={icon} size={20} />
    </Pressable>
  );
}
