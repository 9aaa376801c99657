import Big from 'big.js';

import { sumDecimals } from '../decimal';

export interface BalanceEvent {
  /** A business date. */
  date: string;
  /** Orders the events of one date. */
  timestamp: string;
  balanceChange: string;
}

/** Business dates, both included. An absent bound is open. */
export interface StatementPeriod {
  from?: string;
  to?: string;
}

export interface Statement<Event extends BalanceEvent> {
  openingBalance: string;
  /** Oldest first, each with the balance after it. */
  lines: (Event & { balance: string })[];
  totalIncrease: string;
  /** A positive amount. */
  totalDecrease: string;
  closingBalance: string;
}

function compareEvents(first: BalanceEvent, second: BalanceEvent): number {
  const [firstKey, secondKey] = [first.date + first.timestamp, second.date + second.timestamp];
  return Number(firstKey > secondKey) - Number(firstKey < secondKey);
}

/** `events` are all the events of one farmer, in any order. Those before `from` form the opening balance. */
export function buildStatement<Event extends BalanceEvent>(
  events: readonly Event[],
  { from, to }: StatementPeriod,
): Statement<Event> {
  const isBeforePeriod = (event: Event): boolean => from !== undefined && event.date < from;
  const isAfterPeriod = (event: Event): boolean => to !== undefined && event.date > to;
  const openingBalance = sumDecimals(events.filter(isBeforePeriod).map((event) => event.balanceChange));

  let balance = openingBalance;
  const lines = events
    .filter((event) => !isBeforePeriod(event) && !isAfterPeriod(event))
    .sort(compareEvents)
    .map((event) => {
      balance = sumDecimals([balance, event.balanceChange]);
      return { ...event, balance };
    });

  const changes = lines.map((line) => line.balanceChange);
  return {
    openingBalance,
    lines,
    totalIncrease: sumDecimals(changes.filter((change) => new Big(change).gt(0))),
    totalDecrease: new Big(sumDecimals(changes.filter((change) => new Big(change).lt(0)))).abs().toFixed(2),
    closingBalance: balance,
  };
}
