import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';

import { type ColorName, colors } from '../../../theme';
import { Text } from '../../common/Text';

const RADIUS = { outer: 56, inner: 34 };
const SERIES_COLORS: ColorName[] = ['accent', 'info', 'temperature', 'rain', 'highlight'];
const REMAINDER_COLOR = 'border-strong';

export const SERIES_COUNT = SERIES_COLORS.length;

export interface Share {
  label: string;
  value: number;
}

export function getSeriesColor(index: number): ColorName {
  return SERIES_COLORS[index] ?? REMAINDER_COLOR;
}

function formatPercent(fraction: number): string {
  return fraction > 0 && fraction < 0.005 ? '<1%' : `${Math.round(fraction * 100)}%`;
}

function sumValues(shares: Share[]): number {
  return shares.reduce((sum, share) => sum + share.value, 0);
}

/** A doughnut and its legend. `shares` come largest first, and those beyond the series colours are merged. */
export function ShareChart({ shares }: { shares: Share[] }): ReactNode {
  const { t } = useTranslation();
  const total = sumValues(shares);
  if (shares.length < 2 || total === 0) return null;

  const slices = shares.slice(0, SERIES_COUNT);
  if (shares.length > SERIES_COUNT)
    slices.push({ label: t('reports.others'), value: sumValues(shares.slice(SERIES_COUNT)) });
  const description = slices.map(({ label, value }) => `${label} ${formatPercent(value / total)}`).join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      className="flex-row flex-wrap items-center justify-center gap-x-4 gap-y-2 py-1"
    >
      {/* The library wraps the chart in an unnamed button. */}
      <View aria-hidden style={{ pointerEvents: 'none' }}>
        <PieChart
          donut
          radius={RADIUS.outer}
          innerRadius={RADIUS.inner}
          strokeWidth={2}
          strokeColor={colors.white}
          data={slices.map(({ value }, index) => ({ value, color: colors[getSeriesColor(index)] }))}
        />
      </View>
      <View className="max-w-full grow basis-36">
        {slices.map(({ label, value }, index) => (
          <View key={index} className="flex-row items-center gap-2">
            <View
              className="h-2.5 w-2.5 rounded-full"
              style={{ backgroundColor: colors[getSeriesColor(index)] }}
            />
            <Text variant="secondary" color="text" className="flex-1">
              {label}
            </Text>
            <Text variant="label">{formatPercent(value / total)}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}
