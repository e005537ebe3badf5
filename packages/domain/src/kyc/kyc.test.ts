import fc from 'fast-check';
import { expect, it } from 'vitest';
import { gstinCheckCharacter, partnerTypes, stateNames } from '../core';
import { kycRoutes, taxIdProblem } from './kyc';

const seeded = { seed: 23, numRuns: 300 };
const state = fc.constantFrom(...Object.keys(stateNames));
const pan = fc.stringMatching(/^[A-Z]{5}[0-9]{4}[A-Z]$/);
const gstin = fc
  .tuple(state, pan)
  .map(([code, holder]) => `${code}${holder}1Z${gstinCheckCharacter(`${code}${holder}1Z`)}`);
const isAccepted = (taxId: string) => kycRoutes.submit.input.shape.taxId.safeParse(taxId).success;

it('refuses a GSTIN with any one character mistyped', () => {
  fc.assert(
    fc.property(gstin, fc.nat(14), fc.stringMatching(/^[0-9A-Z]$/), (right, position, typed) => {
      const entered = right.slice(0, position) + typed + right.slice(position + 1);
      expect(isAccepted(entered)).toBe(entered === right);
    }),
    seeded,
  );
});

it("takes a GSTIN from any tier, in the partner's own state only", () => {
  fc.assert(
    fc.property(gstin, state, fc.constantFrom(...partnerTypes), (taxId, stateCode, orgType) => {
      expect(taxIdProblem(taxId, { orgType, stateCode: taxId.slice(0, 2), gstin: null })).toBeUndefined();
      expect(!taxIdProblem(taxId, { orgType, stateCode, gstin: null })).toBe(taxId.startsWith(stateCode));
    }),
    seeded,
  );
});
