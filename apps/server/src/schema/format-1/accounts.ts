import type { Address, KycStatus, OrgType, Role } from '@dms/domain/core';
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
        { on: ['name', 'id'] },
        { on: ['parentOrgId', 'name', 'id'] },
        { on: ['territory', 'name', 'id'] },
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
    },
    { indexes: [{ on: ['login'], unique: true }, { on: ['email'], unique: true }, { on: ['orgId'] }] },
  ),
  /** A session's id is the hash of its token. */
  sessions: table({ id: text, userId: idOf('users'), expiresAt: instant }, { indexes: [{ on: ['userId'] }] }),
};
