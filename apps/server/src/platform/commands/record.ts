import { createHash } from 'node:crypto';
import { nameOf, Refusal, refuse, type Route } from '@dms/domain/core';
import { isUniqueViolation } from '../database';
import { newId } from '../ids';
import { transact, type Command } from './command';
import type { Call } from './endpoint';

function withoutSecrets({ secrets }: Route, values: unknown): unknown {
  if (!secrets) return values;
  return Object.fromEntries(Object.entries(values as object).filter(([name]) => !secrets.includes(name)));
}

export function audit(tx: Command, action: string, input: unknown): void {
  const { subject, caller } = tx;
  tx.append('auditEntries', [
    {
      id: newId(),
      at: tx.now,
      userId: caller.userId,
      action,
      recordId: subject?.id ?? null,
      label: subject?.label ?? null,
      sellerOrgId: subject?.sellerOrgId ?? caller.orgId,
      buyerOrgId: subject?.buyerOrgId ?? null,
      input,
    },
  ]);
}

/**
 * Runs a command with its audit entry, once for each idempotency key. Repeats are rare, so the key is looked up only
 * after a failure: a repeat is either refused by the state that the first one left, or trips on the key itself.
 */
export async function runRecorded(
  route: Route,
  call: Call,
  input: unknown,
  work: () => Promise<(tx: Command) => Promise<unknown>>,
): Promise<unknown> {
  const { services, caller, key } = call;
  const action = nameOf(route);
  const storable = withoutSecrets(route, input);
  const fingerprint = () =>
    createHash('sha256')
      .update(action)
      .update(JSON.stringify(storable))
      .update(call.bytes ?? '')
      .digest('base64url');
  try {
    const run = await work();
    return await transact(
      services,
      caller,
      async (tx) => {
        const answer = route.output.parse(await run(tx));
        audit(tx, action, storable);
        if (key) {
          const record = { userId: caller.userId, key, fingerprint: fingerprint(), at: tx.now };
          tx.append('idempotencyKeys', [{ ...record, answer: withoutSecrets(route, answer) }]);
        }
        return answer;
      },
      call.language,
    );
  } catch (error) {
    if (!key || !(error instanceof Refusal || isUniqueViolation(error))) throw error;
    const first = await services.database.reader
      .selectFrom('idempotencyKeys')
      .select(['fingerprint', 'answer'])
      .where('userId', '=', caller.userId)
      .where('key', '=', key)
      .executeTakeFirst();
    if (!first) throw error;
    if (first.fingerprint !== fingerprint()) throw refuse.keyReused();
    return first.answer;
  }
}
