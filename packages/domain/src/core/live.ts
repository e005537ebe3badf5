import * as z from 'zod';
import { languages } from './phrase';

/** What a socket can say has changed. A read names the topics that make its answer stale. */
export type Topic =
  | 'me'
  | 'partners'
  | 'kyc'
  | 'products'
  | 'schemes'
  /** The available quantities of the listener's seller. */
  | 'availability'
  | 'stock'
  | 'orders'
  | 'deliveries'
  | 'receivables'
  | 'incentives'
  | 'claims'
  | 'recalls'
  | 'visits'
  | 'imports'
  | 'notifications';

/** Each kind names the sort of record that a notification's `refId` opens. */
export const notificationKinds = [
  'order',
  /** An order that waits for the reader's approval. */
  'approval',
  'delivery',
  /** The product whose stock ran low, ran out or is about to expire. */
  'stock',
  /** The partner whose KYC changed. */
  'kyc',
  'partner',
  'user',
  'proposal',
  /** The seller at which the reader's account changed. */
  'account',
  'invoice',
  'payment',
  'paymentReport',
  'return',
  'dispute',
  'incentive',
  'claim',
  'recall',
] as const;
export type NotificationKind = (typeof notificationKinds)[number];

export const LIVE_PATH = '/live';

/** The close code of a socket whose session has ended. The reason is the refusal's code. */
export const SOCKET_SIGNED_OUT = 4401;
/** The close code of a socket past the limit for a user or a server. */
export const SOCKET_TOO_MANY = 4429;

/** A socket's first message. The token travels here because addresses end up in logs. */
export const socketGreeting = z.object({ token: z.string().max(200), language: z.enum(languages).default('en') });

export type LiveMessage =
  | { type: 'ready' }
  /** With `spreadMs`, a crowd heard it, and each of them reads again at a random moment within that time. */
  | { type: 'changed'; topics: Topic[]; spreadMs?: number }
  | { type: 'notification'; id: string; title: string; body: string; data: { kind: NotificationKind; refId: string } };
