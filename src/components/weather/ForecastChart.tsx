import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Line, Path, Rect } from 'react-native-svg';

import type { ForecastHour } from '../../../domain/weather';
import { formatWeekday } from '../../i18n/format';
import { colors } from '../../theme';
import { Text, type TextProps } from '../common/Text';
import {
  buildCurvePath,
  CHART_HEIGHT,
  getRainBars,
  getTemperatureLabels,
  getTemperaturePoints,
  getTimeTicks,
} from './chartLayout';
import { hasRain, sumRainMm } from './forecastSummary';
import { describeChart, formatRain, formatTemperature } from './weatherFormat';

const LABEL_WIDTH = 60;
const LABEL_HEIGHT = 22;
/** Labels have fixed positions and would overlap at a larger scale. */
const MAX_LABEL_FONT_SCALE = 1.15;

/** Text that is centred on `x`. It is not SVG text, which Android draws without Devanagari shaping. */
function ChartLabel({ x, top, ...props }: TextProps & { x: number; top: number }): ReactNode {
  return (
    <Text
      variant="caption"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      className="absolute text-center"
      style={{ top, left: x - LABEL_WIDTH / 2, width: LABEL_WIDTH }}
      {...props}
    />
  );
}

function Plot({ hours, width }: { hours: ForecastHour[]; width: number }): ReactNode {
  const { t } = useTranslation();
  const points = getTemperaturePoints(hours, width);
  const ticks = getTimeTicks(hours, width);
  const labels = getTemperatureLabels(points);

  return (
    <>
      <Svg width={width} height={CHART_HEIGHT + 1}>
        {ticks
          .filter((tick) => tick.hourOfDay === 0)
          .map(({ x }) => (
            <Line
              key={x}
              x1={x}
              x2={x}
              y1={8}
              y2={CHART_HEIGHT}
              stroke={colors['border-strong']}
              strokeDasharray="2 4"
            />
          ))}
        <Line x1={0} x2={width} y1={CHART_HEIGHT} y2={CHART_HEIGHT} stroke={colors['border-strong']} />
        {getRainBars(hours, width).map((bar) => (
          <Rect key={bar.x} {...bar} rx={2} fill={colors.rain} />
        ))}
        <Path
          d={buildCurvePath(points)}
          fill="none"
          stroke={colors.temperature}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
        {labels.map(({ x, y }, index) => (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={3}
            fill={colors.white}
            stroke={colors.temperature}
            strokeWidth={2}
          />
        ))}
      </Svg>
      {labels.map(({ x, y, temperatureC, isHigh }, index) => (
        <ChartLabel key={index} x={x} top={isHigh ? y - LABEL_HEIGHT : y + 3}>
          {formatTemperature(temperatureC)}
        </ChartLabel>
      ))}
      <Text
        variant="caption"
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        className="absolute left-0"
        style={{ top: CHART_HEIGHT + 2 }}
      >
        {t('weather.now')}
      </Text>
      {ticks.map(({ x, businessDate, hourOfDay }) => (
        <ChartLabel key={x} x={x} top={CHART_HEIGHT + 2} color={hourOfDay === 0 ? 'text' : 'text-muted'}>
          {hourOfDay === 0 ? formatWeekday(businessDate) : `${String(hourOfDay).padStart(2, '0')}:00`}
        </ChartLabel>
      ))}
    </>
  );
}

export const PLOT_HEIGHT = CHART_HEIGHT + LABEL_HEIGHT;

/** Temperature as a curve and rain as bars, over a time axis in Asia/Kolkata. */
export function ForecastChart({ hours }: { hours: ForecastHour[] }): ReactNode {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={describeChart(hours)}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <View style={{ height: PLOT_HEIGHT }}>{width > 0 && <Plot hours={hours} width={width} />}</View>
      {hours.some(hasRain) && (
        <View className="mt-1 flex-row items-center gap-2">
          <View className="h-3 w-1.5 rounded-sm" style={{ backgroundColor: colors.rain }} />
          <Text variant="secondary" className="shrink">
            {t('weather.totalRain', { amount: formatRain(sumRainMm(hours)) })}
          </Text>
        </View>
      )}
    </View>
  );
}
