import { userRoutes } from '@dms/domain/accounts';
import { API_PREFIX, takesJsonBody, type Route } from '@dms/domain/core';
import { describe, expect, it } from 'vitest';
import { endpoints } from '../src/features';
import { openWorld, rupees } from './support/world';

const guarded = endpoints.map(({ route }) => route).filter(({ roles }) => roles !== 'public');

async function attempt({ url, token }: { url: string; token?: string }, route: Route, id = 'x', query = {}) {
  const response = await fetch(`${url}${API_PREFIX}${route.path.replace(/:\w+/g, id)}?${new URLSearchParams(query)}`, {
    method: route.method,
    headers: { authorization: `Bearer ${token}`, ...(takesJsonBody(route) && { 'content-type': 'application/json' }) },
    body: takesJsonBody(route) ? '{}' : undefined,
  });
  return { route: `${route.method} ${route.path}`, status: response.status, body: await response.text() };
}

describe('every route', () => {
  it('turns away the signed out, the deactivated, pending KYC and the roles that it does not name', async () => {
    const world = await openWorld();
    const pending = await world.addPartner('retailer', { kycVerified: false });
    const gone = await world.addPartner('retailer');
    await world.admin.call(userRoutes.update, { id: gone.userId, active: false });
    const { admin, superStockist, distributor, retailer, rep: salesRep } = world;

    for (const route of guarded) {
      const outsiders = Object.entries({ admin, superStockist, distributor, retailer, salesRep })
        .filter(([role]) => !route.roles.includes(role as never))
        .map(([, actor]) => actor);
      for (const caller of [{ url: world.url }, gone])
        expect(await attempt(caller, route)).toMatchObject({ status: 401 });
      for (const caller of route.openBefore ? outsiders : [...outsiders, pending]) {
        expect(await attempt(caller, route)).toMatchObject({ status: 403 });
      }
    }
  });

  it("shows nothing of a shop's trade to a sibling, another distributor or another territory's rep", async () => {
    const world = await openWorld();
    const note = await world.delivered({ soap: 5 });
    const payment = await world.distributor.pay(note, rupees(100));
    const { orgId, userId } = world.retailer;
    const records = [note.id, note.orderId, note.invoiceId, payment.id, orgId, userId];
    const strangers = [
      await world.addPartner('retailer'),
      await world.addPartner('distributor'),
      await world.addUser(world.admin.orgId, 'salesRep', { territory: 'Nashik' }),
    ];
    const dates = { from: '2027-04-01', to: '2027-04-30' };
    const naming = { ...dates, orgId, buyerOrgId: orgId, sellerOrgId: world.distributor.orgId };

    for (const route of guarded.filter(({ method }) => method === 'GET')) {
      for (const stranger of strangers) {
        if (route.path.includes(':')) {
          for (const id of records)
            expect(await attempt(stranger, route, id, naming)).not.toMatchObject({
              status: 200,
              body: expect.not.stringContaining('"items":[]'),
            });
          continue;
        }
        for (const query of [dates, naming]) {
          const { body } = await attempt(stranger, route, '', query);
          expect(
            [...records, 'Ganesh Kirana'].filter((mark) => body.includes(mark)),
            route.path,
          ).toEqual([]);
        }
      }
    }
  });
});
