import { orgRoutes, proposalRoutes, sessionRoutes, userRoutes } from '@dms/domain/accounts';
import { action, command, never, query, type Feature } from '../../platform/commands';
import { changePassword } from './change-password';
import { setUpCompany } from './company';
import { eraseUser, findTraces, requestDeletion } from './erasure';
import { accountExports } from './exports';
import { findMe } from './me';
import { approveProposal, getProposal, listProposals, proposePartner, rejectProposal } from './proposals';
import { getOrg, listOrgs } from './read-orgs';
import { getUser, listUsers } from './read-users';
import { issueNewPassword } from './reset-password';
import { changeCreditTerms, createOrg, moveOrg, updateOrg } from './save-org';
import { createUser, updateUser } from './save-user';
import { clearExpiredSessions, listSessions, signOut } from './sessions';
import { signIn } from './sign-in';
import { listTerritories } from './territories';
import { clearOldAttempts } from './throttle';

export { findCompany, foundCompany } from './company';
export { hashMadeUpPassword, hashPassword, makeUpPassword } from './passwords';
export { listOrgs } from './read-orgs';
export { resetPassword } from './reset-password';
export { announceOrg, createOrg, lockOrg } from './save-org';
export { authenticate } from './sessions';

export const accounts: Feature = {
  endpoints: [
    action(sessionRoutes.signIn, signIn),
    command(sessionRoutes.signOut, signOut),
    query(sessionRoutes.me, ({ db, caller }) => findMe(db, caller.userId)),
    query(sessionRoutes.list, listSessions),
    changePassword,

    command(orgRoutes.setUpCompany, setUpCompany),
    command(orgRoutes.create, createOrg),
    query(orgRoutes.list, listOrgs),
    query(orgRoutes.get, getOrg),
    command(orgRoutes.update, updateOrg),
    command(orgRoutes.setCreditTerms, changeCreditTerms),
    command(orgRoutes.move, moveOrg),
    query(orgRoutes.territories, listTerritories),

    createUser,
    query(userRoutes.list, listUsers),
    query(userRoutes.get, getUser),
    command(userRoutes.update, updateUser),
    issueNewPassword,
    command(userRoutes.requestDeletion, requestDeletion),
    eraseUser,

    command(proposalRoutes.create, proposePartner),
    query(proposalRoutes.list, listProposals),
    query(proposalRoutes.get, getProposal),
    command(proposalRoutes.approve, approveProposal),
    command(proposalRoutes.reject, rejectProposal),
  ],
  checks: [
    never(
      'A deactivated user has no live session',
      'select "userId" from sessions join users on users.id = "userId" where not users.active and not revoked',
    ),
  ],
  jobs: [
    { name: 'clear expired sessions', every: 'day', run: clearExpiredSessions },
    { name: 'clear old password attempts', every: 'hour', run: clearOldAttempts },
  ],
  tasks: [findTraces],
  listExports: accountExports,
};
