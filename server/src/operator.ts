/** Commands for the server's operator: `npm run operator -- <command>`. */
import { createReadStream } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { program } from 'commander';
import type { Pool } from 'pg';

import { FORECAST_HOUR_COUNT } from '../../domain/weather';
import { loadDatabaseUrl } from './config';
import { runMigrations } from './database/migrations';
import { createPool } from './database/pool';
import { exitWithError } from './exitWithError';
import { createOrganisation } from './organisations/createOrganisation';
import { finishRestore } from './sync/finishRestore';
import { importForecastFile } from './weather/importForecastFile';
import { listForecastPoints } from './weather/listForecastPoints';

const MIGRATION_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

async function runWithPool<Result>(work: (pool: Pool) => Promise<Result>): Promise<Result> {
  const pool = createPool(loadDatabaseUrl(process.env));
  try {
    return await work(pool);
  } finally {
    await pool.end();
  }
}

program.name('operator').description('Administer a Kothar server. DATABASE_URL selects the database.');

program
  .command('migrate')
  .description('apply pending migrations')
  .action(async () => {
    const names = await runMigrations(loadDatabaseUrl(process.env), MIGRATION_DIRECTORY);
    console.log(names.length > 0 ? `Applied ${names.join(', ')}` : 'No pending migrations');
  });

program
  .command('create-organisation')
  .description('create an organisation and its first admin')
  .requiredOption('--name <name>', 'name of the organisation')
  .requiredOption('--code <code>', 'prefix of its receipt numbers: 2 to 6 letters and digits')
  .requiredOption('--state <state>')
  .requiredOption('--district <district>')
  .requiredOption('--admin-name <name>')
  .requiredOption('--admin-phone <number>', 'mobile number with which the admin signs in')
  .requiredOption('--admin-email <address>', 'address that receives the sign-in codes')
  .action(async (options: unknown) => {
    const { orgId } = await runWithPool((pool) => createOrganisation(pool, options));
    console.log(`Created organisation ${orgId}. Its admin can sign in now.`);
  });

program
  .command('finish-restore')
  .description('make devices resend what a restored backup lacks; run it before the server starts')
  .action(async () => {
    const organisationCount = await runWithPool((pool) => finishRestore(pool, new Date()));
    console.log(`Organisations with a new sync epoch: ${organisationCount}. Start the server now.`);
  });

program
  .command('list-weather-points')
  .description('print, as CSV, the grid points at which the farms need a forecast')
  .action(async () => {
    const points = await runWithPool(listForecastPoints);
    console.log(['lat,lng', ...points.map(({ lat, lng }) => `${lat},${lng}`)].join('\n'));
  });

program
  .command('import-weather')
  .description('import an hourly forecast; an invalid file changes nothing')
  .argument('<file>', 'CSV with the columns lat,lng,t,temp_c,rain_mm, or JSON; - reads standard input')
  .option('--utc-offset <offset>', 'offset of timestamps that state none, such as +05:30')
  .action(async (file: string, { utcOffset }: { utcOffset?: string }) => {
    const input = file === '-' ? process.stdin : createReadStream(file);
    const { pointCount, incompletePointCount } = await runWithPool((pool) =>
      importForecastFile(pool, input, { now: new Date(), utcOffset }),
    );
    console.log(`Imported forecast points: ${pointCount}`);
    if (incompletePointCount > 0) {
      console.warn(`Points with fewer than ${FORECAST_HOUR_COUNT} coming hours: ${incompletePointCount}`);
    }
  });

program.parseAsync().catch(exitWithError);
