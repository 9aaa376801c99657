import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

function renderRepeated(count: number, item: ReactNode): ReactNode {
  return Array.from({ length: count }, (_, index) => <View key={index}>{item}</View>);
}

const row = (
  <View className="h-[72px] flex-row items-center gap-3">
    <View className="h-12 w-12 rounded-full bg-border-strong" />
    <View className="flex-1 gap-2">
      <View className="h-4 w-3/5 rounded-full bg-border-strong" />
      <View className="h-3 w-2/5 rounded-full bg-border-strong" />
    </View>
    <View className="h-4 w-16 rounded-full bg-border-strong" />
  </View>
);

const field = (
  <View className="mb-4 gap-2">
    <View className="h-3 w-1/4 rounded-full bg-border-strong" />
    <View className="h-field rounded-full bg-border-strong" />
  </View>
);

const shapes = {
  row,
  list: renderRepeated(7, row),
  form: renderRepeated(4, field),
  chart: <View className="h-56 rounded-2xl bg-border-strong" />,
  detail: (
    <>
      <View className="mb-3 h-56 rounded-2xl bg-border-strong" />
      {renderRepeated(3, row)}
    </>
  ),
};

export type SkeletonShape = keyof typeof shapes;

/** Stands in for content while it loads, in the shape of that content. */
export function Skeleton({ shape }: { shape: SkeletonShape }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="opacity-50">
      {shapes[shape]}
    </View>
  );
}
