import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DetailRow } from '../../common/DetailRow';
import { Text } from '../../common/Text';
import type { SummaryLines } from './summaryLines';

export function SummaryTable({ lines, total }: SummaryLines): ReactNode {
  return (
    <View>
      {lines.map((line) => (
        <DetailRow key={line.label} {...line} />
      ))}
      <View
        accessible
        className="mt-2 flex-row flex-wrap items-center justify-between gap-x-3 border-t border-border-strong pt-2"
      >
        <Text variant="title">{total.label}</Text>
        <Text variant="figure" color="accent" className="grow text-right">
          {total.value}
        </Text>
      </View>
    </View>
  );
}
