import { businessDate, type KycStatus, type Language, type OrgType, type Role } from '@dms/domain/core';
import type { Database, Db } from '../database';
import type { FileStore } from '../files/file-store';
import type { Scanner } from '../files/scanner';
import type { Reaction } from './events';

/** Who is asking, as their session stands at this request. */
export interface Caller {
  sessionId: string;
  userId: string;
  role: Role;
  staff: boolean;
  territory: string | null;
  mustChangePassword: boolean;
  orgId: string;
  orgType: OrgType;
  parentOrgId: string | null;
  kycStatus: KycStatus;
}

/** The caller of scheduled work. */
export const system: Caller = {
  sessionId: '',
  userId: 'system',
  role: 'admin',
  staff: false,
  territory: null,
  mustChangePassword: false,
  orgId: '',
  orgType: 'company',
  parentOrgId: null,
  kycStatus: 'Approved',
};

/** Long work, run on another thread so that it stalls no request. Its input and result must be plain data. */
export interface Task<Input = never, Result = unknown> {
  name: string;
  run: (services: Services, input: Input) => Promise<Result>;
}

export interface Services {
  database: Database;
  files: FileStore;
  scan?: Scanner;
  clock: () => Date;
  reactions: readonly Reaction[];
  inBackground: <Input, Result>(task: Task<Input, Result>, input: Input) => Promise<Result>;
}

/** What a read works with. */
export interface Reader {
  readonly db: Db;
  readonly caller: Caller;
  readonly language: Language;
  /** One instant for the whole request. */
  readonly now: string;
  /** The date in India. */
  readonly today: string;
}

export function readerFor(
  services: Services,
  caller: Caller,
  language: Language = 'en',
  db = services.database.reader,
): Reader {
  const now = services.clock();
  return { db, caller, language, now: now.toISOString(), today: businessDate(now) };
}
