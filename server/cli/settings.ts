import { identifierField, messageChannels } from '@concierge/rules';
import { z } from 'zod';
import { StartupError } from '../startupError.ts';
import { isLoopback } from '../http/loopback.ts';

const address = (schemes: string[]) =>
  z
    .url({
      protocol: new RegExp(`^(${schemes.join('|')})$`),
      error: `use an address that starts with ${schemes.join(':// or ')}://, with special characters percent-encoded`,
      abort: true,
    })
    .refine((text) => /^\w+:\/\/([^%]|%[\da-f]{2})+$/i.test(text), {
      error: 'write // after the scheme, and % as %25',
      abort: true,
    });

/** An address that secrets are sent to. */
const confidentialAddress = address(['http', 'https']).refine((text) => {
  const { protocol, hostname } = new URL(text);
  return protocol === 'https:' || isLoopback(hostname);
}, 'use https://, since plain HTTP is only for this machine');

const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const portError = 'use a whole number from 0 to 65535';
const keyError = 'set it to a secret of at least 32 characters, with no spaces';

export const allSettings = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number(portError).int(portError).min(0, portError).max(65535, portError).default(8080),
  CONCIERGE_DATA_DIR: z.string().default('concierge-data'),
  DATABASE_URL: address(['postgres', 'postgresql']).optional(),
  CONCIERGE_PROVIDER_KEY: z.string(keyError).regex(/^[!-~]{32,}$/, keyError),
  CONCIERGE_SMTP_URL: address(['smtp', 'smtps']).optional(),
  CONCIERGE_MAIL_FROM: z
    .string()
    .regex(/^[^@\n]+@[^@\s]+$/, 'use one address, such as Portaria <portaria@example.com>')
    .default('Portaria <portaria@localhost>'),
  CONCIERGE_SMS_URL: confidentialAddress.optional(),
  CONCIERGE_BATTERY_MESSAGES: z
    .string()
    .trim()
    .toLowerCase()
    .transform((text) => (text === 'none' ? [] : text.split(/[\s,]+/)))
    .pipe(z.array(z.enum(messageChannels, 'use email,sms or one of the two, or none')))
    .default([...messageChannels]),
  CONCIERGE_PRIVACY_URL: address(['https']).optional(),
  CONCIERGE_REVIEWER_IDENTIFIER: z
    .string()
    .transform((text) => identifierField.safeParse(text).data)
    .pipe(z.string('use an e-mail, or a phone with its area code'))
    .optional(),
  CONCIERGE_REVIEWER_CODE: z
    .string()
    .regex(/^\d{6}$/, 'use 6 digits')
    .optional(),
  CONCIERGE_TLS_CERT: z.string().optional(),
  CONCIERGE_TLS_KEY: z.string().optional(),
  CONCIERGE_TLS_PROXY: z
    .string()
    .transform((text) => text.trim().split(/[\s,]+/))
    .refine(
      (proxies) => proxies.every((proxy) => proxyAddress.safeParse(proxy).success && !proxy.endsWith('/0')),
      "list the proxy's IP addresses or ranges, such as 127.0.0.1,10.0.0.0/24",
    )
    .optional(),
});

export type Settings = z.output<typeof allSettings>;

/** What the commands that call a running server read. */
export const commandSettings = allSettings.pick({ CONCIERGE_PROVIDER_KEY: true }).extend({
  CONCIERGE_URL: confidentialAddress
    .refine((text) => !/[@?#]/.test(text), 'give the address alone, with no user or query')
    .transform((text) => text.replace(/\/+$/, ''))
    .default('http://127.0.0.1:8080'),
});

/** Reads the environment, where an empty value counts as unset. */
export function readSettings<Values>(shape: z.ZodType<Values>): Values {
  const { data, error } = shape.safeParse(
    Object.fromEntries(Object.entries(process.env).filter(([, value]) => value)),
  );
  if (error) throw new StartupError(`${error.issues[0]?.path[0]?.toString()}: ${error.issues[0]?.message}.`);
  return data;
}
