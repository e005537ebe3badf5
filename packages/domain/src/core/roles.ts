export const orgTypes = ['company', 'superStockist', 'distributor', 'retailer'] as const;
export type OrgType = (typeof orgTypes)[number];

export const partnerTypes = ['superStockist', 'distributor', 'retailer'] as const;
export type PartnerType = (typeof partnerTypes)[number];

/** Each tier buys from the one directly above it. */
export const sellerTypeOf: Record<PartnerType, OrgType> = {
  superStockist: 'company',
  distributor: 'superStockist',
  retailer: 'distributor',
};

export const roles = ['admin', 'superStockist', 'distributor', 'retailer', 'salesRep'] as const;
export type Role = (typeof roles)[number];

export const kycStatuses = ['Draft', 'Submitted', 'Approved', 'Rejected'] as const;
export type KycStatus = (typeof kycStatuses)[number];

/** The groups of roles that routes and screens are open to. */
export const who = {
  everyone: roles,
  admin: ['admin'],
  rep: ['salesRep'],
  partners: partnerTypes,
  sellers: ['admin', 'superStockist', 'distributor'],
  /** Those who keep stock and books: all but reps. */
  traders: ['admin', ...partnerTypes],
} as const satisfies Record<string, readonly Role[]>;
