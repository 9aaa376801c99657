import type { ReactNode } from 'react';
import { View } from 'react-native';

import { listVillageSuggestions } from '../../database/repositories/farmerRepository';
import { Chip } from '../common/Chips';
import { useLocalQuery } from '../common/hooks/useLocalQuery';

export function VillageSuggestions({
  typedText,
  onSelect,
}: {
  typedText: string;
  onSelect: (village: string) => void;
}): ReactNode {
  const { data: villages } = useLocalQuery(
    ['villageSuggestions', typedText],
    (db) => listVillageSuggestions(db, typedText),
    {
      keepsPreviousData: true,
    },
  );
  if (!villages?.length || villages.includes(typedText)) return null;
  return (
    <View className="-mt-2 flex-row flex-wrap gap-x-2">
      {villages.map((village) => (
        <Chip key={village} label={village} onPress={() => onSelect(village)} />
      ))}
    </View>
  );
}
