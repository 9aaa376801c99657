import { screen } from '@testing-library/react-native';
import { useEffect } from 'react';

import { addBusinessDays, getBusinessDate } from '../../domain/date';
import { lastSyncedAt } from '../../src/database/pulledRows';
import { voidCollection } from '../../src/database/repositories/collectionRepository';
import { agentSyncStatus } from '../../src/database/repositories/reports/agentSync';
import { formatDate } from '../../src/i18n/format';
import { buildPullResponse } from '../support/FakeServer';
import { addFarm, addSeason } from '../support/farms';
import { addPayment } from '../support/ledgerRecords';
import { addCollection, addFarmer, addReferenceData } from '../support/records';
import { expectText, mountApp, pressControl, renderApp } from '../support/renderApp';
import { addOnion, moveClockBack } from '../support/reportRecords';
import {
  addDispatch,
  addReceipt,
  addStockedWarehouse,
  addStockReferenceData,
  addWeighedTrip,
  buildLine,
} from '../support/stockRecords';

const HOUR_MS = 60 * 60 * 1000;
const getDateAfter = (dayCount) => addBusinessDays(getBusinessDate(new Date()), dayCount);
const getTimestampBefore = (hourCount) => new Date(Date.now() - hourCount * HOUR_MS).toISOString();

/** Wheat from Ramesh Patil today and 10 days ago, and 600 kg of onion from Sunita Jadhav of Pabal yesterday. */
async function addCollectionHistory(context) {
  const ids = await addReferenceData(context);
  await addCollection(context, ids);
  await addCollection(moveClockBack(context, 10), ids);
  await addCollection(moveClockBack(context, 1), ids, {
    farmer_id: await addFarmer(context, { name: 'Sunita Jadhav', village: 'Pabal' }),
    commodity_id: await addOnion(context),
    gross_kg: '605',
  });
  return ids;
}

function renderReports(options = {}) {
  return renderApp({ seed: addCollectionHistory, path: 'reports', ...options });
}

describe('access', () => {
  it('gives a collector no Reports tab', async () => {
    await renderApp({ roles: ['collector'] });
    await screen.findByRole('tab', { name: /Home/ });
    expect(screen.queryByRole('tab', { name: /Reports/ })).toBeNull();
  });

  it.each(['reports', 'reports/collections?from=2026-01-01&to=2026-01-31'])(
    'shows a collector "Not permitted" at the link %s',
    async (path) => {
      await renderApp({ roles: ['collector'], path });
      await expectText('Not permitted');
    },
  );

  it('leads from the refused tab to Home', async () => {
    await renderApp({ roles: ['warehouse'], path: 'reports' });
    await pressControl('Go to Home');
    await expectText('Sahyog FPC');
  });

  it('shows "Page not found" for a link with an invalid date', async () => {
    await renderReports({ path: 'reports/collections?from=2026-13-01&to=today' });
    expect(await screen.findByRole('button', { name: 'Go to Home' })).toBeOnTheScreen();
  });
});

it('opens the exports from the header', async () => {
  await renderReports();
  await pressControl('Export');
  expect(await screen.findByRole('heading', { name: 'Export' })).toBeOnTheScreen();
});

