import type { ProposalStatus } from '@dms/domain/accounts';
import type { Address, KycStatus, OrgType, PartnerType, Role } from '@dms/domain/core';
import { bool, idOf, initially, instant, int, json, nullable, oneOf, table, text } from '../../platform/database/table';

export const accountTables = {
  orgs: table(
    {
      id: text,
      type: oneOf<OrgType>(),
      name: text,
      parentOrgId: nullable(idOf('orgs')),
      stateCode: nullable(text),
      territory: nullable(text),
      gstin: nullable(text),
      address: nullable(json<Address>()),
      phone: nullable(text),
      kycStatus: oneOf<KycStatus>(),
      createdAt: instant,
      // What it sets as a seller.
      invoicePrefix: initially<string>('INV', text),
      fssai: nullable(text),
      bank: nullable(json<{ name: string; accountNumber: string; ifsc: string }>()),
      upiId: nullable(text),
      /** Buyers with a bill overdue by more days than this cannot order. */
      holdOverdueDays: nullable(int),
    },
    {
      indexes: [
        // The last columns are those that a search or a filter reads, so that it need not visit the table.
        { on: ['name', 'id', 'type', 'phone', 'gstin'] },
        { on: ['parentOrgId', 'name', 'id', 'territory'] },
        { on: ['territory', 'name', 'id'] },
        { on: ['type', 'territory', 'name', 'id'] },
        { on: ['type', 'name', 'id', 'territory'] },
        { on: ['kycStatus', 'name', 'id'] },
        { on: ['type'], unique: true, where: "type = 'company'" },
      ],
    },
  ),
  users: table(
    {
      id: text,
      orgId: idOf('orgs'),
      role: oneOf<Role>(),
      name: text,
      /** Lower case, as is `email`. */
      login: text,
      email: nullable(text),
      passwordHash: text,
      mustChangePassword: bool,
      territory: nullable(text),
      staff: bool,
      active: bool,
      createdAt: instant,
      deletionRequestedAt: nullable(instant),
      erasedAt: nullable(instant),
    },
    {
      indexes: [
        { on: ['login'], unique: true },
        { on: ['email'], unique: true },
        { on: ['orgId'] },
        { on: ['name', 'id', 'login', 'email', 'orgId', 'active', 'erasedAt', 'deletionRequestedAt'] },
        { on: ['role', 'name', 'id'] },
      ],
    },
  ),
  /** A session's id is the hash of its token. */
  sessions: table(
    {
      id: text,
      userId: idOf('users'),
      /** Such as "Chrome, Android". */
      device: initially<string>('', text),
      createdAt: instant,
      expiresAt: instant,
      /** Kept until it would have expired, so that its device learns to wipe what it holds. */
      revoked: initially<boolean>(false, bool),
    },
    { indexes: [{ on: ['userId'] }, { on: ['expiresAt'] }] },
  ),
  /** The recent guesses at one name from one address. Both are hashed, since people mistype passwords into the name. */
  passwordAttempts: table(
    {
      name: text,
      address: text,
      failures: int,
      countedUntil: instant,
      /** Set by the right password. Until then, other people's failures do not hold this pair back. */
      familiarUntil: instant,
    },
    { key: ['name', 'address'], indexes: [{ on: ['address', 'countedUntil'] }] },
  ),
  proposals: table(
    {
      id: text,
      status: oneOf<ProposalStatus>(),
      type: oneOf<PartnerType>(),
      name: text,
      parentOrgId: nullable(idOf('orgs')),
      stateCode: text,
      territory: nullable(text),
      gstin: nullable(text),
      address: nullable(json<Address>()),
      phone: nullable(text),
      creditLimit: int,
      creditDays: int,
      proposedByUserId: idOf('users'),
      proposedByOrgId: idOf('orgs'),
      reason: nullable(text),
      orgId: nullable(idOf('orgs')),
      createdAt: instant,
    },
    { indexes: [{ on: ['status', 'id'] }, { on: ['proposedByOrgId', 'id'] }, { on: ['proposedByUserId', 'id'] }] },
  ),
};
