import { html, type Markup, renderHtmlDocument } from '../../common/html';
import type { SummaryLine } from '../collections/summaryLines';
import type { DaySummaryContent } from './getDaySummaryContent';

function renderLine({ label, value, details }: SummaryLine & { details?: string }, className = ''): Markup {
  return html`<div class="line ${className}"><span>${label}</span><span class="value">${value}</span></div>
    ${details && html`<p><small>${details}</small></p>`}`;
}

export function renderDaySummaryHtml(content: DaySummaryContent): string {
  const sections = content.sections.map(
    ({ title, entries }) =>
      html`<div class="section">
        <p><strong>${title}</strong></p>
        ${entries.map((entry) => renderLine(entry))}
      </div>`,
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
      <div class="section">${content.lines.map((line) => renderLine(line))}</div>
      <div class="section">${renderLine(content.total, 'large')}</div>
      ${sections}
      <p class="section center">${content.footnote}</p>
    </div>`,
  );
}
