import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { formatNumber } from '../../../i18n/numberFormat';
import { colors } from '../../../theme';
import { Text } from '../../common/Text';
import { tones } from '../../common/tones';
import { type GroupName, groupNames, groupTones, type PreviewGroups } from './previewGroups';

interface GroupTabsProps {
  groups: PreviewGroups;
  selectedGroup: GroupName;
  onSelect: (group: GroupName) => void;
}

/** The row count of each group, which also selects the group that the list shows. */
export function GroupTabs({ groups, selectedGroup, onSelect }: GroupTabsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="tablist" className="flex-row flex-wrap gap-1.5">
      {groupNames.map((group) => {
        const rowCount = groups[group].length;
        const { color, backgroundClass } = tones[rowCount > 0 ? groupTones[group] : 'neutral'];
        const label = t(`farmerImport.preview.groups.${group}`);
        const isSelected = group === selectedGroup;
        return (
          <Pressable
            key={group}
            role="tab"
            aria-selected={isSelected}
            aria-label={`${label}: ${formatNumber(rowCount)}`}
            onPress={() => onSelect(group)}
            className={`min-w-touch grow items-center rounded-2xl border-2 px-1 py-1.5 active:opacity-70 ${backgroundClass}`}
            style={{ borderColor: isSelected ? colors[color] : colors.transparent }}
          >
            <Text variant="title" color={color}>
              {formatNumber(rowCount)}
            </Text>
            <Text variant="caption" color={color}>
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
