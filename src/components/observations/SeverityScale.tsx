import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { severities } from '../../../domain/observation';
import { Text } from '../common/Text';

interface SeverityScaleProps {
  value: number;
  onChange: (severity: number) => void;
}

export function SeverityScale({ value, onChange }: SeverityScaleProps): ReactNode {
  return (
    <View role="radiogroup" className="flex-row gap-2">
      {severities.map((severity) => (
        <Pressable
          key={severity}
          role="radio"
          aria-checked={severity === value}
          onPress={() => onChange(severity)}
          className={`min-h-field flex-1 items-center justify-center rounded-full active:opacity-70 ${severity === value ? 'bg-button-background' : 'bg-input-background'}`}
        >
          <Text variant="title" color={severity === value ? 'white' : 'text'}>
            {severity}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
