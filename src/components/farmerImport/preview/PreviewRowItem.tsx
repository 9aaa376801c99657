import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinDetails } from '../../../i18n/format';
import type { ColorName } from '../../../theme';
import { Text } from '../../common/Text';
import { listRowNotes } from './describePreviewRow';
import type { PreviewRow } from './previewGroups';

const noteColors: Record<PreviewRow['kind'], ColorName> = {
  new: 'text-muted',
  unchanged: 'text-muted',
  update: 'info',
  duplicate: 'warning',
  possibleDuplicate: 'warning',
  error: 'danger',
};

export function PreviewRowItem({ row }: { row: PreviewRow }): ReactNode {
  const { t } = useTranslation();
  const name = row.kind === 'error' ? row.name : row.fields.name;
  return (
    <View accessible className="flex-row items-start gap-3 border-b border-border py-2.5">
      <View className="mt-0.5 min-w-[52px] items-center rounded-xl bg-input-background px-1.5 py-0.5">
        <Text variant="caption" color="text-muted">
          {t('farmerImport.preview.row')}
        </Text>
        <Text variant="label">{row.row_number}</Text>
      </View>
      <View className="flex-1">
        <Text variant="strong">{name || t('farmerImport.preview.noName')}</Text>
        {row.kind !== 'error' && (
          <Text variant="secondary">{joinDetails(row.fields.member_code, row.fields.village)}</Text>
        )}
        {listRowNotes(row).map((note) => (
          <Text key={note} variant="secondary" color={noteColors[row.kind]}>
            {note}
          </Text>
        ))}
      </View>
    </View>
  );
}
