import { z } from 'zod';

const MAX_TIMEOUT_MS = 60 * 60 * 1000;

const databaseConfigSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
});

const timeoutSchema = z.coerce.number().int().min(1).max(MAX_TIMEOUT_MS);

const serverConfigSchema = databaseConfigSchema.extend({
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  AUTH_SECRET: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
  SMS_GATEWAY_ADDRESS: z.string().includes('{phone}').optional(),
  PHOTO_DIRECTORY: z.string(),
  OTP_HOURLY_LIMIT: z.coerce.number().int().min(1).default(10),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(1).default(10),
  STATEMENT_TIMEOUT_MS: timeoutSchema.default(10_000),
  SHUTDOWN_TIMEOUT_MS: timeoutSchema.default(25_000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});
export type ServerConfig = z.output<typeof serverConfigSchema>;

function parseEnvironment<Config>(schema: z.ZodType<Config>, environment: NodeJS.ProcessEnv): Config {
  const definedEntries = Object.entries(environment).filter(([, value]) => value);
  const result = schema.safeParse(Object.fromEntries(definedEntries), {
    error: (issue) => (issue.input === undefined ? 'Not set' : undefined),
  });
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  throw new Error(`Invalid environment variables. ${problems.join('; ')}`);
}

export function loadServerConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  return parseEnvironment(serverConfigSchema, environment);
}

export function loadDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(databaseConfigSchema, environment).DATABASE_URL;
}
