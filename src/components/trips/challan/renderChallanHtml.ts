import { t } from 'i18next';

import type { ProduceSource } from '../../../database/repositories/traceQueries';
import { formatKg, joinDetails } from '../../../i18n/format';
import { html, Markup, renderHtmlDocument } from '../../common/html';
import { formatStockName } from '../../stock/stockFormat';
import type { ChallanContent } from './getChallanContent';

const SIGNATORIES = ['sender', 'driver', 'receiver'] as const;

const STYLES = new Markup('<style>.ruled .value { white-space: nowrap }</style>');

function renderRows(lines: ChallanContent['lines'], className = ''): Markup[] {
  return lines.map(
    ({ label, value }) =>
      html`<tr class="${className}">
        <td>${label}</td>
        <td class="value">${value}</td>
      </tr>`,
  );
}

function renderSource({ collection, farmerName, village, qtyKg }: ProduceSource): Markup {
  const description = collection
    ? html`<strong>${joinDetails(farmerName, village)}</strong><br /><small
          >${joinDetails(collection.receipt_no, formatStockName(collection))}</small
        >`
    : t('stock.trace.fromAdjustment');
  return html`<tr>
    <td>${description}</td>
    <td class="value">${formatKg(qtyKg, 2)}</td>
  </tr>`;
}

function renderSources(sources: ProduceSource[]): Markup {
  return html`<table class="ruled">
    <tr>
      <th colspan="2">${t('stock.trace.sources')}</th>
    </tr>
    ${sources.map(renderSource)}
  </table>`;
}

export function renderChallanHtml(content: ChallanContent, sources: ProduceSource[]): string {
  return renderHtmlDocument(
    content.number,
    html`${STYLES}
      <div class="center">
        <h1>${content.organisationName}</h1>
        <p>${content.organisationAddress}</p>
        <p><strong>${joinDetails(t('trips.challan.title'), content.number)}</strong></p>
      </div>
      ${content.notice && html`<p class="stamp">${content.notice}</p>`}
      <table class="ruled" style="table-layout: fixed">
        <tr>
          ${content.parties.map(({ label, name, details }) => html`<td>${label}<br /><strong>${name}</strong><br />${details}</td>`)}
        </tr>
      </table>
      <table>
        ${renderRows(content.details)}
      </table>
      <table class="ruled">
        <tr>
          <th>${t('fields.stock_key')}</th>
          <th class="value">${t('fields.qty_kg')}</th>
        </tr>
        ${renderRows(content.lines)} ${renderRows([content.total], 'total')}
      </table>
      <table
        style="table-layout: fixed; margin: 64px 0 24px; border-collapse: separate; border-spacing: 16px 0"
      >
        <tr>
          ${SIGNATORIES.map((key) => html`<td class="center" style="border-top: 1px solid #000">${t(`trips.challan.signatures.${key}`)}</td>`)}
        </tr>
      </table>
      ${sources.length > 0 && renderSources(sources)}`,
  );
}
