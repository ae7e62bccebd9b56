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

const httpUrlSchema = z.url({
  protocol: /^https?$/,
  error: 'must be an http:// or https:// URL',
  abort: true,
});

const proxyAddressSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must list IP addresses or CIDR ranges',
);

const s3Schema = z.object({
  S3_ENDPOINT: httpUrlSchema,
  S3_BUCKET: z.string(),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
  S3_REGION: z.string().default('us-east-1'),
});

/** Of each group, either all are set or none is. */
const SETTING_GROUPS = [
  ['TLS_CERT_FILE', 'TLS_KEY_FILE'],
  ['S3_ENDPOINT', 'S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'],
];

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@', 'must contain an e-mail address'),
  PUBLIC_URL: httpUrlSchema.regex(/^https?:\/\/[^/?#]+\/?$/, 'must not have a path'),
  APP_SECRET: z.string().min(32, 'must have at least 32 characters'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  /** Comma-separated addresses of the proxies that terminate TLS and set `X-Forwarded-For`. */
  TRUSTED_PROXIES: listSchema.pipe(z.array(proxyAddressSchema)),
  FILES_DIR: z.string().default('.data/files'),
  ...s3Schema.partial().shape,
  /** Comma-separated origins of browser apps that this server does not serve itself. */
  CORS_ORIGINS: listSchema,
  /** Comma-separated e-mail addresses and domains that may create a company. Empty allows anyone. */
  COMPANY_CREATORS: listSchema.pipe(z.array(addressOrDomainSchema)),
  /** The most invitation e-mails that one company sends in a day. */
  INVITES_PER_DAY: z.coerce.number().int().min(1).default(25_000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Settings = z.infer<typeof environmentSchema>;
export type S3Settings = z.infer<typeof s3Schema>;
export type Environment = Record<string, string | undefined>;

export class SettingsError extends Error {}

/**
 * Throws a `SettingsError` that names each invalid variable, without its value. An empty variable
 * counts as not set.
 */
export function parseSettings(environment: Environment): Settings {
  const values = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = environmentSchema.safeParse(values);
  const problems = (result.error?.issues ?? []).map((issue) => {
    const name = String(issue.path[0]);
    return `${name}: ${values[name] ? issue.message : 'is not set'}`;
  });
  for (const name of SETTING_GROUPS.filter((names) => names.some((name) => values[name])).flat()) {
    if (!values[name]) problems.push(`${name}: is not set`);
  }
  if (!result.success || problems.length > 0) throw new SettingsError(problems.join('\n'));
  return result.data;
}

/** Undefined when files are stored on disk. */
export function findS3Settings(settings: Settings): S3Settings | undefined {
  return settings.S3_ENDPOINT ? s3Schema.parse(settings) : undefined;
}

/** The address of the browser app, for links in e-mails. */
export function getAppUrl(settings: Settings): string {
  return `${settings.PUBLIC_URL.replace(/\/$/, '')}/app`;
}
