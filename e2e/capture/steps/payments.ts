import { gunzipSync, gzipSync } from 'node:zlib';

/** Pauses the database as soon as the page shows `text`, which keeps a short-lived state on screen. */
export function pauseDatabaseOnText(app, text) {
  return app.page.evaluate((expectedText) => {
    const observer = new MutationObserver(() => {
      if (!document.body.textContent.includes(expectedText)) return;
      localStorage.setItem('preview.databaseFault', 'paused');
      observer.disconnect();
    });
    observer.observe(document.body, { childList: true, subtree: true });
  }, text);
}

/** Returns the id of the farmer who has the most ledger entries. */
export async function findMostPaidFarmerId(organisation) {
  const [row] = await organisation.runSql(
    `SELECT farmer_id FROM ledger_entries WHERE org_id = get_org_id()
     GROUP BY farmer_id ORDER BY count(*) DESC, sum(amount) DESC LIMIT 1`,
  );
  return row.farmer_id;
}

/** Replaces `text` in the body of each later push. */
export function replaceInSyncRequests(app, text, replacement) {
  return app.page.route('**/api/sync', (route) => {
    const body = gunzipSync(route.request().postDataBuffer()).toString();
    return route.continue({ postData: gzipSync(body.replaceAll(text, replacement)) });
  });
}
