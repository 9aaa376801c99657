import { buildForecastHours } from '../../../test/support/buildForecastHours';
import { findNextRainEvent, getWeatherArtName } from './forecastSummary';

const START = '2027-01-10T04:30:00.000Z';

describe('findNextRainEvent', () => {
  it('ignores a trace of rain', () => {
    expect(findNextRainEvent(buildForecastHours(START, { 5: { rain_mm: 0.05 } }))).toBeUndefined();
  });

  it('continues across two dry hours', () => {
    const hours = buildForecastHours(START, { 5: { rain_mm: 1 }, 8: { rain_mm: 2 } });
    expect(findNextRainEvent(hours).totalMm).toBe(3);
  });

  it('ends after three dry hours', () => {
    const hours = buildForecastHours(START, { 5: { rain_mm: 1 }, 9: { rain_mm: 2 } });
    expect(findNextRainEvent(hours).totalMm).toBe(1);
  });

  it('includes the last hour of the forecast', () => {
    const hours = buildForecastHours(START, { 46: { rain_mm: 1 }, 47: { rain_mm: 2 } });
    expect(findNextRainEvent(hours).totalMm).toBe(3);
  });
});

describe('getWeatherArtName', () => {
  it.each([
    ['sun', '10:00', 7],
    ['sunBehindCloud', '10:00', 6],
    ['moon', '21:00', 6],
    ['rainCloud', '21:00', 0],
  ])('is %s at %s with rain in %i hours', (expectedName, time, rainIndex) => {
    const now = `2027-01-10T${time}+05:30`;
    const hours = buildForecastHours(now, { [rainIndex]: { rain_mm: 1 } });
    expect(getWeatherArtName(hours, new Date(now))).toBe(expectedName);
  });
});
