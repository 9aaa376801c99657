import { Backend, buildServer } from '../../../dev/backend/Backend';
import { withClient } from '../../../dev/backend/databases';
import { importDemoWeather } from '../../../dev/demo/demoWeather';
import { seedDemoOrganisation } from '../../../dev/demo/seedDemoOrganisation';
import { applyLongNames } from './longNames';

const EXTREME_LOAD_FACTOR = 10;

async function createTemplate(loadFactor) {
  const backend = await Backend.startTemporary();
  await seedDemoOrganisation(backend, loadFactor);
  await importDemoWeather(backend);
  await backend.stop();
  return backend;
}

/** Seeds the demo organisation once for each dataset. Each scenario works on a copy. */
export default async function createTemplateDatabases() {
  await buildServer();
  const typical = await createTemplate(1);
  const extreme = await createTemplate(EXTREME_LOAD_FACTOR);
  await withClient(extreme.databaseUrl, applyLongNames);
  process.env.TEMPLATE_DATABASE_URLS = JSON.stringify({
    typical: typical.databaseUrl,
    extreme: extreme.databaseUrl,
  });
  return () => Promise.all([typical.destroy(), extreme.destroy()]);
}
