import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { listWrites, type RowPlan } from '../../../../domain/farmerImport/planImport';
import { formatNumber } from '../../../i18n/numberFormat';
import type { ImportPreview } from '../../../services/farmerImport/loadImportPreview';
import { Button } from '../../common/Button';
import { Icon } from '../../common/Icon';
import { ListScreen } from '../../common/ListScreen';
import { Text } from '../../common/Text';
import { useBackHandler } from '../useBackHandler';
import { FileSummaryCard } from './FileSummaryCard';
import { GroupTabs } from './GroupTabs';
import { type GroupName, groupNames, groupPreviewRows } from './previewGroups';
import { PreviewRowItem } from './PreviewRowItem';

const CONTENT_STYLE = { paddingHorizontal: 20, paddingBottom: 16 };
/** Each group is a different list, so no row can serve as a scroll anchor. */
const SCROLL_ANCHORING = { disabled: true };

interface ImportPreviewPageProps {
  preview: ImportPreview;
  onEditMapping: () => void;
  onConfirm: (writes: RowPlan[]) => void;
  onBack: () => void;
}

export function ImportPreviewPage({
  preview,
  onEditMapping,
  onConfirm,
  onBack,
}: ImportPreviewPageProps): ReactNode {
  const { t } = useTranslation();

  const groups = useMemo(() => groupPreviewRows(preview), [preview]);
  const [group, setGroup] = useState<GroupName>(groupNames.find((name) => groups[name].length > 0) ?? 'new');
  const [includesPossibleDuplicates, setIncludesPossibleDuplicates] = useState(false);
  useBackHandler(onBack);

  const writes = listWrites(preview.plans, includesPossibleDuplicates);
  const possibleDuplicateCount = groups.duplicate.filter((row) => row.kind === 'possibleDuplicate').length;
  const omittedCount = preview.plans.length + groups.error.length - writes.length;

  const header = (
    <View className="gap-3 pb-1 pt-1">
      <FileSummaryCard preview={preview} onEditMapping={onEditMapping} />
      <GroupTabs groups={groups} selectedGroup={group} onSelect={setGroup} />
      {groups[group].length > 0 && (
        <Text variant="secondary">{t(`farmerImport.preview.groupHints.${group}`)}</Text>
      )}
      {group === 'duplicate' && possibleDuplicateCount > 0 && (
        <Pressable
          role="checkbox"
          aria-checked={includesPossibleDuplicates}
          onPress={() => setIncludesPossibleDuplicates(!includesPossibleDuplicates)}
          className="min-h-touch flex-row items-center gap-3 rounded-2xl bg-input-background px-3.5 py-2 active:opacity-70"
        >
          <Icon
            name={includesPossibleDuplicates ? 'checkbox-marked' : 'checkbox-blank-outline'}
            color="accent"
          />
          <Text variant="label" className="flex-1">
            {t('farmerImport.preview.includePossibleDuplicates', {
              count: possibleDuplicateCount,
              total: formatNumber(possibleDuplicateCount),
            })}
          </Text>
        </Pressable>
      )}
    </View>
  );

  const footer =
    writes.length === 0 ? (
      <>
        <Text variant="label" className="text-center">
          {t('farmerImport.preview.nothingToImport')}
        </Text>
        <Button variant="outline" label={t('farmerImport.chooseAnother')} onPress={onBack} />
      </>
    ) : (
      <>
        {omittedCount > 0 && (
          <Text variant="secondary" className="text-center">
            {t('farmerImport.preview.omittedCount', {
              count: omittedCount,
              total: formatNumber(omittedCount),
            })}
          </Text>
        )}
        <Button
          label={t('farmerImport.preview.confirm', {
            count: writes.length,
            total: formatNumber(writes.length),
          })}
          onPress={() => onConfirm(writes)}
        />
      </>
    );

  return (
    <ListScreen title={t('farmerImport.preview.title')} footer={footer}>
      <FlashList
        data={groups[group]}
        keyExtractor={(row) => String(row.row_number)}
        renderItem={({ item }) => <PreviewRowItem row={item} />}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <Text color="text-muted" className="py-10 text-center">
            {t('farmerImport.preview.emptyGroup')}
          </Text>
        }
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        contentContainerStyle={CONTENT_STYLE}
      />
    </ListScreen>
  );
}
