import type { NotificationKind, Phrase, Topic } from '@dms/domain/core';
import type { Caller } from '../commands/context';

export type Channel = 'everyone' | 'admins' | `${'org' | 'user' | 'buyersOf' | 'territory'}:${string}`;

export interface Notice {
  kind: NotificationKind;
  refId: string;
  title: Phrase;
  body: Phrase;
}

/** What a command leaves in the change table for every process's sockets. */
export type Change =
  | { topic: Topic; channels: Channel[] }
  | { notice: Notice; recipients: { id: string; userId: string }[] }
  /** These callers' sessions or rights changed, so their sockets are authorized again. */
  | { reauthorize: Channel[] };

export function channelsOf({
  userId,
  orgId,
  role,
  territory,
  parentOrgId,
  kycStatus,
  mustChangePassword,
}: Caller): Channel[] {
  const own: Channel = `user:${userId}`;
  if (mustChangePassword) return [own];
  if (role === 'salesRep') return territory ? [own, 'everyone', `territory:${territory}`] : [own, 'everyone'];
  if (role === 'admin') return [own, 'everyone', 'admins', `org:${orgId}`];
  if (kycStatus !== 'Approved') return [own, `org:${orgId}`];
  return [own, 'everyone', `org:${orgId}`, `buyersOf:${parentOrgId}`];
}
