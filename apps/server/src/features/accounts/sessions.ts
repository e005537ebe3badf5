import { createHash, randomBytes } from 'node:crypto';
import { DAY_MS, refuse, type Refusal } from '@dms/domain/core';
import Bowser from 'bowser';
import type { Caller, Command, Reader, Services } from '../../platform/commands';
import { prepared } from '../../platform/database';

const IDLE_DAYS = 30;
const LIFETIME_DAYS = 180;

const daysAfter = (instant: string, days: number) => new Date(Date.parse(instant) + days * DAY_MS).toISOString();

const sessionIdOf = (token: string) => createHash('sha256').update(token).digest('base64url');

function deviceOf(userAgent: string | undefined): string {
  if (!userAgent) return '';
  const { browser, os } = Bowser.parse(userAgent.slice(0, 300));
  return [browser.name, os.name].filter(Boolean).join(', ').slice(0, 60);
}

export async function openSession({ db, now }: Command, userId: string, userAgent?: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db.insertRows('sessions', [
    {
      id: sessionIdOf(token),
      userId,
      device: deviceOf(userAgent),
      createdAt: now,
      expiresAt: daysAfter(now, IDLE_DAYS),
    },
  ]);
  return token;
}

const callerOfSession = prepared((db, { id, now }: { id: string; now: string }) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .innerJoin('orgs', 'orgs.id', 'users.orgId')
    .select(['sessions.id as sessionId', 'userId', 'role', 'staff', 'users.territory', 'mustChangePassword'])
    .select(['orgId', 'orgs.type as orgType', 'parentOrgId', 'kycStatus'])
    .select(['sessions.createdAt', 'expiresAt', 'revoked', 'active'])
    .where('sessions.id', '=', id)
    .where('expiresAt', '>', now),
);

/** Read afresh for each request, so that a revocation on any server holds at once. */
export async function authenticate({ database, clock }: Services, token: string): Promise<Caller | Refusal> {
  const id = sessionIdOf(token);
  const now = clock().toISOString();
  const [session] = await callerOfSession(database.reader, { id, now });
  if (!session) return refuse.notSignedIn();
  const { createdAt, expiresAt, revoked, active, ...caller } = session;
  if (revoked || !active) return refuse.sessionRevoked();
  // Use renews a session once a day, and a renewal that fails is tried by the next request.
  if (expiresAt < daysAfter(now, IDLE_DAYS - 1) && now < daysAfter(createdAt, LIFETIME_DAYS - IDLE_DAYS)) {
    await database
      .write((db) => db.updateRows('sessions', ['id'], [{ id, expiresAt: daysAfter(now, IDLE_DAYS) }]))
      .catch(() => undefined);
  }
  return caller;
}

const SESSIONS_LISTED = 50;

export async function listSessions({ db, caller, now }: Reader) {
  const sessions = await db
    .selectFrom('sessions')
    .select(['id', 'device', 'createdAt'])
    .where('userId', '=', caller.userId)
    .where('revoked', '=', false)
    .where('expiresAt', '>', now)
    .orderBy('createdAt', 'desc')
    .limit(SESSIONS_LISTED)
    .execute();
  return { items: sessions.map(({ id, ...session }) => ({ ...session, current: id === caller.sessionId })) };
}

export async function clearExpiredSessions({ database, clock }: Services): Promise<void> {
  await database.write((db) => db.deleteFrom('sessions').where('expiresAt', '<=', clock().toISOString()).execute());
}

export async function endSessions(tx: Command, userId: string, { except = '' } = {}): Promise<void> {
  await tx.db
    .updateTable('sessions')
    .set({ revoked: true, device: '' })
    .where('userId', '=', userId)
    .where('id', '!=', except)
    .execute();
  tx.publish({ reauthorize: [`user:${userId}`] });
}

export async function signOut(tx: Command) {
  await tx.db.deleteFrom('sessions').where('id', '=', tx.caller.sessionId).execute();
  tx.publish({ reauthorize: [`user:${tx.caller.userId}`] });
  return {};
}
