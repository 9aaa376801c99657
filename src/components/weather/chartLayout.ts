import { addBusinessDays, getBusinessDate, getBusinessDayStart } from '../../../domain/date';
import { type ForecastHour, HOUR_MS } from '../../../domain/weather';
import { getTemperatureRange, hasRain } from './forecastSummary';

export const CHART_HEIGHT = 108;
/** The margins above and below the curve hold its labels, and the lower one also the rain bars. */
const CURVE_TOP = 22;
const CURVE_BOTTOM = 58;
const MAX_BAR_HEIGHT = 28;
const MIN_BAR_HEIGHT = 3;
const BAR_WIDTH_RATIO = 0.7;
/** The smallest ranges that the scales show, so that drizzle or a change of 1 °C looks small. */
const MIN_TEMPERATURE_RANGE_C = 6;
const MIN_RAIN_RANGE_MM = 3;
/** The smallest distance between two labels, and between a time label and "Now". */
const MIN_LABEL_DISTANCE = 46;
const TICK_MARGIN_END = 16;
const DAY_HOUR_COUNT = 24;

export interface TemperaturePoint {
  x: number;
  y: number;
  temperatureC: number;
}

export interface RainBar {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface TemperatureLabel extends TemperaturePoint {
  isHigh: boolean;
}

export interface TimeTick {
  x: number;
  businessDate: string;
  hourOfDay: number;
}

export function getTemperaturePoints(hours: ForecastHour[], width: number): TemperaturePoint[] {
  const { minC, maxC } = getTemperatureRange(hours);
  const rangeC = Math.max(maxC - minC, MIN_TEMPERATURE_RANGE_C);
  const topC = (minC + maxC + rangeC) / 2;
  return hours.map((hour, index) => ({
    x: ((index + 0.5) / hours.length) * width,
    y: CURVE_TOP + ((topC - hour.temp_c) / rangeC) * (CURVE_BOTTOM - CURVE_TOP),
    temperatureC: hour.temp_c,
  }));
}

function findExtremes(points: TemperaturePoint[]): TemperatureLabel[] {
  const sortedPoints = [...points].sort((left, right) => right.temperatureC - left.temperatureC);
  const [high, low] = [sortedPoints[0], sortedPoints.at(-1)];
  return high && low
    ? [
        { ...high, isHigh: true },
        { ...low, isHigh: false },
      ]
    : [];
}

/** Labels the overall high and low, then those of each 24 hours that overlap no other label. */
export function getTemperatureLabels(points: TemperaturePoint[]): TemperatureLabel[] {
  const periods = [points, points.slice(0, DAY_HOUR_COUNT), points.slice(DAY_HOUR_COUNT)];
  const labels: TemperatureLabel[] = [];
  for (const candidate of periods.flatMap(findExtremes)) {
    const overlapsLabel = labels.some(
      ({ x, isHigh }) => isHigh === candidate.isHigh && Math.abs(x - candidate.x) < MIN_LABEL_DISTANCE,
    );
    if (!overlapsLabel) labels.push(candidate);
  }
  return labels;
}

/** Returns the SVG path of a Catmull-Rom spline through `points`. */
export function buildCurvePath(points: TemperaturePoint[]): string {
  const commands = points.map((end, index) => {
    const start = points[index - 1];
    if (!start) return `M${end.x},${end.y}`;
    const previous = points[index - 2] ?? start;
    const next = points[index + 1] ?? end;
    const firstControl = [start.x + (end.x - previous.x) / 6, start.y + (end.y - previous.y) / 6];
    const secondControl = [end.x - (next.x - start.x) / 6, end.y - (next.y - start.y) / 6];
    return `C${firstControl.join()} ${secondControl.join()} ${end.x},${end.y}`;
  });
  return commands.join(' ');
}

export function getRainBars(hours: ForecastHour[], width: number): RainBar[] {
  const hourWidth = width / hours.length;
  const rangeMm = Math.max(MIN_RAIN_RANGE_MM, ...hours.map((hour) => hour.rain_mm));
  return hours.flatMap((hour, index) => {
    if (!hasRain(hour)) return [];
    const height = Math.max(MIN_BAR_HEIGHT, (hour.rain_mm / rangeMm) * MAX_BAR_HEIGHT);
    const x = (index + (1 - BAR_WIDTH_RATIO) / 2) * hourWidth;
    return [{ x, y: CHART_HEIGHT - height, width: hourWidth * BAR_WIDTH_RATIO, height }];
  });
}

export function getTimeTicks(hours: ForecastHour[], width: number): TimeTick[] {
  const [firstHour] = hours;
  if (!firstHour) return [];
  const start = new Date(firstHour.t);
  const hourWidth = width / hours.length;
  const tickHours = 6 * hourWidth >= MIN_LABEL_DISTANCE ? [0, 6, 12, 18] : [0, 12];
  return [0, 1, 2]
    .map((dayOffset) => addBusinessDays(getBusinessDate(start), dayOffset))
    .flatMap((businessDate) => {
      const x = ((getBusinessDayStart(businessDate).getTime() - start.getTime()) / HOUR_MS) * hourWidth;
      return tickHours.map((hourOfDay) => ({ x: x + hourOfDay * hourWidth, businessDate, hourOfDay }));
    })
    .filter(({ x }) => x >= MIN_LABEL_DISTANCE && x <= width - TICK_MARGIN_END);
}
