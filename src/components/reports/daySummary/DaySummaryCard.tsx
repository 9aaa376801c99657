import type { ReactNode } from 'react';
import { View } from 'react-native';

import { joinDetails } from '../../../i18n/format';
import { Banner } from '../../common/Banner';
import { Text } from '../../common/Text';
import { SummaryTable } from '../collections/SummaryTable';
import type { DaySummaryContent, DaySummaryEntry } from './getDaySummaryContent';

function EntryRow({ label, value, details }: DaySummaryEntry): ReactNode {
  return (
    <View accessible>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text className="shrink">{label}</Text>
        <Text variant="strong" className="grow text-right">
          {value}
        </Text>
      </View>
      <Text variant="secondary">{details}</Text>
    </View>
  );
}

export function DaySummaryCard({ content }: { content: DaySummaryContent }): ReactNode {
  return (
    <View className="gap-3 rounded-2xl border border-border-strong p-4" testID="day-summary">
      <View>
        <Text variant="secondary">{content.organisationName}</Text>
        <Text variant="title">{content.agentName}</Text>
        <Text variant="label">{joinDetails(content.title, content.date)}</Text>
      </View>
      {content.warnings.map((warning) => (
        <Banner key={warning} tone="warning" message={warning} />
      ))}
      <SummaryTable lines={content.lines} total={content.total} />
      {content.sections.map(({ title, entries }) => (
        <View key={title} className="gap-1.5 rounded-xl bg-input-background px-3 py-2">
          <Text role="heading" variant="label" color="text-muted">
            {title}
          </Text>
          {entries.map((entry, index) => (
            <EntryRow key={index} {...entry} />
          ))}
        </View>
      ))}
      <Text variant="secondary">{content.footnote}</Text>
    </View>
  );
}
