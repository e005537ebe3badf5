import { orgTypeNames, roleNames } from '@dms/domain/accounts';
import { partnerTypes, type PartnerType, type Phrase } from '@dms/domain/core';
import { nameKeyOf, rowProblems, Unreadable } from '@dms/domain/imports';
import type { Reader } from '../../../platform/commands';
import { visibleOrgs, type OrgRow } from '../../access';

const abbreviations: Record<PartnerType, string[]> = {
  superStockist: ['ss', 'super', 'stockist'],
  distributor: ['db', 'dist', 'वितरक'],
  retailer: ['retail', 'shop', 'outlet', 'दुकान'],
};

const squeezed = (text: string) => nameKeyOf(text).replace(/[\s_.-]/g, '');
const spellings = (words: Phrase) => Object.values(words);
const tiers = new Map(
  partnerTypes.flatMap((type) =>
    [...spellings(orgTypeNames[type]), ...abbreviations[type]].map((name) => [squeezed(name), type] as const),
  ),
);

export const tierNamed = (text: string): PartnerType | undefined => tiers.get(squeezed(text));

const repNames = new Set([...spellings(roleNames.salesRep), 'rep', 'salesman', 'sales officer', 'so'].map(squeezed));

export const namesARep = (text: string): boolean => repNames.has(squeezed(text));

/** Partners by whatever a sheet may call them: name, GSTIN, phone, user ID or record ID. */
export class Directory {
  private readonly byKey = new Map<string, Set<OrgRow>>();

  private constructor(readonly all: OrgRow[]) {
    for (const org of all) this.add(org);
  }

  /** Of the organisations that the caller may see. */
  static async load({ db, caller }: Reader): Promise<Directory> {
    const directory = new Directory(await db.selectFrom('orgs').selectAll().where(visibleOrgs(caller)).execute());
    const byId = new Map(directory.all.map((org) => [org.id, org]));
    const users = db.selectFrom('users').innerJoin('orgs', 'orgs.id', 'orgId').select(['orgId', 'login']);
    for (const { orgId, login } of await users.where(visibleOrgs(caller)).execute()) {
      const org = byId.get(orgId);
      if (org) directory.index(org, login);
    }
    return directory;
  }

  add(org: OrgRow, ...otherNames: (string | undefined)[]): void {
    for (const name of [org.id, org.name, org.gstin, org.phone, ...otherNames]) if (name) this.index(org, name);
  }

  named(text: string, fits: (org: OrgRow) => boolean = () => true): OrgRow[] {
    return [...(this.byKey.get(nameKeyOf(text)) ?? [])].filter(fits);
  }

  find(text: string, fits?: (org: OrgRow) => boolean): OrgRow | Unreadable {
    const [org, another] = this.named(text, fits);
    if (!org) return new Unreadable(rowProblems.unknown(text));
    return another ? new Unreadable(rowProblems.severalPartners(text)) : org;
  }

  private index(org: OrgRow, name: string): void {
    const key = nameKeyOf(name);
    this.byKey.set(key, (this.byKey.get(key) ?? new Set<OrgRow>()).add(org));
  }
}
