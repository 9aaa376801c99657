import { addBusinessDays, getBusinessDate, getBusinessDayStart } from '../../../domain/date';
import { type ForecastHour, HOUR_MS } from '../../../domain/weather';
import { getTemperatureRange, hasRain } from './forecastSummary';

export const CHART_HEIGHT = 104;
/** The margins above and below the curve hold its labels, and the lower one also the rain bars. */
const CURVE_TOP = 22;
const CURVE_BOTTOM = 64;
const MAX_BAR_HEIGHT = 34;
const MIN_BAR_HEIGHT = 3;
const BAR_WIDTH_RATIO = 0.7;
/** The smallest ranges that the scales show, so that drizzle or a change of 1 °C looks small. */
const MIN_TEMPERATURE_RANGE_C = 6;
const MIN_RAIN_RANGE_MM = 3;
/** Keeps a time label clear of "Now" and inside the chart. */
const TICK_MARGIN_START = 46;
const TICK_MARGIN_END = 16;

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

/** Midnight or noon of `businessDate`. */
export interface TimeTick {
  x: number;
  businessDate: string;
  isMidnight: boolean;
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
  return [0, 1, 2]
    .map((dayOffset) => addBusinessDays(getBusinessDate(start), dayOffset))
    .flatMap((businessDate) => {
      const x = ((getBusinessDayStart(businessDate).getTime() - start.getTime()) / HOUR_MS) * hourWidth;
      return [
        { x, businessDate, isMidnight: true },
        { x: x + 12 * hourWidth, businessDate, isMidnight: false },
      ];
    })
    .filter(({ x }) => x >= TICK_MARGIN_START && x <= width - TICK_MARGIN_END);
}
