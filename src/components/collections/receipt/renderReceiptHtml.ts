import { html, type Markup, renderHtmlDocument, renderQrCode } from '../../common/html';
import type { AmountLine } from '../deductionText';
import type { ReceiptContent, ReceiptParty } from './getReceiptContent';

const QR_CODE_SIZE_PX = 120;

/** A value that does not fit beside its label, as on 58 mm paper, moves to the next line whole. */
function renderLine({ label, value, note }: AmountLine, className = ''): Markup {
  return html`<div class="line ${className}"><span>${label}</span><span class="value">${value}</span></div>
    ${note && html`<p><small>${note}</small></p>`}`;
}

function renderLines(lines: AmountLine[]): Markup | false {
  return lines.length > 0 && html`<div class="section">${lines.map((line) => renderLine(line))}</div>`;
}

function renderParty({ label, name, details }: ReceiptParty): Markup {
  return html`<div class="section">
    <p><small>${label}</small></p>
    <p><strong>${name}</strong></p>
    <p>${details}</p>
  </div>`;
}

export async function renderReceiptHtml(content: ReceiptContent): Promise<string> {
  return renderHtmlDocument(
    content.receiptNumber,
    html`<div class="narrow">
      <div class="center">
        <h1>${content.organisationName}</h1>
        <p>${content.organisationAddress}</p>
        ${await renderQrCode(content.receiptNumber, QR_CODE_SIZE_PX)}
        <p><strong>${content.receiptNumber}</strong></p>
        <p>${content.issuedAt}</p>
      </div>
      ${content.voidNotice && html`<p class="stamp">${content.voidNotice}</p>`}
      ${content.parties.map(renderParty)}
      ${renderLines([{ label: content.commodity, value: content.grade }, ...content.lines])}
      ${renderLines(content.deductionLines)}
      <div class="section">${renderLine(content.total, 'large')}</div>
    </div>`,
  );
}
