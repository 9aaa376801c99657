import '../../i18n/i18n';

import { changeLanguage } from 'i18next';

import { html, renderHtmlDocument } from './html';

it('declares the current language on a document', async () => {
  await changeLanguage('mr');
  expect(renderHtmlDocument('Title', html`<p>Body</p>`)).toContain('<html lang="mr">');
});
