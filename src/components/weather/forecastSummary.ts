import { getBusinessTime } from '../../../domain/date';
import type { ForecastHour } from '../../../domain/weather';
import type { ArtName } from '../common/Art';

/** Less than this is a trace, which a rain gauge does not record. */
const MIN_RAIN_MM = 0.1;
/** This many consecutive dry hours end a rain event. */
const RAIN_EVENT_GAP_HOUR_COUNT = 3;
const CLOUDY_HOUR_COUNT_BEFORE_RAIN = 6;
const DAYLIGHT = { start: '06:00', end: '18:30' };

export interface RainEvent {
  startsAt: string;
  isInProgress: boolean;
  totalMm: number;
}

export function hasRain(hour: ForecastHour): boolean {
  return hour.rain_mm >= MIN_RAIN_MM;
}

export function sumRainMm(hours: ForecastHour[]): number {
  return hours.filter(hasRain).reduce((total, hour) => total + hour.rain_mm, 0);
}

export function getTemperatureRange(hours: ForecastHour[]): { minC: number; maxC: number } {
  const temperatures = hours.map((hour) => hour.temp_c);
  return { minC: Math.min(...temperatures), maxC: Math.max(...temperatures) };
}

export function findNextRainEvent(hours: ForecastHour[]): RainEvent | undefined {
  const firstHour = hours.find(hasRain);
  if (!firstHour) return undefined;
  const startIndex = hours.indexOf(firstHour);
  const endIndex = hours.findIndex(
    (_, index) => index > startIndex && !hours.slice(index, index + RAIN_EVENT_GAP_HOUR_COUNT).some(hasRain),
  );
  return {
    startsAt: firstHour.t,
    isInProgress: startIndex === 0,
    totalMm: sumRainMm(hours.slice(startIndex, endIndex === -1 ? undefined : endIndex)),
  };
}

/** The forecast has no cloud cover, so the art follows rain and the time of day. */
export function getWeatherArtName(hours: ForecastHour[], now: Date): ArtName {
  const rainIndex = hours.findIndex(hasRain);
  if (rainIndex === 0) return 'rainCloud';
  const time = getBusinessTime(now);
  if (time < DAYLIGHT.start || time >= DAYLIGHT.end) return 'moon';
  return rainIndex > 0 && rainIndex <= CLOUDY_HOUR_COUNT_BEFORE_RAIN ? 'sunBehindCloud' : 'sun';
}
