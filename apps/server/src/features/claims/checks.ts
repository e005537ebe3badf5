import { never, sumsAgree } from '../../platform/commands';

const settlements = `"claimSettlements" s join claims c on c.id = s."claimId" join "creditNotes" n on n.id = s."creditNoteId"`;

export const claimChecks = [
  sumsAgree(
    'A claim equals the sum of its lines',
    'id',
    'select id, amount from claims',
    'select "claimId" as id, amount from "claimEntries"',
  ),
  sumsAgree(
    "A seller's claims equal the scheme cost that it invoiced, less credits",
    '"orgId"',
    'select "orgId", amount from claims',
    `select "orgId", amount from (
       select i."sellerOrgId" as "orgId", l."schemeCost" as amount
       from "invoiceLines" l join invoices i on i.id = l."invoiceId" where l."schemeCost" != 0
       union all select n."sellerOrgId", -l."schemeCost"
       from "creditNoteLines" l join "creditNotes" n on n.id = l."creditNoteId" where l."schemeCost" != 0
     ) costs where "orgId" not in (select id from orgs where type = 'company')`,
  ),
  sumsAgree(
    'A settled claim, and no other, was credited to its claimant in full',
    'id',
    "select id, amount from claims where status = 'Settled'",
    `select c.id, n.amount from ${settlements} where n."buyerOrgId" = c."orgId"`,
  ),
  sumsAgree(
    'Settling a claim leaves the middle tier even',
    'id, "orgId"',
    `select c.id, n."buyerOrgId" as "orgId", n.amount from ${settlements} where n."buyerOrgId" != c."orgId"`,
    `select c.id, n."sellerOrgId" as "orgId", n.amount from ${settlements}
     where n."sellerOrgId" not in (select id from orgs where type = 'company')`,
  ),
  never(
    'Every credit note for a claim settles one',
    `select id from "creditNotes" where reason = 'claim' except select "creditNoteId" from "claimSettlements"`,
  ),
];
