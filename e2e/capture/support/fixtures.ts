import { test as baseTest } from '@playwright/test';
import { createInstance } from 'i18next';

import { Backend } from '../../../dev/backend/Backend';
import { withClient } from '../../../dev/backend/databases';
import { demoLogins } from '../../../dev/demo/demoLogins';
import { translations } from '../../../src/i18n/translations';
import { TestOrganisation } from '../../../test/support/TestOrganisation';
import { expect, sharedFixtures } from '../../support/fixtures';
import { CapturePage } from './CapturePage';

export { demoLogins, expect };

/** Each scenario has its own copy of the demo organisation as `demo`, and an empty one as `organisation`. */
export const test = baseTest.extend({
  ...sharedFixtures,

  variant: [undefined, { option: true }],

  backend: async ({ variant }, provide) => {
    const templateUrl = JSON.parse(process.env.TEMPLATE_DATABASE_URLS)[variant.dataset];
    const backend = await Backend.startTemporary(templateUrl);
    await provide(backend);
    await backend.destroy();
  },

  demo: async ({ backend }, provide) => {
    const { rows } = await withClient(backend.databaseUrl, (client) =>
      client.query(`SELECT id FROM organisations WHERE code = 'SFP'`),
    );
    const demo = Object.assign(new TestOrganisation(backend), { id: rows[0].id, admin: demoLogins.admin });
    await provide(demo);
    await demo.destroy();
  },

  t: async ({ variant: { language } }, provide) => {
    const t = await createInstance().init({
      resources: { [language]: { translation: translations[language] } },
      lng: language,
      showSupportNotice: false,
      interpolation: { escapeValue: false },
      parseMissingKeyHandler: (key) => {
        throw new Error(`No translation has the key "${key}"`);
      },
    });
    await provide(t);
  },

  app: async ({ page, backend, variant, t }, provide) => {
    await page.addInitScript((scale) => localStorage.setItem('preview.fontScale', scale), variant.fontScale);
    await provide(new CapturePage(page, backend, variant, t));
  },
});
