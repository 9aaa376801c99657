import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Text } from '../common/Text';

export const reportSections = ['collections', 'stock', 'harvest'] as const;
export type ReportSection = (typeof reportSections)[number];

interface SectionTabsProps {
  value: ReportSection;
  onChange: (section: ReportSection) => void;
}

export function SectionTabs({ value, onChange }: SectionTabsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="tablist" className="-mt-2 flex-row border-b border-border">
      {reportSections.map((section) => (
        <Pressable
          key={section}
          role="tab"
          aria-selected={section === value}
          onPress={() => onChange(section)}
          // eslint-disable-next-line no-restricted-syntax -- the row does not wrap, and each tab is flexible
          className={`min-h-touch shrink grow justify-center border-b-[3px] px-1 active:opacity-70 ${section === value ? 'border-accent' : 'border-transparent'}`}
        >
          <Text variant="strong" color={section === value ? 'accent' : 'text-muted'} className="text-center">
            {t(`reports.sections.${section}`)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
