import { gstinCheckCharacter } from '@dms/domain/core';
import { kycRoutes } from '@dms/domain/kyc';
import { uploadRoutes } from '@dms/domain/uploads';
import type { Actor } from './actor';

export const MEGABYTE = 1024 * 1024;

const ONE_BLANK_PAGE = `%PDF-1.4
1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj
2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj
3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 595 842]>> endobj
trailer <</Root 1 0 R>>
%%EOF`;

export const pdfOf = (bytes = 1024) => Buffer.from(ONE_BLANK_PAGE.padEnd(bytes));

export const png = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

export function gstinIn(stateCode: string): string {
  const stem = `${stateCode}AAPFU0939F1Z`;
  return stem + gstinCheckCharacter(stem);
}

export const uploadAs = (actor: Actor, bytes: Uint8Array = pdfOf(), name = 'licence.pdf') =>
  actor.call(uploadRoutes.create, { name }, { bytes });

/** With a new document, unless `details` name others. */
export const submitKyc = async (actor: Actor, details = {}) =>
  actor.call(kycRoutes.submit, {
    businessName: 'Laxmi General Stores',
    taxId: gstinIn('27'),
    address: { line: '12 Market Yard', city: 'Pune', pin: '411037' },
    docs: [{ type: 'gstCertificate', uploadId: (await uploadAs(actor)).id }],
    ...details,
  });
