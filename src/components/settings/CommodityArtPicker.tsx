import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { ArtDisc } from '../common/Art';
import { type CommodityArtName, commodityArtNames } from '../common/commodityArt';
import { FieldFrame } from '../common/form/FieldFrame';

interface CommodityArtPickerProps {
  value: string;
  onChange: (name: CommodityArtName) => void;
}

export function CommodityArtPicker({ value, onChange }: CommodityArtPickerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FieldFrame label={t('settings.commodities.picture')}>
      <View role="radiogroup" className="flex-row flex-wrap gap-y-1">
        {commodityArtNames.map((name) => (
          <Pressable
            key={name}
            role="radio"
            aria-label={t(`commodityArt.${name}`)}
            aria-checked={name === value}
            onPress={() => onChange(name)}
            className="w-1/5 items-center active:opacity-70"
          >
            <View
              className={`rounded-full border-[3px] ${name === value ? 'border-accent' : 'border-transparent'}`}
            >
              <ArtDisc name={name} />
            </View>
          </Pressable>
        ))}
      </View>
    </FieldFrame>
  );
}