describe('collections', () => {
  it('total the last 7 days at first', async () => {
    await renderReports();
    await expectText('11.15 quintal');
    await expectText('from 2 farmers');
  });

  it("open at today from Home's summary card", async () => {
    await renderReports({ path: undefined });
    await pressControl(/Collected today/);
    expect(await screen.findByRole('radio', { name: 'Today' })).toBeChecked();
    await expectText('from 1 farmer');
  });

  it('accept custom dates in either order', async () => {
    const pickedDates = [getDateAfter(-9), getDateAfter(-11)];
    function DatePicker({ onSelect }) {
      useEffect(() => onSelect(pickedDates.shift()), [onSelect]);
      return null;
    }
    await renderReports({ adapters: { DatePicker } });
    await pressControl('Dates…', 'radio');
    await pressControl(/^From:/);
    await pressControl(/^To:/);
    expect(
      await screen.findByRole('button', {
        name: `${formatDate(getDateAfter(-10))}: 5.15 quintal · ₹13,132.50 · 1 receipt`,
      }),
    ).toBeOnTheScreen();
  });

  it('rank commodities by the chosen measure', async () => {
    await renderReports();
    expect(await screen.findByLabelText('Onion 54%, Wheat 46%')).toBeOnTheScreen();
    await pressControl('Value', 'radio');
    expect(await screen.findByLabelText('Wheat 69%, Onion 31%')).toBeOnTheScreen();
  });

  it("open a day's receipts from its bar", async () => {
    await renderReports();
    await pressControl(`${formatDate(getDateAfter(-1))}: 6 quintal · ₹6,000.00 · 1 receipt`);
    await expectText('Sunita Jadhav');
    expect(screen.queryByText('Ramesh Patil')).toBeNull();
  });

  it("open a village's receipts from its row", async () => {
    await renderReports();
    await pressControl(/^Pabal/);
    await expectText('Sunita Jadhav');
    expect(screen.queryByText('Ramesh Patil')).toBeNull();
  });

  it('list no void receipt behind a figure', async () => {
    const queue = async (context, ids) =>
      voidCollection(context, await addCollection(context, ids, { gross_kg: '82' }), 'Wrong weight');
    await renderReports({ queue });
    await pressControl(/from 2 farmers/);
    await expectText('Ramesh Patil');
    expect(screen.queryByText(/77 kg/)).toBeNull();
  });

  it('show the villages beyond the largest five on their own screen', async () => {
    async function queue(context, ids) {
      for (const [index, village] of ['Nighoj', 'Ranjangaon', 'Talegaon', 'Kendur'].entries()) {
        await addCollection(context, ids, {
          farmer_id: await addFarmer(context, { village }),
          gross_kg: `${400 - index}`,
        });
      }
    }
    await renderReports({ queue });
    await pressControl('See all 6');
    await expectText('Kendur');
  });

  it('lead to the dues of all dates', async () => {
    await renderReports({ queue: (context, ids) => addPayment(context, ids.farmer_id, '5000.00') });
    await pressControl('₹27,265.00');
    await expectText('Oldest first');
  });

  it('explain a period without receipts', async () => {
    await renderReports({ seed: addReferenceData });
    await expectText('Nothing collected');
  });
});

describe('missing records', () => {
  const STALE_AGENT_MESSAGE = '1 agent has not synced for over a day';
  const roles = ['admin', 'collector'];

  function buildSyncStatus(memberId, { checkedHoursAgo, syncedHoursAgo }) {
    return {
      checked_at: getTimestampBefore(checkedHoursAgo),
      agents: [{ member_id: memberId, last_synced_at: getTimestampBefore(syncedHoursAgo) }],
    };
  }

  function renderWithStoredStatus(ages) {
    return renderReports({
      roles,
      queue: ({ db, memberId }) => agentSyncStatus.set(db, buildSyncStatus(memberId, ages)),
    });
  }

  it('says that totals are incomplete while a pull starts over', async () => {
    const { server, setOnline } = await renderReports();
    const responses = [{ data: buildPullResponse({ is_reset: true, has_more: true }) }];
    server.handlers['/changes'] = () => responses.shift() ?? { status: 503, data: {} };
    await expectText('11.15 quintal');
    await setOnline(true);
    await expectText(/Lists and totals are not complete yet/);
  });

  it('says when this device last synced over a day ago', async () => {
    await renderReports({ queue: ({ db }) => lastSyncedAt.set(db, getTimestampBefore(30)) });
    await expectText(/^This phone last synced/);
  });

  it('marks the row of an agent who has not synced', async () => {
    await renderWithStoredStatus({ checkedHoursAgo: 0, syncedHoursAgo: 48 });
    await expectText('Last synced 2 days ago');
  });

  it('leads from the warning to the agent', async () => {
    await renderWithStoredStatus({ checkedHoursAgo: 0, syncedHoursAgo: 48 });
    await pressControl(new RegExp(STALE_AGENT_MESSAGE));
    await pressControl(/^Last synced: /);
    await expectText('+91 90000 00003');
  });

  it('does not blame an agent for the age of the stored answer', async () => {
    await renderWithStoredStatus({ checkedHoursAgo: 72, syncedHoursAgo: 73 });
    await screen.findByRole('button', { name: /^Sagar Bhosale/ });
    expect(screen.queryByText(STALE_AGENT_MESSAGE)).toBeNull();
  });

  it("keeps the server's answer for a restart without a network", async () => {
    const { server, adapters, setOnline } = await renderReports({ roles });
    server.handlers['/devices/agent-sync'] = () => ({
      data: buildSyncStatus(server.member.id, { checkedHoursAgo: 0, syncedHoursAgo: 25 }),
    });
    await expectText('11.15 quintal');
    await setOnline(true);
    await expectText(STALE_AGENT_MESSAGE);

    screen.unmount();
    delete server.handlers['/devices/agent-sync'];
    mountApp(adapters, 'reports');

    await expectText(STALE_AGENT_MESSAGE);
  });

  it('shows another period while the server has not answered', async () => {
    const { server, setOnline } = await renderReports();
    server.handlers['/devices/agent-sync'] = () => new Promise(() => undefined);
    await expectText('11.15 quintal');
    await setOnline(true);
    await pressControl('Today', 'radio');
    await expectText('from 1 farmer');
  });
});

