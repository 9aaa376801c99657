import type { ReactNode } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Art, type ArtName } from '../../common/Art';
import { Badge } from '../../common/Badge';
import { Column } from '../../common/Column';
import { DetailRow } from '../../common/DetailRow';
import { Text } from '../../common/Text';
import { AmountLineRow } from '../AmountLineRow';
import type { ReceiptContent } from './getReceiptContent';

export function ReceiptCard({ content, art }: { content: ReceiptContent; art: ArtName }): ReactNode {
  const isVoid = content.voidNotice !== null;
  return (
    <View className="gap-3 rounded-2xl border border-border-strong p-4" testID="receipt">
      {isVoid && (
        <View className="rounded-xl border-2 border-danger px-3 py-2">
          <Text variant="strong" color="danger" className="text-center">
            {content.voidNotice}
          </Text>
        </View>
      )}
      <View className="flex-row gap-3">
        <View className="flex-1">
          <Text variant="strong">{content.organisationName}</Text>
          <Text variant="secondary">{content.organisationAddress}</Text>
          <Text variant="label" selectable className="mt-1">
            {content.receiptNumber}
          </Text>
          <Text variant="secondary">{content.issuedAt}</Text>
        </View>
        <QRCode value={content.receiptNumber} size={80} />
      </View>
      <View className="flex-row flex-wrap gap-2">
        {content.parties.map(({ label, name, details }) => (
          <Column key={label} minWidth={136}>
            <View accessible className="grow rounded-xl border border-border-strong px-3 py-2">
              <Text variant="secondary">{label}</Text>
              <Text variant="strong">{name}</Text>
              <Text variant="secondary">{details}</Text>
            </View>
          </Column>
        ))}
      </View>
      <View>
        <View className="mb-1 flex-row items-center gap-2">
          <Art name={art} size={26} />
          <Text variant="title" className="flex-1">
            {content.commodity}
          </Text>
          <Badge tone="success" label={content.grade} />
        </View>
        {content.lines.map((line) => (
          <DetailRow key={line.label} {...line} />
        ))}
      </View>
      {content.deductionLines.length > 0 && (
        <View className="border-t border-border-strong pt-2">
          {content.deductionLines.map((line) => (
            <AmountLineRow key={line.label} {...line} />
          ))}
        </View>
      )}
      <View
        accessible
        className="flex-row flex-wrap items-center justify-between gap-x-3 border-t border-border-strong pt-2"
      >
        <Text variant="title">{content.total.label}</Text>
        <Text
          variant="figure"
          color={isVoid ? 'text-muted' : 'text'}
          className={isVoid ? 'line-through' : ''}
        >
          {content.total.value}
        </Text>
        {content.total.note ? (
          <Text variant="secondary" className="w-full">
            {content.total.note}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
