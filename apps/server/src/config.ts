import parseAddresses from 'nodemailer/lib/addressparser';
import * as z from 'zod';

const ipRangeSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const trustProxySchema = z
  .string()
  .transform(list => list.split(',').map(range => range.trim()))
  .refine(
    ranges => ranges.every(range => ipRangeSchema.safeParse(range).success),
    'must be a comma-separated list of IP addresses or CIDR ranges',
  )
  // Trusting every address would let a client choose its own rate-limit key.
  .refine(ranges => !ranges.some(range => range.endsWith('/0')), 'must not cover every address');

const mailAddressSchema = z.object({
  name: z.string(),
  address: z.email({ pattern: z.regexes.html5Email, error: 'must be a mail address' }),
});

const mailboxSchema = z
  .string('is required')
  .transform(mailbox => parseAddresses(mailbox, { flatten: true }))
  .pipe(z.tuple([mailAddressSchema], 'must be exactly one mail address'))
  .transform(([mailbox]) => mailbox);

const rateLimitSchema = z.coerce.number('must be a positive integer').int().positive();

function createUrlSchema(protocol: RegExp, message: string) {
  return z.string('is required').pipe(z.url({ protocol, hostname: /./, error: message }));
}

export const databaseConfigSchema = z.object({
  DATABASE_URL: createUrlSchema(/^postgres(ql)?$/, 'must be a postgres:// URL with a host'),
});

export const serverConfigSchema = databaseConfigSchema.extend({
  MAIL_FROM: mailboxSchema,
  MAIL_TO: mailboxSchema,
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be an integer from 0 to 65535').int().min(0).max(65535).default(3000),
  TRUST_PROXY: trustProxySchema.optional(),
  FEEDBACK_RATE_LIMIT: rateLimitSchema.default(20),
  DIAGNOSTICS_RATE_LIMIT: rateLimitSchema.default(60),
});

export const productionConfigSchema = serverConfigSchema.extend({
  SMTP_URL: createUrlSchema(/^smtps?$/, 'must be an smtp:// or smtps:// URL with a host'),
});

export type Config = z.infer<typeof serverConfigSchema>;

/** Throws an error that names every invalid setting. It omits the values, which hold passwords. */
export function parseConfig<Output>(
  schema: z.ZodType<Output>,
  environment: NodeJS.ProcessEnv,
): Output {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (!result.success) {
    const causes = result.error.issues.map(issue => `${String(issue.path[0])} ${issue.message}`);
    throw new Error(`Invalid settings: ${[...new Set(causes)].join('; ')}`);
  }
  return result.data;
}
