import { expect, test as baseTest } from '@playwright/test';

import { Backend } from '../../dev/backend/Backend';
import { listenOnLoopback, LOOPBACK_HOST } from '../../dev/backend/ports';
import { createPreviewServer } from '../../dev/backend/previewServer';
import { TestOrganisation } from '../../test/support/TestOrganisation';
import { AppPage } from './AppPage';

export { expect };

export const sharedFixtures = {
  baseURL: async ({ backend }, provide) => {
    const server = createPreviewServer(backend);
    await provide(`http://${LOOPBACK_HOST}:${await listenOnLoopback(server, 0)}`);
    server.close();
  },

  organisation: async ({ backend }, provide) => {
    const organisation = await TestOrganisation.create(backend);
    await provide(organisation);
    await organisation.destroy();
  },
};

/** Each worker has a server, a database and an SMTP inbox. Each test has an empty organisation. */
export const test = baseTest.extend({
  ...sharedFixtures,

  backend: [
    async ({}, provide) => {
      const backend = await Backend.startTemporary();
      await provide(backend);
      await backend.destroy();
    },
    { scope: 'worker' },
  ],

  app: async ({ page, backend }, provide) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    await provide(new AppPage(page, backend));
    expect(pageErrors).toEqual([]);
  },
});
