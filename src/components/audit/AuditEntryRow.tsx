import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { formatDateTime, joinDetails } from '../../i18n/format';
import { ArtDisc } from '../common/Art';
import { Badge } from '../common/Badge';
import { useToday } from '../common/hooks/useToday';
import { Text } from '../common/Text';
import { describeTable } from './auditedTables';
import type { DescribedEntry } from './useAuditEntries';

const SUMMARY_VALUE_COUNT = 3;
const actionTones = { created: 'success', updated: 'info', superseded: 'warning' } as const;

interface AuditEntryRowProps extends DescribedEntry {
  /** Opens the record's history. A row without it is in that history, and also shows a new row's values. */
  onPress?: () => void;
}

export function AuditEntryRow({ entry, memberName, changes, onPress }: AuditEntryRowProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { label, art } = describeTable(entry.table_name);
  const showsChanges = entry.action !== 'created' || !onPress;
  // Without a label, only its first values tell a new row from its neighbours.
  const summary =
    showsChanges || entry.row_label
      ? ''
      : joinDetails(...changes.slice(0, SUMMARY_VALUE_COUNT).map((change) => change.newText));

  return (
    <Pressable
      role={onPress && 'button'}
      disabled={!onPress}
      onPress={onPress}
      className="flex-row gap-3 border-b border-border py-3 active:opacity-60"
    >
      <ArtDisc name={art} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="strong" className="max-w-full grow">
            {entry.row_label ?? label}
          </Text>
          <Badge tone={actionTones[entry.action]} label={t(`audit.actions.${entry.action}`)} />
        </View>
        {summary !== '' && (
          <Text variant="secondary" color="text">
            {summary}
          </Text>
        )}
        <Text variant="secondary">
          {joinDetails(entry.row_label && label, formatDateTime(entry.created_at, today))}
        </Text>
        <Text variant="secondary">
          {joinDetails(
            entry.member_id ? memberName : t('audit.operator'),
            entry.agent_short_id && t('devices.name', { shortId: entry.agent_short_id }),
          )}
        </Text>
        {entry.action === 'superseded' && (
          <Text variant="secondary" color="warning">
            {t('audit.supersededNote')}
          </Text>
        )}
        {showsChanges && changes.length > 0 && (
          <View className="mt-1 gap-0.5 rounded-xl bg-input-background px-3 py-2">
            {changes.map((change) => (
              <Text key={change.label} variant="secondary">
                {`${change.label}: `}
                {change.previousText !== undefined && `${change.previousText} → `}
                <Text variant="label">{change.newText}</Text>
              </Text>
            ))}
          </View>
        )}
      </View>
    </Pressable>
  );
}
