import { html, type Markup, renderHtmlDocument, renderQrCode } from '../../common/html';
import type { AmountLine } from '../deductionText';
import type { ReceiptContent } from './getReceiptContent';

const QR_CODE_SIZE_PX = 120;

function renderNote(note: string | undefined): Markup | undefined {
  if (note === undefined) return undefined;
  return html`<tr>
    <td colspan="2"><small>${note}</small></td>
  </tr>`;
}

function renderLine({ label, value, note }: AmountLine): Markup {
  return html`<tr>
      <td>${label}</td>
      <td class="value">${value}</td>
    </tr>
    ${renderNote(note)}`;
}

/** Has a row of its own for the value, which would otherwise break between digits on 58 mm paper. */
function renderTotal({ label, value, note }: AmountLine): Markup {
  return html`<tr class="total">
      <td colspan="2">
        ${label}
        <div class="value">${value}</div>
      </td>
    </tr>
    ${renderNote(note)}`;
}

export async function renderReceiptHtml(content: ReceiptContent): Promise<string> {
  const lines = [
    ...content.parties.flatMap(({ label, name, details }) => [
      { label, value: name },
      { label: '', value: details },
    ]),
    { label: content.commodity, value: content.grade },
    ...content.lines,
    ...content.deductionLines,
  ];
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
      <table>
        ${lines.map(renderLine)} ${renderTotal(content.total)}
      </table>
    </div>`,
  );
}
