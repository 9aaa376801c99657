/** Commands for the server's operator: `npm run operator -- <command>`. */
import { fileURLToPath } from 'node:url';

import { program } from 'commander';

import { loadDatabaseUrl } from './config';
import { runMigrations } from './database/migrations';
import { createPool } from './database/pool';
import { exitWithError } from './exitWithError';
import { createOrganisation } from './organisations/createOrganisation';

const MIGRATION_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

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
    const pool = createPool(loadDatabaseUrl(process.env));
    const { orgId } = await createOrganisation(pool, options).finally(() => pool.end());
    console.log(`Created organisation ${orgId}. Its admin can sign in now.`);
  });

program.parseAsync().catch(exitWithError);
