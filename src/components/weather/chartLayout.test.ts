import { buildForecastHours } from '../../../test/support/buildForecastHours';
import { getRainBars, getTemperatureLabels, getTemperaturePoints, getTimeTicks } from './chartLayout';

const START = '2027-01-10T10:00+05:30';
const WIDTH = 480;

it('puts ticks at midnight and noon in India, clear of the start', () => {
  expect(getTimeTicks(buildForecastHours(START), 240)).toEqual([
    { x: 70, businessDate: '2027-01-11', hourOfDay: 0 },
    { x: 130, businessDate: '2027-01-11', hourOfDay: 12 },
    { x: 190, businessDate: '2027-01-12', hourOfDay: 0 },
  ]);
});

it('adds ticks at 06:00 and 18:00 when they fit', () => {
  const ticks = getTimeTicks(buildForecastHours(START).slice(0, 24), WIDTH);
  expect(ticks.map((tick) => tick.hourOfDay)).toEqual([18, 0, 6]);
});

it('labels the high and the low of each 24 hours', () => {
  const hours = buildForecastHours(START, {
    5: { temp_c: 31 },
    19: { temp_c: 14 },
    29: { temp_c: 29 },
    43: { temp_c: 16 },
  });
  const labels = getTemperatureLabels(getTemperaturePoints(hours, WIDTH));
  expect(labels.map((label) => label.temperatureC)).toEqual([31, 14, 29, 16]);
});

it('draws a constant temperature in the middle of the scale', () => {
  const points = getTemperaturePoints(buildForecastHours(START), WIDTH);
  expect(new Set(points.map((point) => point.y))).toEqual(new Set([40]));
});

it('scales the rain bars to the wettest hour', () => {
  const hours = buildForecastHours(START, { 2: { rain_mm: 40 }, 3: { rain_mm: 20 } });
  expect(getRainBars(hours, WIDTH).map((bar) => bar.height)).toEqual([28, 14]);
});
