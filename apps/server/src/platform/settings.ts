import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { newPassword } from '@dms/domain/accounts';
import { accept, field } from '@dms/domain/core';
import * as z from 'zod';

const environment = z.object({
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

export function readSettings(variables: Record<string, string | undefined>) {
  const env = accept(environment, Object.fromEntries(Object.entries(variables).filter(([, value]) => value)));
  return {
    host: env.HOST,
    port: env.PORT,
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
