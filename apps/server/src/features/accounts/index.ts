import { orgRoutes, sessionRoutes } from '@dms/domain/accounts';
import { action, command, query, type Feature } from '../../platform/commands';
import { changePassword } from './change-password';
import { setUpCompany } from './company';
import { findMe } from './me';
import { createOrg, getOrg } from './orgs';
import { signOut } from './sessions';
import { signIn } from './sign-in';
import { createUser } from './users';

export { findCompany, foundCompany } from './company';
export { createOrg } from './orgs';
export { hashPassword, makeUpPassword } from './passwords';
export { authenticate } from './sessions';

export const accounts: Feature = {
  endpoints: [
    action(sessionRoutes.signIn, signIn),
    command(sessionRoutes.signOut, signOut),
    query(sessionRoutes.me, ({ db, caller }) => findMe(db, caller.userId)),
    changePassword,
    command(orgRoutes.setUpCompany, setUpCompany),
    command(orgRoutes.create, createOrg),
    query(orgRoutes.get, getOrg),
    createUser,
  ],
};
