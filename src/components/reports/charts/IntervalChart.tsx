import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';

import type { DateRange } from '../../../../domain/date';
import { type CalendarUnit, containsDate } from '../../../../domain/reports/period';
import { formatDateRange } from '../../../i18n/format';
import { useToday } from '../../common/hooks/useToday';
import { SectionHeader } from '../../common/SectionHeader';
import { Text } from '../../common/Text';
import { chooseChartScale, formatScaledValue, getAxisLabels, type Measure } from '../reportFormat';
import { ChartCard } from './ChartCard';

const BAR_HEIGHT = { minimum: 3, maximum: 108 };
/** Below this window width, a card leaves a week's columns too narrow to tap, so the chart has none. */
const MIN_WIDTH_FOR_CARD = 386;
/** The window's width minus the chart's. It sizes the first frame, before the chart is measured. */
const ESTIMATED_CHART_INSET = 50;
const MIN_COLUMN_WIDTH = 48;
/** The longest label of a column, at a font scale of 1. */
const LABEL_WIDTH = 36;

/** When the columns do not fit `chartWidth`, half of one shows at the edge, which tells the user to scroll. */
function getColumnWidth(barCount: number, chartWidth: number, fontScale: number): number {
  const minWidth = Math.max(MIN_COLUMN_WIDTH, LABEL_WIDTH * fontScale);
  if (barCount * minWidth <= chartWidth) return chartWidth / barCount;
  return chartWidth / (Math.max(1, Math.floor(chartWidth / minWidth - 0.5)) + 0.5);
}

export interface IntervalBar {
  dateRange: DateRange;
  /** In kg or rupees. */
  value: string;
  /** The exact figures, for a screen reader. */
  description: string;
}

interface IntervalChartProps {
  bars: IntervalBar[];
  unit: CalendarUnit;
  measure: Measure;
  /** The end that a chart which scrolls shows first. */
  initialEdge: 'start' | 'end';
  onSelect: (dateRange: DateRange) => void;
}

/** A column chart over time. Each whole column is a labelled button, which gifted-charts' bars cannot be. */
export function IntervalChart({ bars, unit, measure, initialEdge, onSelect }: IntervalChartProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const [chartWidth, setChartWidth] = useState(windowWidth - ESTIMATED_CHART_INSET);
  const values = bars.map((bar) => bar.value);
  const scale = chooseChartScale(measure, values);
  const maximumValue = Math.max(1, ...values.map(Number));
  const columnWidth = getColumnWidth(bars.length, chartWidth, fontScale);

  function renderColumn({ dateRange, value, description }: IntervalBar): ReactNode {
    const isCurrent = containsDate(dateRange, today);
    const [firstLabel, secondLabel] = getAxisLabels(dateRange, unit, bars.length);
    const height = Math.max(BAR_HEIGHT.minimum, (Number(value) / maximumValue) * BAR_HEIGHT.maximum);
    return (
      <Pressable
        key={dateRange.from}
        role="button"
        aria-label={`${formatDateRange(dateRange)}: ${description}`}
        onPress={() => onSelect(dateRange)}
        className="items-center justify-end rounded-xl py-1 active:bg-input-background"
        style={{ width: columnWidth }}
      >
        <Text variant="caption" color={Number(value) > 0 ? 'text' : 'text-muted'} numberOfLines={1}>
          {formatScaledValue(value, scale)}
        </Text>
        <View
          className={`mb-1 w-2/3 max-w-12 rounded-lg ${isCurrent ? 'bg-accent' : 'bg-chart-bar'}`}
          style={{ height }}
        />
        <Text variant="caption" color={isCurrent ? 'accent' : 'text'} numberOfLines={1} adjustsFontSizeToFit>
          {firstLabel}
        </Text>
        <Text variant="caption" color="text-muted" numberOfLines={1} adjustsFontSizeToFit className="-mt-0.5">
          {secondLabel}
        </Text>
      </Pressable>
    );
  }

  const title = t(`reports.chartTitles.${unit}`, { scale: t(`reports.scales.${scale.name}`) });
  const hasCard = windowWidth >= MIN_WIDTH_FOR_CARD;
  const columns = (
    <ScrollView
      ref={scrollRef}
      horizontal
      className={hasCard ? '-mx-3' : '-mx-2'}
      onLayout={(event) => setChartWidth(event.nativeEvent.layout.width)}
      onContentSizeChange={() => initialEdge === 'end' && scrollRef.current?.scrollToEnd({ animated: false })}
    >
      {bars.map(renderColumn)}
    </ScrollView>
  );

  if (hasCard) return <ChartCard title={title}>{columns}</ChartCard>;
  return (
    <View>
      <SectionHeader title={title} />
      {columns}
    </View>
  );
}
