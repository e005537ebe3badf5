import * as z from 'zod';
import { API_PREFIX, field, fileOutput, limits, noInput, phrase, refusals, route, who } from '../core';

export const uploadTypes = ['application/pdf', 'image/jpeg', 'image/png'] as const;
export type UploadType = (typeof uploadTypes)[number];

/** For each partner, in any 24 hours. The company, which loads its catalog's pictures, has no limit. */
export const UPLOADS_PER_DAY = 200;

export const fileUrlOf = (uploadId: string): string => `${API_PREFIX}/uploads/${uploadId}`;

export const upload = z.object({
  id: z.string(),
  fileUrl: z.string(),
  name: z.string(),
  contentType: z.enum(uploadTypes),
  size: z.int(),
});
export type Upload = z.infer<typeof upload>;

export const uploadRoutes = {
  create: route({
    method: 'POST',
    path: '/uploads',
    summary: `Store a PDF, JPG or PNG of up to 5 MB for a record to attach within a day. A partner may send ${UPLOADS_PER_DAY} a day`,
    deed: phrase('Uploaded a file', 'फ़ाइल अपलोड की'),
    roles: who.traders,
    openBefore: 'kyc',
    input: z.object({ name: field.text(255).optional() }),
    upload: { maxBytes: limits.uploadBytes },
    output: upload,
  }),
  download: route({
    method: 'GET',
    path: '/uploads/:id',
    summary: 'An uploaded file, for those who may see its record',
    roles: who.everyone,
    openBefore: 'kyc',
    input: noInput,
    output: fileOutput,
  }),
};

export const uploadRefusals = {
  ...refusals(400, {
    wrongFileType: () => phrase('Choose a PDF, JPG or PNG file', 'PDF, JPG या PNG फ़ाइल चुनें'),
    infected: () =>
      phrase('The virus scanner refused this file. Choose another', 'वायरस स्कैनर ने यह फ़ाइल रोक दी। कोई दूसरी चुनें'),
    notAPicture: () => phrase('Choose a JPG or PNG picture', 'JPG या PNG तस्वीर चुनें'),
  }),
  ...refusals(409, {
    fileInUse: () =>
      phrase('This file belongs to another record. Upload it again', 'यह फ़ाइल किसी और रिकॉर्ड की है। इसे फिर से अपलोड करें'),
  }),
  ...refusals(429, {
    tooManyUploads: () =>
      phrase(
        `The limit is ${UPLOADS_PER_DAY} files a day. Try again tomorrow`,
        `सीमा रोज़ ${UPLOADS_PER_DAY} फ़ाइलों की है। कल फिर कोशिश करें`,
      ),
  }),
};
