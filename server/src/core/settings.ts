import { z } from 'zod';

const listSchema = z
  .string()
  .default('')
  .transform((text) => text.split(/[\s,]+/).filter(Boolean));

const addressOrDomainSchema = z
  .string()
  .toLowerCase()
  .regex(/^([^@]*@)?[^@]+\.[^@]+$/, 'must list e-mail addresses or domains')
  .transform((entry) => entry.replace(/^@/, ''));

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@', 'must contain an e-mail address'),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' }),
  APP_SECRET: z.string().min(32, 'must have at least 32 characters'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  FILES_DIR: z.string().min(1).default('.data/files'),
  /** Comma-separated origins of browser apps that this server does not serve itself. */
  CORS_ORIGINS: listSchema,
  /** Comma-separated e-mail addresses and domains that may create a company. Empty allows anyone. */
  COMPANY_CREATORS: listSchema.pipe(z.array(addressOrDomainSchema)),
  /** The most invitation e-mails that one company sends in a day. */
  INVITES_PER_DAY: z.coerce.number().int().min(1).default(25_000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Settings = z.infer<typeof environmentSchema>;
export type Environment = Record<string, string | undefined>;

export class SettingsError extends Error {}

/** Throws a `SettingsError` that names each invalid variable, without its value. */
export function parseSettings(environment: Environment): Settings {
  const result = environmentSchema.safeParse(environment);
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return `${name}: ${environment[name] === undefined ? 'is not set' : issue.message}`;
  });
  throw new SettingsError(lines.join('\n'));
}

/** The address of the browser app, for links in e-mails. */
export function getAppUrl(settings: Settings): string {
  return `${settings.PUBLIC_URL.replace(/\/$/, '')}/app`;
}
