import { html, type Markup, renderHtmlDocument } from '../../common/html';
import type { SummaryLine } from '../collections/summaryLines';
import type { DaySummaryContent } from './getDaySummaryContent';

function renderLine({ label, value, details }: SummaryLine & { details?: string }, className = ''): Markup {
  return html`<tr class="${className}">
    <td>${label}${details && html`<br /><small>${details}</small>`}</td>
    <td class="value">${value}</td>
  </tr>`;
}

export function renderDaySummaryHtml(content: DaySummaryContent): string {
  const sections = content.sections.map(
    ({ title, entries }) =>
      html`<p><strong>${title}</strong></p>
        <table class="ruled">
          ${entries.map((entry) => renderLine(entry))}
        </table>`,
  );
  return renderHtmlDocument(
    `${content.title} ${content.date}`,
    html`<div class="narrow">
      <div class="center">
        <h1>${content.organisationName}</h1>
        <p><strong>${content.title}</strong></p>
        <p>${content.agentName}</p>
        <p>${content.date}</p>
      </div>
      ${content.warnings.map((warning) => html`<p class="stamp">${warning}</p>`)}
      <table>
        ${content.lines.map((line) => renderLine(line))} ${renderLine(content.total, 'total')}
      </table>
      ${sections}
      <p class="center">${content.footnote}</p>
    </div>`,
  );
}
