import Big from 'big.js';
import { t } from 'i18next';

import type { StatementPeriod } from '../../../../domain/ledger/statement';
import type { Profile } from '../../../database/repositories/profileRepository';
import type { FarmerStatement, StatementLine } from '../../../database/repositories/statementQueries';
import type { Farmer } from '../../../database/tables/farmers';
import { formatDate, formatDateTime, joinDetails } from '../../../i18n/format';
import { formatRupees } from '../../../i18n/numberFormat';
import { html, Markup, renderHtmlDocument } from '../../common/html';
import { describeStatementLine, formatAbsoluteRupees, formatBalance, formatPeriod } from '../paymentFormat';

export interface StatementDocument {
  organisation: Profile['organisation'];
  farmer: Farmer;
  period: StatementPeriod;
  statement: FarmerStatement;
  printedAt: Date;
  /** Why the balances may be outdated. */
  warning: string | null;
}

const STYLES = new Markup(`<style>
  .figure, .date { white-space: nowrap }
  .figure { text-align: right }
  .ruled .figure { padding-left: 12px }
  th.figure { white-space: normal; overflow-wrap: normal }
  .note { font-size: 12px }
  .sum td { font-weight: 700 }
  .signatures td { width: 50%; padding-top: 56px }
</style>`);

function renderLine(line: StatementLine): Markup {
  const { title, details, statusLabel } = describeStatementLine(line);
  const change = new Big(line.balanceChange);
  const amount = formatAbsoluteRupees(line.balanceChange);
  return html`<tr>
    <td class="date">${formatDate(line.date)}</td>
    <td>
      <p>${joinDetails(title, statusLabel)}</p>
      <p class="note">${details}</p>
    </td>
    <td class="figure">${change.gt(0) && amount}</td>
    <td class="figure">${change.lt(0) && amount}</td>
    <td class="figure">${formatRupees(line.balance)}</td>
  </tr>`;
}

function renderTable({
  openingBalance,
  lines,
  totalIncrease,
  totalDecrease,
  closingBalance,
}: FarmerStatement): Markup {
  return html`<table class="ruled">
    <thead>
      <tr>
        <th>${t('fields.entry_date')}</th>
        <th>${t('payments.statement.details')}</th>
        <th class="figure">${t('payments.statement.increase')}</th>
        <th class="figure">${t('payments.statement.decrease')}</th>
        <th class="figure">${t('payments.statement.balance')}</th>
      </tr>
    </thead>
    <tbody>
      <tr class="sum">
        <td colspan="4">${t('payments.statement.opening')}</td>
        <td class="figure">${formatRupees(openingBalance)}</td>
      </tr>
      ${lines.map(renderLine)}
      <tr class="sum">
        <td colspan="2">${t('payments.batch.total')}</td>
        <td class="figure">${formatRupees(totalIncrease)}</td>
        <td class="figure">${formatRupees(totalDecrease)}</td>
        <td></td>
      </tr>
      <tr class="total">
        <td colspan="2">${t('payments.statement.closing')}</td>
        <td colspan="3" class="figure">${formatBalance(closingBalance)}</td>
      </tr>
    </tbody>
  </table>`;
}

export function getStatementTitle(farmer: Farmer): string {
  return `${t('payments.statement.title')} ${farmer.name}`;
}

export function renderStatementHtml(document: StatementDocument): string {
  const { organisation, farmer, period, statement, printedAt, warning } = document;
  return renderHtmlDocument(
    getStatementTitle(farmer),
    html`${STYLES}
      <div class="center">
        <h1>${organisation.name}</h1>
        <p>${organisation.district}, ${organisation.state}</p>
      </div>
      <table>
        <tr>
          <td>
            <p><strong>${farmer.name}</strong></p>
            <p>${joinDetails(farmer.village, farmer.member_code)}</p>
          </td>
          <td class="figure">
            <p><strong>${t('payments.statement.title')}</strong></p>
            <p>${formatPeriod(period)}</p>
          </td>
        </tr>
      </table>
      ${renderTable(statement)}
      <p class="note">${t('payments.statement.signNote')}</p>
      <p class="note">
        ${t('payments.statement.printedAt', { time: formatDateTime(printedAt.toISOString()) })}
      </p>
      ${warning && html`<p><strong>${warning}</strong></p>`}
      <table class="signatures">
        <tr>
          <td>${t('payments.statement.farmerSignature')}</td>
          <td class="figure">${t('payments.statement.organisationSignature')}</td>
        </tr>
      </table>`,
  );
}
