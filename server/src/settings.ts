import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;

const required = z.string('is missing').min(1, { error: 'is missing', abort: true });

const settingsSchema = z.object({
  DATABASE_URL: required.regex(/^postgres(ql)?:\/\//, 'must start with postgresql://'),
  PORT: required
    .refine((port) => /^\d+$/.test(port) && Number(port) <= 65_535, 'must be a port number')
    .transform(Number),
  TOKEN_SECRET: required.min(MIN_SECRET_LENGTH, `needs at least ${MIN_SECRET_LENGTH} characters`),
  FILES_DIR: required,
  SMTP_URL: required.pipe(
    z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' }),
  ),
  MAIL_FROM: required.includes('@', 'must be an e-mail address'),
  HOST: required.default('0.0.0.0'),
  TRUSTED_PROXIES: z.string().default('loopback'),
  LOG_LEVEL: z
    .enum(['info', 'warn', 'error', 'silent'], 'must be info, warn, error or silent')
    .default('info'),
});

export type Settings = z.infer<typeof settingsSchema>;

/** Throws an error that names each missing or wrong setting, and quotes none of their values. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const { data, error } = settingsSchema.safeParse(environment);
  if (data) return data;
  const faults = error.issues.map(({ path, message }) => `${path.join('.')} ${message}.`);
  throw new Error(faults.join(' '));
}
