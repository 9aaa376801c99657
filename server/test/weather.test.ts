import { Readable } from 'node:stream';

import { beforeEach, describe, expect, it } from 'vitest';

import { HOUR_MS } from '../../domain/weather';
import { importForecastFile } from '../src/weather/importForecastFile';
import { buildHours } from './support/forecasts';
import { createAdmin, createClient, createMember, runAsMember } from './support/members';
import { advanceClock, api, getServerTime, pool } from './support/server';

const POINT = { lat: 18.5, lng: 73.9 };

let member, currentHour;

beforeEach(async () => {
  await pool.query('DELETE FROM weather_forecasts');
  // Half past the next hour, so that no test crosses an hour boundary.
  currentHour = Math.ceil(Date.now() / HOUR_MS) * HOUR_MS;
  advanceClock((currentHour + HOUR_MS / 2 - Date.now()) / 1000);
  member = await createMember(await createAdmin(), ['logistics']);
});

function buildForecast({ hourCount = 72, ...point } = {}) {
  return { ...POINT, ...point, hours: buildHours(currentHour, hourCount) };
}

function importText(text, options = {}) {
  return importForecastFile(pool, Readable.from([Buffer.from(text)]), { now: getServerTime(), ...options });
}

function importForecasts(...forecasts) {
  return importText(JSON.stringify(forecasts));
}

async function advanceHours(hourCount) {
  advanceClock(hourCount * 3600);
  currentHour += hourCount * HOUR_MS;
  // The previous access token has expired.
  member = await createClient(member);
}

function requestWeather(query = POINT) {
  return member.get('/weather').query(query);
}

async function listStoredLatitudes() {
  return (await pool.query('SELECT lat FROM weather_forecasts ORDER BY lat')).rows.map((row) => row.lat);
}

describe('GET /weather', () => {
  it('returns 48 hours from the current one', async () => {
    const forecast = buildForecast();
    await importForecasts(forecast);
    await advanceHours(3);
    expect((await requestWeather()).body).toEqual({ ...POINT, hours: forecast.hours.slice(3, 51) });
  });

  it('returns the nearest point', async () => {
    await importForecasts(buildForecast({ lat: 18.4 }), buildForecast(), buildForecast({ lat: 18.6 }));
    expect((await requestWeather({ lat: 18.56, lng: 73.88 })).body.lat).toBe(18.6);
  });

  it.each([
    ['24 km north', { lat: 18.716, lng: 73.9 }, 200],
    ['26 km north', { lat: 18.734, lng: 73.9 }, 404],
    ['24 km east', { lat: 18.5, lng: 74.128 }, 200],
    ['26 km east', { lat: 18.5, lng: 74.147 }, 404],
  ])('applies the 25 km limit to a position %s', async (_, query, expectedStatus) => {
    await importForecasts(buildForecast());
    expect((await requestWeather(query)).status).toBe(expectedStatus);
  });

  it('prefers a point with 48 hours to a nearer one with fewer', async () => {
    await importForecasts(buildForecast({ hourCount: 47 }), buildForecast({ lat: 18.6, hourCount: 48 }));
    expect((await requestWeather()).body.lat).toBe(18.6);
  });

  it('returns the remaining hours when no point has 48', async () => {
    await importForecasts(buildForecast({ hourCount: 48 }));
    await advanceHours(36);
    expect((await requestWeather()).body.hours).toHaveLength(12);
  });

  it('reports weather_unavailable when fewer than 12 hours remain', async () => {
    await importForecasts(buildForecast({ hourCount: 48 }));
    await advanceHours(37);
    expect((await requestWeather().expect(404)).body.code).toBe('weather_unavailable');
  });

  it.each(['', 'north', '91'])('rejects lat=%s', async (lat) => {
    const { body } = await requestWeather({ ...POINT, lat }).expect(400);
    expect(body).toMatchObject({ code: 'invalid_field', params: { field: 'lat' } });
  });

  it('requires an access token', async () => {
    expect((await api.get('/weather').query(POINT)).status).toBe(401);
  });
});

describe('importForecastFile', () => {
  it("replaces a point's forecast", async () => {
    await importForecasts(buildForecast());
    await importForecasts(buildForecast({ hourCount: 20 }));
    expect((await requestWeather()).body.hours).toHaveLength(20);
  });

  it('keeps the points that the file does not name', async () => {
    await importForecasts(buildForecast());
    await importForecasts(buildForecast({ lat: 20 }));
    expect(await listStoredLatitudes()).toEqual([18.5, 20]);
  });

  it('deletes forecasts that have ended', async () => {
    await importForecasts(buildForecast({ hourCount: 12 }));
    await advanceHours(12);
    await importForecasts(buildForecast({ lat: 20 }));
    expect(await listStoredLatitudes()).toEqual([20]);
  });

  it('stores nothing from a file with one invalid point', async () => {
    await expect(importForecasts(buildForecast(), buildForecast({ lat: 95 }))).rejects.toThrow('Point 2');
    expect(await listStoredLatitudes()).toEqual([]);
  });

  it('counts the points with fewer than 48 hours', async () => {
    const result = await importForecasts(buildForecast(), buildForecast({ lat: 20, hourCount: 47 }));
    expect(result).toEqual({ pointCount: 2, incompletePointCount: 1 });
  });

  it('refuses a file over the size limit', async () => {
    await expect(importText(' '.repeat(25_000_001))).rejects.toThrow('The file exceeds 25 MB');
  });

  it('names an invalid UTC offset', async () => {
    await expect(importText('', { utcOffset: 'IST' })).rejects.toThrow('Invalid --utc-offset "IST"');
  });
});

it.each([
  `INSERT INTO weather_forecasts VALUES (1, 1, '[]', now())`,
  'UPDATE weather_forecasts SET lat = 1',
  'DELETE FROM weather_forecasts',
])('refuses "%s" for the application role', async (statement) => {
  await expect(runAsMember(member, statement)).rejects.toThrow('permission denied');
});
