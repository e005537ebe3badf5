import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { newPassword } from '@dms/domain/accounts';
import { accept, because, field } from '@dms/domain/core';
import * as z from 'zod';

const file = z.string().refine(existsSync, because('There is no such file', 'ऐसी कोई फ़ाइल नहीं है'));

const variablesSchema = z.object({
  DMS_TLS_CERT: file.optional(),
  DMS_TLS_KEY: file.optional(),
  /** The proxies' addresses or ranges, separated by commas. */
  DMS_TRUST_PROXY: z
    .string()
    .transform((list) => list.split(/\s*,\s*/))
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])))
    .optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  DMS_DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//)
    .optional(),
  DMS_WEB_DIR: z.string().default(fileURLToPath(new URL('../apps/mobile/dist/web', import.meta.url))),
  DMS_ADMIN_PASSWORD: newPassword.optional(),
  DMS_COMPANY_NAME: field.name.optional(),
  DMS_COMPANY_STATE: field.stateCode.optional(),
  DMS_LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('warn'),
});

const isLoopback = (host: string) => /^(localhost|::1|127(\.\d+){3})$/.test(host);

const environment = variablesSchema
  .refine(
    (env) => !env.DMS_TLS_CERT === !env.DMS_TLS_KEY,
    because('Set DMS_TLS_CERT and DMS_TLS_KEY together', 'DMS_TLS_CERT और DMS_TLS_KEY साथ में सेट करें'),
  )
  .refine(
    (env) => isLoopback(env.HOST) || env.DMS_TLS_CERT || env.DMS_TRUST_PROXY,
    because(
      'Beyond loopback, set DMS_TLS_CERT and DMS_TLS_KEY, or DMS_TRUST_PROXY for a proxy that ends TLS',
      'लूपबैक के बाहर DMS_TLS_CERT और DMS_TLS_KEY, या DMS_TRUST_PROXY सेट करें',
      'HOST',
    ),
  );

export function readSettings(variables: Record<string, string | undefined>) {
  const env = accept(environment, Object.fromEntries(Object.entries(variables).filter(([, value]) => value)));
  return {
    host: env.HOST,
    port: env.PORT,
    tls: env.DMS_TLS_CERT && env.DMS_TLS_KEY ? { certFile: env.DMS_TLS_CERT, keyFile: env.DMS_TLS_KEY } : undefined,
    trustedProxies: env.DMS_TRUST_PROXY,
    dataDir: resolve(env.DMS_DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    webDir: resolve(env.DMS_WEB_DIR),
    logLevel: env.DMS_LOG_LEVEL,
    firstRun: {
      adminPassword: env.DMS_ADMIN_PASSWORD,
      companyName: env.DMS_COMPANY_NAME,
      stateCode: env.DMS_COMPANY_STATE,
    },
  };
}

export type Settings = ReturnType<typeof readSettings>;