describe('stock', () => {
  const path = 'reports?section=stock';

  it('shows the equation of each commodity', async () => {
    await renderApp({
      path,
      seed: addStockedWarehouse,
      queue: (context, ids) => addDispatch(context, ids, '200.00'),
    });
    await expectText('0 + 815 − 200 + 0');
  });

  it('narrows to one warehouse', async () => {
    await renderApp({ path, seed: addStockedWarehouse });
    await pressControl('Nashik warehouse', 'radio');
    await expectText('No stock');
  });

  it('opens the movements of a term', async () => {
    await renderApp({
      path,
      seed: addStockedWarehouse,
      queue: (context, ids) => addDispatch(context, ids, '200.00'),
    });
    await pressControl(/^Out/);
    await expectText('Dispatch · Wheat A');
    expect(screen.queryByText('Receipt · Wheat A')).toBeNull();
  });

  it("switches to another term's movements", async () => {
    await renderApp({ path, seed: addStockedWarehouse });
    await pressControl(/^Out/);
    await expectText('No entries');
    await pressControl('+815 kg');
    await expectText('Receipt · Wheat A');
  });

  it('opens the adjustment behind the intake loss', async () => {
    const queue = (context, ids) => addReceipt(context, ids, { weighed_load: [buildLine(ids, '810.00')] });
    await renderApp({ path, seed: addStockReferenceData, queue });
    await pressControl(/0.61% of 815 kg received/);
    await expectText('Adjustment · Wheat A');
  });

  it('opens the trip behind the transit loss', async () => {
    const queue = (context, ids) => addWeighedTrip(context, ids, '500.00', '497.00');
    await renderApp({ path, seed: addStockedWarehouse, queue });
    await pressControl(/0.6% of 500 kg carried/);
    expect(await screen.findByRole('button', { name: '−3 kg' })).toBeOnTheScreen();
  });
});

describe('expected harvest', () => {
  it("opens a week's seasons from its bar", async () => {
    async function queue(context, ids) {
      await addSeason(context, await addFarm(context, ids.farmer_id), { expected_harvest: getDateAfter(14) });
    }
    await renderReports({ queue });
    await pressControl('Harvest', 'tab');
    await pressControl(/: 20.6 quintal · 1 crop season$/);
    await expectText('Ramesh Patil · Canal plot');
  });

  it('explains that no season is open', async () => {
    await renderReports({ path: 'reports?section=harvest' });
    await expectText('No harvest expected');
  });
});
