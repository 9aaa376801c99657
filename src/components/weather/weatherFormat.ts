import { t } from 'i18next';

import { addBusinessDays, getBusinessDate } from '../../../domain/date';
import type { ForecastHour } from '../../../domain/weather';
import { formatTime } from '../../i18n/format';
import { formatNumber } from '../../i18n/numberFormat';
import { findNextRainEvent, getTemperatureRange, sumRainMm } from './forecastSummary';

export function formatTemperature(temperatureC: number): string {
  return `${formatNumber(Math.round(temperatureC))}°`;
}

/** Keeps one decimal place below 10 mm. */
export function formatRain(rainMm: number): string {
  return t('weather.millimetres', { value: formatNumber(rainMm.toFixed(rainMm < 10 ? 1 : 0)) });
}

export function describeNextRain(hours: ForecastHour[], today: string): string {
  const event = findNextRainEvent(hours);
  if (!event) return t('weather.nextRain.none');
  const values = { amount: formatRain(event.totalMm), time: formatTime(event.startsAt) };
  if (event.isInProgress) return t('weather.nextRain.now', values);
  const date = getBusinessDate(new Date(event.startsAt));
  if (date === today) return t('weather.nextRain.today', values);
  if (date === addBusinessDays(today, 1)) return t('weather.nextRain.tomorrow', values);
  return t('weather.nextRain.dayAfterTomorrow', values);
}

/** The text that a screen reader announces for the chart. */
export function describeChart(hours: ForecastHour[]): string {
  const { minC, maxC } = getTemperatureRange(hours);
  return t('weather.chartSummary', {
    low: formatTemperature(minC),
    high: formatTemperature(maxC),
    amount: formatRain(sumRainMm(hours)),
  });
}
