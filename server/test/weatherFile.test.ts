import { describe, expect, it } from 'vitest';

import { parseForecastFile } from '../src/weather/parseForecastFile';
import { buildHours } from './support/forecasts';

const NOW = new Date('2027-01-10T06:20:00Z');
const HEADER = 'lat,lng,t,temp_c,rain_mm';
const hours = buildHours('2027-01-10T06:00:00Z', 12);
const forecast = { lat: 18.5, lng: 73.9, hours };

function buildRows(rowHours = hours) {
  return rowHours.map((hour) => `18.5,73.9,${hour.t},${hour.temp_c},${hour.rain_mm}`);
}

function buildCsv(rows = buildRows()) {
  return [HEADER, ...rows].join('\n');
}

/** A file whose second hour, on row 3, has the given values. */
function buildCsvWith(values) {
  return buildCsv(buildRows(hours.with(1, { ...hours[1], ...values })));
}

describe('formats', () => {
  it.each([
    ['CSV', buildCsv()],
    ['one JSON object', JSON.stringify(forecast)],
    ['a JSON array', JSON.stringify([forecast])],
    ['CRLF line ends', buildCsv().replaceAll('\n', '\r\n')],
    ['tabs', buildCsv().replaceAll(',', '\t')],
    ['semicolons with decimal commas', buildCsv().replaceAll(',', ';').replaceAll('.', ',')],
    ['a title and blank rows', `Pune forecast\n\n${buildCsv()}\n,,,,\n`],
    ['descriptive headings', buildCsv().replace(HEADER, 'Latitude,Lon,Time,Temperature (°C),Rainfall (mm)')],
    ['an additional column', buildCsv().replace(/^/gm, 'station,')],
    ['rows in any order', buildCsv(buildRows().toReversed())],
  ])('reads %s', (_, text) => {
    expect(parseForecastFile(text, NOW)).toEqual([forecast]);
  });

  it('separates interleaved points', () => {
    const rows = buildRows().flatMap((row) => [row, row.replace('18.5', '18.6')]);
    expect(parseForecastFile(buildCsv(rows), NOW)).toEqual([forecast, { ...forecast, lat: 18.6 }]);
  });

  it('drops past hours', () => {
    const rows = buildRows([...buildHours('2027-01-10T04:00:00Z', 2), ...hours]);
    expect(parseForecastFile(buildCsv(rows), NOW)).toEqual([forecast]);
  });
});

describe('values', () => {
  it.each([
    '2027-01-10T12:30:00+05:30',
    '2027-01-10 12:30+0530',
    '2027-01-10 07:00:00+00',
    '2027-01-10 07:00 UTC',
  ])('reads the timestamp %s', (t) => {
    expect(parseForecastFile(buildCsvWith({ t }), NOW)).toEqual([forecast]);
  });

  it('applies the default offset only to a timestamp without one', () => {
    expect(parseForecastFile(buildCsvWith({ t: '2027-01-10 12:30' }), NOW, '+05:30')).toEqual([forecast]);
  });

  it("reads a model's rounding residue as no rain", () => {
    const [{ hours: parsedHours }] = parseForecastFile(buildCsvWith({ rain_mm: '-1.2e-09' }), NOW);
    expect(JSON.stringify(parsedHours[1].rain_mm)).toBe('0');
  });
});

describe('errors', () => {
  it.each([
    [{ temp_c: 292.5 }, 'Row 3: temp_c is "292.5": expected -60 to 60 °C'],
    [{ rain_mm: -999 }, 'Row 3: rain_mm is "-999": expected 0 to 500 mm'],
    [{ rain_mm: '' }, 'Row 3: rain_mm is missing'],
    [{ temp_c: 'NaN' }, 'Row 3: temp_c is "NaN": expected a number'],
    [{ temp_c: '19,4' }, 'Row 3: found 6 values, but the header has 5 columns'],
    [{ t: '2027-01-10T07:00' }, 'Row 3: t is "2027-01-10T07:00": it has no UTC offset'],
    [{ t: '10/01/2027 07:00' }, 'Row 3: t is "10/01/2027 07:00": expected an ISO 8601 timestamp'],
    [{ t: '2027-02-30T07:00Z' }, 'Row 3: t is "2027-02-30T07:00Z": expected an ISO 8601 timestamp'],
    [{ t: hours[0].t }, 'Row 3: the point 18.5,73.9 has 2027-01-10T06:00:00Z twice (also Row 2)'],
  ])('names the row that has %j', (values, message) => {
    expect(() => parseForecastFile(buildCsvWith(values), NOW)).toThrow(message);
  });

  it('counts title rows and blank rows in the row number', () => {
    expect(() => parseForecastFile(`Title\n\n${buildCsvWith({ temp_c: 'x' })}`, NOW)).toThrow('Row 5:');
  });

  it('names the point and hour of an invalid JSON value', () => {
    const invalidForecast = { ...forecast, hours: hours.with(2, { ...hours[2], temp_c: null }) };
    expect(() => parseForecastFile(JSON.stringify([forecast, invalidForecast]), NOW)).toThrow(
      'Point 2, hour 3: temp_c is missing',
    );
  });

  it('names a missing column', () => {
    expect(() => parseForecastFile(buildCsv().replace('temp_c', 'temp_f'), NOW)).toThrow(
      'Row 1: expected one column named temp_c, found 0',
    );
  });

  it('rejects a gap between hours', () => {
    expect(() => parseForecastFile(buildCsv(buildRows().toSpliced(1, 1)), NOW)).toThrow(
      'Row 3: the point 18.5,73.9 goes from 2027-01-10T06:00:00Z to 2027-01-10T08:00:00Z',
    );
  });

  it('rejects an outdated forecast', () => {
    expect(() => parseForecastFile(buildCsv(), new Date('2027-01-10T07:00:00Z'))).toThrow(
      'expected at least 12 coming hours, found 11',
    );
  });

  it('rejects a forecast that starts after the next hour', () => {
    expect(() => parseForecastFile(buildCsv(), new Date('2027-01-10T04:59:00Z'))).toThrow(
      'Row 2: the point 18.5,73.9 starts at 2027-01-10T06:00:00Z',
    );
  });

  it('rejects a file with only a header', () => {
    expect(() => parseForecastFile(HEADER, NOW)).toThrow('The file has no forecast hours');
  });
});
