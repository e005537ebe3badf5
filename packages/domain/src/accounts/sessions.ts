import * as z from 'zod';
import { because, done, field, kycStatuses, noInput, orgTypes, phrase, refusals, roles, route, who } from '../core';

const MAX_PASSWORD_LENGTH = 128;
export const newPassword = z.string().min(8).max(MAX_PASSWORD_LENGTH);
const typedPassword = z.string().min(1).max(MAX_PASSWORD_LENGTH);

export const me = z.object({
  id: z.string(),
  orgId: z.string(),
  role: z.enum(roles),
  name: z.string(),
  login: z.string(),
  email: z.string().nullable(),
  territory: z.string().nullable(),
  staff: z.boolean(),
  mustChangePassword: z.boolean(),
  org: z.object({
    name: z.string(),
    type: z.enum(orgTypes),
    parentOrgId: z.string().nullable(),
    /** Null only for a company that has not been set up. */
    stateCode: z.string().nullable(),
    kycStatus: z.enum(kycStatuses),
  }),
});
export type Me = z.infer<typeof me>;

export const sessionRoutes = {
  signIn: route({
    method: 'POST',
    path: '/sessions',
    summary: 'Sign in with a user ID or e-mail',
    deed: phrase('Signed in', 'साइन इन किया'),
    roles: 'public',
    input: z.object({ login: field.text(254).toLowerCase(), password: typedPassword }),
    output: z.object({ token: z.string(), user: me }),
  }),
  signOut: route({
    method: 'DELETE',
    path: '/sessions/current',
    summary: 'End this session',
    deed: phrase('Signed out', 'साइन आउट किया'),
    roles: who.everyone,
    openBefore: 'password',
    input: noInput,
    output: done,
  }),
  list: route({
    method: 'GET',
    path: '/sessions',
    summary: 'Where you are signed in, newest first. Changing your password ends the others',
    roles: who.everyone,
    openBefore: 'kyc',
    input: noInput,
    output: z.object({ items: z.array(z.object({ device: z.string(), createdAt: z.string(), current: z.boolean() })) }),
    topics: ['me'],
  }),
  me: route({
    method: 'GET',
    path: '/me',
    summary: 'The signed-in user',
    roles: who.everyone,
    openBefore: 'password',
    input: noInput,
    output: me,
    topics: ['me'],
  }),
  changePassword: route({
    method: 'POST',
    path: '/me/password',
    summary: 'Change your password, which ends your other sessions',
    deed: phrase('Changed own password', 'अपना पासवर्ड बदला'),
    roles: who.everyone,
    openBefore: 'password',
    input: z
      .object({ current: typedPassword, next: newPassword })
      .refine(
        ({ current, next }) => current !== next,
        because('Choose a different password', 'कोई दूसरा पासवर्ड चुनें', 'next'),
      ),
    output: me,
    secrets: ['current', 'next'],
  }),
};

export const sessionRefusals = {
  ...refusals(401, {
    accountNotFound: () =>
      phrase('Account not found — contact your company admin', 'खाता नहीं मिला — अपने कंपनी एडमिन से संपर्क करें'),
  }),
  ...refusals(409, { wrongPassword: () => phrase('This is not your current password', 'यह आपका मौजूदा पासवर्ड नहीं है') }),
  ...refusals(429, {
    tooManyAttempts: (minutes: number) =>
      phrase(
        `Too many failed attempts. Try again in ${minutes} minutes`,
        `बहुत बार ग़लत कोशिश हुई। ${minutes} मिनट बाद कोशिश करें`,
      ),
  }),
};
