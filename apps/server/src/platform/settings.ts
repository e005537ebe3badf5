import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { newPassword } from '@dms/domain/accounts';
import { accept, because, field } from '@dms/domain/core';
import * as z from 'zod';

const file = z.string().refine(existsSync, because('There is no such file', 'ऐसी कोई फ़ाइल नहीं है'));

const wholeNumber = (least: number, most: number) => z.coerce.number().int().min(least).max(most);
const port = wholeNumber(0, 65_535);

export const postgresUrl = z
  .string()
  .refine(
    (url) => /^postgres(ql)?:\/\//.test(url) && URL.canParse(url),
    because('Expected postgres://user:password@host/database', 'postgres://user:password@host/database होना चाहिए'),
  );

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
  PORT: port.default(3000),
  DMS_DATA_DIR: z.string().default('data'),
  DATABASE_URL: postgresUrl.optional(),
  DMS_S3_BUCKET: z.string().optional(),
  DMS_S3_ACCESS_KEY: z.string().optional(),
  DMS_S3_SECRET_KEY: z.string().optional(),
  DMS_S3_ENDPOINT: z.url({ protocol: /^https?$/ }).optional(),
  DMS_S3_REGION: z.string().default('ap-south-1'),
  DMS_SCAN_COMMAND: z.string().optional(),
  DMS_PROCESSES: wholeNumber(1, 64).default(Math.max(1, Math.min(availableParallelism() - 1, 4))),
  DMS_REQUESTS_PER_MINUTE: wholeNumber(10, 1e9).default(600_000),
  DMS_METRICS_PORT: port.min(1).optional(),
  DMS_METRICS_HOST: z.string().default('127.0.0.1'),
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
    (env) =>
      new Set([env.DMS_S3_BUCKET, env.DMS_S3_ACCESS_KEY, env.DMS_S3_SECRET_KEY].map(Boolean)).size === 1 &&
      (env.DMS_S3_BUCKET || !env.DMS_S3_ENDPOINT),
    because(
      'Set DMS_S3_BUCKET, DMS_S3_ACCESS_KEY and DMS_S3_SECRET_KEY together',
      'DMS_S3_BUCKET, DMS_S3_ACCESS_KEY और DMS_S3_SECRET_KEY साथ में सेट करें',
    ),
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
    sqliteFile: join(resolve(env.DMS_DATA_DIR), 'dms.sqlite'),
    databaseUrl: env.DATABASE_URL,
    bucket: env.DMS_S3_BUCKET
      ? {
          name: env.DMS_S3_BUCKET,
          endpoint: env.DMS_S3_ENDPOINT?.replace(/\/$/, '') ?? `https://s3.${env.DMS_S3_REGION}.amazonaws.com`,
          region: env.DMS_S3_REGION,
          credentials: { accessKeyId: env.DMS_S3_ACCESS_KEY ?? '', secretAccessKey: env.DMS_S3_SECRET_KEY ?? '' },
        }
      : undefined,
    scanCommand: env.DMS_SCAN_COMMAND,
    processes: env.DMS_PROCESSES,
    requestsPerMinute: env.DMS_REQUESTS_PER_MINUTE,
    metrics: env.DMS_METRICS_PORT ? { host: env.DMS_METRICS_HOST, port: env.DMS_METRICS_PORT } : undefined,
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
