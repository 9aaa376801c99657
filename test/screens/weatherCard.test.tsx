import '../../src/i18n/i18n';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Provider as StoreProvider } from 'react-redux';

import { AdaptersContext } from '../../src/components/common/hooks/useAdapters';
import { WeatherCard } from '../../src/components/weather/WeatherCard';
import { MemberSessionProvider } from '../../src/navigation/MemberSessionProvider';
import { createStore } from '../../src/store/store';
import { buildForecastHours } from '../support/buildForecastHours';
import { createOfflineSession } from '../support/createOfflineSession';
import { buildErrorResponse } from '../support/FakeServer';
import { expectText, pressControl } from '../support/renderApp';

/** A Sunday. */
const START = '2027-01-10T10:00+05:30';
const MINUTE_MS = 60_000;

let server, session, reportNetworkState;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(START) });
  ({ server, session } = await createOfflineSession(['field']));
  serveForecast();
});

afterEach(() => jest.useRealTimers());

function serveForecast(overridesByIndex) {
  const hours = buildForecastHours(START, overridesByIndex);
  server.handlers['/weather'] = () => ({ data: { lat: 18.8, lng: 74.4, hours } });
}

function listWeatherRequests() {
  return server.requests.filter((request) => request.url === '/weather');
}

function advanceMinutes(minuteCount) {
  return act(() => jest.advanceTimersByTimeAsync(minuteCount * MINUTE_MS));
}

/** Each call has a new store and query client, as after a restart. Only SQLite persists. */
function renderCard({ lat = 18.82713 } = {}) {
  const network = {
    subscribe(listener) {
      reportNetworkState = listener;
      listener(true);
      return () => undefined;
    },
  };
  render(
    <StoreProvider store={createStore()}>
      <AdaptersContext value={{ network }}>
        <MemberSessionProvider session={session} profile={server}>
          <WeatherCard lat={lat} lng={74.37338} />
        </MemberSessionProvider>
      </AdaptersContext>
    </StoreProvider>,
  );
}

async function openAndCloseCard() {
  renderCard();
  await expectText('27°');
  screen.unmount();
}

describe('content', () => {
  it('shows a skeleton while the request is pending', async () => {
    server.handlers['/weather'] = () => new Promise(() => undefined);
    renderCard();
    await advanceMinutes(0);
    expect(screen.getByRole('progressbar', { name: 'Loading the weather' })).toBeOnTheScreen();
  });

  it.each([
    [0.4, '0°'],
    [-0.4, '0°'],
    [-3.6, '−4°'],
    [19.5, '20°'],
  ])('shows a current temperature of %f °C as %s', async (temp_c, expectedText) => {
    serveForecast({ 0: { temp_c } });
    renderCard();
    await expectText(expectedText);
  });

  it.each([
    [{}, 'No rain expected'],
    [{ 0: { rain_mm: 0.4 } }, '0.4 mm rain from now'],
    [{ 13: { rain_mm: 12.4 } }, '12 mm rain today, from 23:00'],
    [{ 29: { rain_mm: 2 }, 30: { rain_mm: 4 } }, '6 mm rain tomorrow, from 15:00'],
    [{ 38: { rain_mm: 1 } }, '1 mm rain the day after tomorrow, from 00:00'],
  ])('describes the rain of %j as "%s"', async (overridesByIndex, expectedText) => {
    serveForecast(overridesByIndex);
    renderCard();
    await expectText(expectedText);
  });

  it('summarises the chart for a screen reader', async () => {
    serveForecast({ 5: { temp_c: 31, rain_mm: 2 }, 20: { temp_c: 14, rain_mm: 1.5 } });
    renderCard();
    const name = 'Weather chart. Lowest 14°, highest 31°, 3.5 mm rain in total.';
    expect(await screen.findByRole('img', { name })).toBeOnTheScreen();
  });

  it('labels the time axis with Indian days', async () => {
    renderCard();
    fireEvent(await screen.findByRole('img'), 'layout', { nativeEvent: { layout: { width: 320 } } });
    const labels = screen.getAllByText(/^(Now|Sun|Mon|Tue|12:00)$/).map((label) => label.props.children);
    expect(labels).toEqual(['Now', 'Mon', '12:00', 'Tue']);
  });

  it("sends a rounded position, not the farm's exact one", async () => {
    await openAndCloseCard();
    expect(listWeatherRequests()).toMatchObject([{ params: { lat: '18.83', lng: '74.37' } }]);
  });
});

describe('cache', () => {
  it.each([
    [59, 1],
    [60, 2],
  ])('reopened after %i minutes, has made %i requests', async (minuteCount, expectedCount) => {
    await openAndCloseCard();
    await advanceMinutes(minuteCount);
    await openAndCloseCard();
    expect(listWeatherRequests()).toHaveLength(expectedCount);
  });

  it('requests the forecast of another position', async () => {
    await openAndCloseCard();
    serveForecast({ 0: { temp_c: 12 } });
    renderCard({ lat: 26.9 });
    await expectText('12°');
  });

  it('drops the past hour of a cached forecast', async () => {
    serveForecast({ 1: { temp_c: 29 } });
    await advanceMinutes(50);
    await openAndCloseCard();
    await advanceMinutes(20);
    renderCard();
    await expectText('29°');
  });

  it('replaces an expired forecast on an open screen', async () => {
    renderCard();
    await expectText('27°');
    serveForecast({ 1: { temp_c: 33 } });
    await advanceMinutes(66);
    await expectText('33°');
  });

  it('does not repeat a failed request after a local write', async () => {
    delete server.handlers['/weather'];
    renderCard();
    await expectText('Weather unavailable');
    await act(() => session.write(async () => undefined));
    await advanceMinutes(1);
    expect(listWeatherRequests()).toHaveLength(1);
  });
});

describe('"Weather unavailable"', () => {
  it.each([
    [404, 'weather_unavailable', /There is no forecast for this area/],
    [500, 'internal_error', 'The forecast did not load.'],
  ])('explains a %i response', async (status, code, expectedText) => {
    server.handlers['/weather'] = () => buildErrorResponse(status, code);
    renderCard();
    await expectText(expectedText);
  });

  it('replaces the forecast when the device goes offline', async () => {
    renderCard();
    await expectText('27°');
    await act(async () => reportNetworkState(false));
    await expectText('Weather unavailable');
  });

  it('is replaced by the forecast on reconnection', async () => {
    renderCard();
    await act(async () => reportNetworkState(false));
    await act(async () => reportNetworkState(true));
    await expectText('27°');
  });

  it('is replaced by the forecast after a retry', async () => {
    delete server.handlers['/weather'];
    renderCard();
    await expectText('Weather unavailable');
    serveForecast();
    await pressControl('Try again');
    await expectText('27°');
  });
});
