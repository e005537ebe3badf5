import * as z from 'zod';
import {
  because,
  done,
  field,
  listQuery,
  noInput,
  pageOf,
  phrase,
  refusals,
  roles,
  route,
  who,
  type Phrase,
  type Role,
} from '../core';
import { orgTypeNames, territory } from './orgs';
import { newPassword } from './sessions';

export const login = field
  .text(254)
  .toLowerCase()
  .refine((value) => !/\s/.test(value), because('A user ID has no spaces', 'यूज़र आईडी में ख़ाली जगह नहीं होती'));

export const email = z.string().trim().toLowerCase().max(254).check(z.email());

export const roleNames: Record<Role, Phrase> = {
  ...orgTypeNames,
  admin: phrase('Company admin', 'कंपनी एडमिन'),
  salesRep: phrase('Sales rep', 'सेल्स प्रतिनिधि'),
};

export const userStatuses = ['active', 'deactivated', 'deletionRequested', 'erased'] as const;
export type UserStatus = (typeof userStatuses)[number];

export const userStatusNames: Record<UserStatus, Phrase> = {
  active: phrase('Active', 'सक्रिय'),
  deactivated: phrase('Deactivated', 'निष्क्रिय'),
  deletionRequested: phrase('Asks to be erased', 'मिटाने का अनुरोध'),
  erased: phrase('Erased', 'मिटाया गया'),
};

export const user = z.object({
  id: z.string(),
  orgId: z.string(),
  orgName: z.string(),
  role: z.enum(roles),
  name: z.string(),
  login: z.string(),
  email: z.string().nullable(),
  territory: z.string().nullable(),
  staff: z.boolean(),
  active: z.boolean(),
  status: z.enum(userStatuses),
  mustChangePassword: z.boolean(),
  deletionRequestedAt: z.string().nullable(),
});
export type User = z.infer<typeof user>;

const person = z.object({ name: field.name, login, email: email.nullish(), territory: territory.nullish() });

export const userRoutes = {
  create: route({
    method: 'POST',
    path: '/users',
    summary: 'Issue an account, whose password must be changed at first use',
    deed: phrase('Issued an account', 'खाता जारी किया'),
    roles: who.admin,
    ownerOnly: true,
    input: person.extend({
      orgId: field.id,
      role: z.enum(roles),
      password: newPassword,
      staff: z.boolean().default(false),
    }),
    output: user,
    secrets: ['password'],
  }),
  list: route({
    method: 'GET',
    path: '/users',
    summary: 'Accounts, by name',
    roles: who.admin,
    input: listQuery({
      orgId: field.id.optional(),
      role: z.enum(roles).optional(),
      status: z.enum(userStatuses).optional(),
    }),
    output: pageOf(user),
    topics: ['partners'],
  }),
  get: route({
    method: 'GET',
    path: '/users/:id',
    summary: 'An account',
    roles: who.admin,
    input: noInput,
    output: user,
    topics: ['partners'],
  }),
  update: route({
    method: 'PATCH',
    path: '/users/:id',
    summary: 'Change, deactivate or reactivate an account. Reactivating withdraws a deletion request',
    deed: phrase('Changed an account', 'खाता बदला'),
    roles: who.admin,
    ownerOnly: true,
    input: person.extend({ staff: z.boolean(), active: z.boolean() }).partial(),
    output: user,
  }),
  resetPassword: route({
    method: 'POST',
    path: '/users/:id/reset-password',
    summary: "Issue a new password and end the user's sessions. Only the first answer holds the password",
    deed: phrase('Reset a password', 'पासवर्ड रीसेट किया'),
    roles: who.admin,
    ownerOnly: true,
    input: noInput,
    output: user.extend({ password: z.string().optional() }),
    secrets: ['password'],
  }),
  requestDeletion: route({
    method: 'POST',
    path: '/me/deletion-request',
    summary: 'Ask for your data to be erased, which deactivates your account at once',
    deed: phrase('Asked to be erased', 'डेटा मिटाने का अनुरोध किया'),
    roles: who.everyone,
    openBefore: 'kyc',
    input: noInput,
    output: done,
  }),
  erase: route({
    method: 'POST',
    path: '/users/:id/erase',
    summary: "Erase a deactivated user's name, user ID and e-mail. Invoices and ledgers stay",
    deed: phrase('Erased a user', 'यूज़र का डेटा मिटाया'),
    roles: who.admin,
    ownerOnly: true,
    input: noInput,
    output: user,
  }),
};

export const userRefusals = refusals(409, {
  loginTaken: () => phrase('Someone already signs in with this', 'इससे पहले ही कोई साइन इन करता है'),
  wrongRole: () => phrase('This role does not fit this organisation', 'यह भूमिका इस संस्था के लिए नहीं है'),
  lastAdmin: () =>
    phrase(
      'The last admin must hand over first. Issue another admin account',
      'आख़िरी एडमिन को पहले ज़िम्मेदारी सौंपनी होगी। दूसरा एडमिन खाता बनाएँ',
    ),
  ownPassword: () => phrase('Change your own password in Profile', 'अपना पासवर्ड प्रोफ़ाइल में बदलें'),
  noActiveUser: () => phrase('No active account signs in with this', 'इससे कोई सक्रिय खाता साइन इन नहीं करता'),
  stillActive: () => phrase('Deactivate the account first', 'पहले खाता निष्क्रिय करें'),
  userErased: () => phrase('This account has been erased', 'यह खाता मिटाया जा चुका है'),
});
