import { emailInput, newPasswordInput, typedInstant } from '@group-savings/core';
import * as z from 'zod';

const secret = z.string().min(24);

const settingsShape = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000).describe('a port number'),
  DATA_DIR: z.string().default('.data'),
  DATABASE_URL: z.string().optional(),
  DATABASE_CONNECTIONS: z.coerce.number().int().min(5).default(20).describe('at least 5'),
  OPERATOR_EMAIL: emailInput.optional().describe('an e-mail address'),
  OPERATOR_PASSWORD: newPasswordInput.optional().describe('8 to 128 characters'),
  SANDBOX_CLOCK: typedInstant.optional().describe('an instant such as 2027-03-01T09:00:00+09:00'),
  PARTNER_URL: z.url().optional().describe('a URL'),
  PARTNER_KEY: secret.optional().describe('at least 24 characters'),
  PARTNER_WEBHOOK_SECRET: secret.optional().describe('at least 24 characters'),
  PARTNER_TIMEOUT_MS: z.coerce.number().int().min(1).default(5000).describe('milliseconds'),
  SUPPORT_PHONE: z.string().optional(),
  TRUST_PROXY: z.string().optional(),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info'])
    .default('warn')
    .describe('silent, error, warn or info'),
});

export type Settings = z.output<typeof settingsShape>;

/** A reason not to start that the person starting the server can put right. */
export class StartupError extends Error {}

const NEEDED_WITH_REAL_PARTNER = ['DATABASE_URL', 'PARTNER_KEY', 'PARTNER_WEBHOOK_SECRET'] as const;

export function isSandbox(settings: Settings): boolean {
  return settings.PARTNER_URL === undefined;
}

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(environment).filter(([, value]) => value !== '');
  const { data: settings, error } = settingsShape.safeParse(Object.fromEntries(given));
  if (error) {
    const names = new Set(error.issues.map((issue) => issue.path[0] as keyof Settings));
    const faults = [...names].map(
      (name) => `${name} must be ${settingsShape.shape[name].description}.`
    );
    throw new StartupError(faults.join('\n'));
  }
  if (isSandbox(settings)) return settings;
  const missing = NEEDED_WITH_REAL_PARTNER.filter((name) => !settings[name]);
  if (missing.length > 0) throw new StartupError(`PARTNER_URL also needs ${missing.join(', ')}.`);
  if (settings.SANDBOX_CLOCK) throw new StartupError('SANDBOX_CLOCK cannot go with PARTNER_URL.');
  return settings;
}
