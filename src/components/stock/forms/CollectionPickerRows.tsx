import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { getBusinessDate } from '../../../../domain/date';
import type { CollectionListItem } from '../../../database/repositories/collectionQueries';
import { Art, type ArtName } from '../../common/Art';
import { Icon, type IconName } from '../../common/Icon';
import { Text } from '../../common/Text';

/** The collections of one collection point and day. */
export interface CollectionGroup {
  key: string;
  date: string;
  pointName: string;
  items: CollectionListItem[];
}

export type PickerRow = CollectionGroup | CollectionListItem;

/** Puts each group before its collections. `items` are newest first, and so are the groups. */
export function buildPickerRows(items: CollectionListItem[]): PickerRow[] {
  const groupsByKey = new Map<string, CollectionGroup>();
  for (const item of items) {
    const date = getBusinessDate(new Date(item.collection.collected_at));
    const key = `${date} ${item.collection.collection_point_id}`;
    const group = groupsByKey.get(key) ?? { key, date, pointName: item.collection.point_name, items: [] };
    group.items.push(item);
    groupsByKey.set(key, group);
  }
  return [...groupsByKey.values()].flatMap((group) => [group, ...group.items]);
}

export type CheckState = boolean | 'mixed';

function getCheckIcon(state: CheckState): IconName {
  if (state === 'mixed') return 'minus-box';
  return state ? 'checkbox-marked' : 'checkbox-blank-outline';
}

interface CheckRowProps {
  state: CheckState;
  onPress: () => void;
  title: string;
  subtitle: string;
  isHeading?: boolean;
  art?: ArtName;
  quantity: string;
}

export function CheckRow({
  state,
  onPress,
  title,
  subtitle,
  isHeading,
  art,
  quantity,
}: CheckRowProps): ReactNode {
  return (
    <Pressable
      role="checkbox"
      aria-checked={state}
      onPress={onPress}
      className={`flex-row items-center gap-3 px-3 py-2 active:opacity-60 ${isHeading ? 'mt-2 rounded-2xl bg-input-background' : 'min-h-[68px] border-b border-border'}`}
    >
      <Icon name={getCheckIcon(state)} size={26} color={state ? 'accent' : 'text-muted'} />
      <View className="flex-1">
        <View className="flex-row flex-wrap justify-end gap-x-2">
          <Text variant="strong" className="max-w-full grow">
            {title}
          </Text>
          <Text variant="strong">{quantity}</Text>
        </View>
        <View className="flex-row items-center gap-2">
          {art && <Art name={art} size={26} />}
          <Text variant="secondary" className="flex-1">
            {subtitle}
          </Text>
        </View>
      </View>
    </Pressable>
  );
}
