import { t } from 'i18next';

import { formatFarmerCardCode } from '../../../../domain/farmerCard';
import type { Farmer } from '../../../database/tables/farmers';
import { yieldToEventLoop } from '../../../services/farmerImport/yieldToEventLoop';
import { html, Markup, renderHtmlDocument, renderQrCode } from '../../common/html';

export const CARDS_PER_PAGE = 8;
const QR_CODE_SIZE_PX = 120;

/** Cards have the size of a bank card. Two columns of four fit both A4 and Letter paper. */
const CARD_STYLES = new Markup(`
  .page { display: flex; flex-wrap: wrap; gap: 3mm; max-width: 175mm; margin: auto; padding-top: 5mm }
  .page + .page { break-before: page }
  .card { box-sizing: border-box; display: flex; flex-direction: column; width: 85.6mm; min-height: 54mm; padding: 3mm 4mm; border: 1px solid #000; border-radius: 3mm; break-inside: avoid; line-height: 1.3 }
  .card header { padding-bottom: 1.5mm; border-bottom: 2px solid #000; font-weight: 700 }
  .card section { display: flex; flex: 1; align-items: center; justify-content: space-between; gap: 2mm }
  .card svg { flex: none }
  .card h2 { margin: 0; font-size: 1.3em }
  .card .code { margin-top: 2mm; font-weight: 700 }
  .card footer { font-size: 10px }
`);

/** Longer text is set smaller, so that the longest valid name fits its card. */
function getFontSizePx({ name, village, member_code }: Farmer): number {
  const textLength = `${name}${village}${member_code}`.length;
  if (textLength <= 60) return 14;
  return textLength <= 100 ? 12 : 9;
}

async function renderCard(farmer: Farmer, organisationName: string): Promise<Markup> {
  return html`<article class="card">
    <header>${organisationName}</header>
    <section>
      <div style="font-size: ${getFontSizePx(farmer)}px">
        <h2>${farmer.name}</h2>
        <p>${farmer.village}</p>
        <p class="code">${farmer.member_code}</p>
      </div>
      ${await renderQrCode(formatFarmerCardCode(farmer.id), QR_CODE_SIZE_PX)}
    </section>
    <footer>${t('farmerCards.instruction')}</footer>
  </article>`;
}

export async function renderFarmerCardsHtml(farmers: Farmer[], organisationName: string): Promise<string> {
  const pages: Markup[] = [];
  for (let offset = 0; offset < farmers.length; offset += CARDS_PER_PAGE) {
    const pageFarmers = farmers.slice(offset, offset + CARDS_PER_PAGE);
    const cards = await Promise.all(pageFarmers.map((farmer) => renderCard(farmer, organisationName)));
    pages.push(html`<div class="page">${cards}</div>`);
    await yieldToEventLoop();
  }
  // prettier-ignore
  return renderHtmlDocument(t('farmerCards.title'), html`<style>${CARD_STYLES}</style>${pages}`);
}
