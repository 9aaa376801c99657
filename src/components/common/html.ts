import escapeHtml from 'escape-html';
import i18next from 'i18next';
import { toString as renderQrCodeSvg } from 'qrcode';

/** Markup that `html` inserts without escaping. */
export class Markup {
  constructor(readonly text: string) {}
}

type Interpolation = Markup | string | number | null | undefined | false | Interpolation[];

function renderInterpolation(value: Interpolation): string {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(renderInterpolation).join('');
  return value === null || value === undefined || value === false ? '' : escapeHtml(String(value));
}

/** A template tag that escapes every value except Markup, so that users' text stays text. */
export function html(literals: TemplateStringsArray, ...values: Interpolation[]): Markup {
  return new Markup(literals.map((literal, index) => literal + renderInterpolation(values[index])).join(''));
}

/** Black on white and fluid in width, for both A4 and 58 mm receipt printers. */
const PRINT_STYLES = new Markup(`
  body { margin: 0; padding: 12px; font: 14px/1.5 Mukta, "Noto Sans Devanagari", sans-serif; color: #000; overflow-wrap: anywhere }
  h1 { margin: 0; font-size: 19px }
  p { margin: 0 }
  table { width: 100%; margin: 10px 0; border-collapse: collapse }
  th, td { padding: 2px 4px; text-align: left; vertical-align: top }
  tr { break-inside: avoid }
  .narrow { max-width: 80mm; margin: auto }
  .center { text-align: center }
  .value { text-align: right; font-weight: 600; overflow-wrap: break-word }
  .line { display: flex; flex-wrap: wrap; column-gap: 8px; padding: 1px 0; break-inside: avoid }
  .line .value { flex-grow: 1 }
  .section { margin-top: 6px; padding-top: 6px; border-top: 1px dashed #000 }
  .large { font-size: 19px; font-weight: 700 }
  .ruled th, .ruled td { padding: 6px 4px; border-bottom: 1px solid #999 }
  .total td { padding-top: 8px; border-top: 1px dashed #000; font-size: 19px; font-weight: 700 }
  .stamp { margin: 10px 0; padding: 6px; border: 3px solid #000; text-align: center; font-size: 17px; font-weight: 700 }
`);

/** `lang` lets the print engine choose Hindi or Marathi letter forms. */
export function renderHtmlDocument(title: string, body: Markup): string {
  // prettier-ignore
  return html`<!DOCTYPE html><html lang="${i18next.language}"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1"><title>${title}</title><style>${PRINT_STYLES}</style></head><body>${body}</body></html>`.text;
}

export async function renderQrCode(text: string, sizePx: number): Promise<Markup> {
  return new Markup(await renderQrCodeSvg(text, { type: 'svg', width: sizePx, margin: 2 }));
}
