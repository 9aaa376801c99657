import { html, type Markup, renderHtmlDocument, renderQrCode } from '../../common/html';
import type { AmountLine } from '../deductionText';
import type { ReceiptContent } from './getReceiptContent';

const QR_CODE_SIZE_PX = 120;

function renderLine({ label, value, note }: AmountLine, className = ''): Markup {
  return html`<tr class="${className}">
      <td>${label}</td>
      <td class="value">${value}</td>
    </tr>
    ${
      note &&
      html`<tr>
        <td colspan="2"><small>${note}</small></td>
      </tr>`
    }`;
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
        ${lines.map((line) => renderLine(line))} ${renderLine(content.total, 'total')}
      </table>
    </div>`,
  );
}
