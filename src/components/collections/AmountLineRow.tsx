import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DetailRow } from '../common/DetailRow';
import { Text } from '../common/Text';
import type { AmountLine } from './deductionText';

export function AmountLineRow({ label, value, note }: AmountLine): ReactNode {
  return (
    <View>
      <DetailRow label={label} value={value} />
      {note ? (
        <Text variant="secondary" className="-mt-1 pl-3">
          {note}
        </Text>
      ) : null}
    </View>
  );
}
