import { createHash, randomBytes } from 'node:crypto';
import { DAY_MS } from '@dms/domain/core';
import type { Caller, Command, Services } from '../../platform/commands';
import { prepared } from '../../platform/database';

const SESSION_DAYS = 30;

const expiryFrom = (now: string, days = SESSION_DAYS) => new Date(Date.parse(now) + days * DAY_MS).toISOString();

const sessionIdOf = (token: string) => createHash('sha256').update(token).digest('base64url');

export async function openSession(tx: Command, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await tx.db.insertRows('sessions', [{ id: sessionIdOf(token), userId, expiresAt: expiryFrom(tx.now) }]);
  return token;
}

const callerOfSession = prepared((db, { id, now }: { id: string; now: string }) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .innerJoin('orgs', 'orgs.id', 'users.orgId')
    .select(['sessions.id as sessionId', 'userId', 'role', 'staff', 'users.territory', 'mustChangePassword'])
    .select(['orgId', 'orgs.type as orgType', 'parentOrgId', 'kycStatus', 'expiresAt'])
    .where('sessions.id', '=', id)
    .where('expiresAt', '>', now)
    .where('users.active', '=', true),
);

/** Read afresh for each request, so that a revocation on any server holds at once. */
export async function authenticate({ database, clock }: Services, token: string): Promise<Caller | undefined> {
  const id = sessionIdOf(token);
  const now = clock().toISOString();
  const [session] = await callerOfSession(database.reader, { id, now });
  if (!session) return undefined;
  const { expiresAt, ...caller } = session;
  // Only a session left unused expires. It is renewed once a day, and a renewal that fails is tried by the next request.
  if (expiresAt < expiryFrom(now, SESSION_DAYS - 1)) {
    await database
      .write((db) => db.updateRows('sessions', ['id'], [{ id, expiresAt: expiryFrom(now) }]))
      .catch(() => undefined);
  }
  return caller;
}

export async function clearExpiredSessions({ database, clock }: Services): Promise<void> {
  await database.write((db) => db.deleteFrom('sessions').where('expiresAt', '<=', clock().toISOString()).execute());
}

export async function endSessions(tx: Command, userId: string, { except = '' } = {}): Promise<void> {
  await tx.db.deleteFrom('sessions').where('userId', '=', userId).where('id', '!=', except).execute();
  tx.publish({ reauthorize: [`user:${userId}`] });
}

export async function signOut(tx: Command) {
  await tx.db.deleteFrom('sessions').where('id', '=', tx.caller.sessionId).execute();
  tx.publish({ reauthorize: [`user:${tx.caller.userId}`] });
  return {};
}
