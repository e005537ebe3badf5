import * as z from 'zod';
import { because, field, phrase, refusals, roles, route, who } from '../core';
import { territory } from './orgs';
import { newPassword } from './sessions';

export const login = field
  .text(254)
  .toLowerCase()
  .refine((value) => !/\s/.test(value), because('A user ID has no spaces', 'यूज़र आईडी में ख़ाली जगह नहीं होती'));

export const email = z.string().trim().toLowerCase().max(254).check(z.email());

export const user = z.object({
  id: z.string(),
  orgId: z.string(),
  role: z.enum(roles),
  name: z.string(),
  login: z.string(),
  email: z.string().nullable(),
  territory: z.string().nullable(),
  staff: z.boolean(),
  active: z.boolean(),
});
export type User = z.infer<typeof user>;

export const userRoutes = {
  create: route({
    method: 'POST',
    path: '/users',
    summary: 'Issue an account, whose password must be changed at first use',
    roles: who.admin,
    ownerOnly: true,
    input: z.object({
      orgId: field.id,
      role: z.enum(roles),
      name: field.name,
      login,
      password: newPassword,
      email: email.nullish(),
      territory: territory.nullish(),
      staff: z.boolean().default(false),
    }),
    output: user,
    secrets: ['password'],
  }),
};

export const userRefusals = refusals(409, {
  loginTaken: () => phrase('Someone already signs in with this', 'इससे पहले ही कोई साइन इन करता है'),
  wrongRole: () => phrase('This role does not fit this organisation', 'यह भूमिका इस संस्था के लिए नहीं है'),
});
