import { orgRoutes, sessionRoutes, userRoutes } from '@dms/domain/accounts';
import { auditRoutes } from '@dms/domain/audit';
import { SOCKET_SIGNED_OUT } from '@dms/domain/core';
import { notificationRoutes } from '@dms/domain/notifications';
import { describe, expect, it } from 'vitest';
import type { TableName } from '../src/platform/database';
import { tables } from '../src/schema';
import { listenAs, openWorld, type World } from './support/world';

async function everythingStored({ services }: World) {
  const names = [...Object.keys(tables), 'changes'] as TableName[];
  const rows = await Promise.all(names.map((name) => services.database.reader.selectFrom(name).selectAll().execute()));
  return JSON.stringify(rows);
}

describe('an account', () => {
  it('ends at once when deactivated, and its old token stays dead after reactivation', async () => {
    const world = await openWorld();
    const { admin, retailer } = world;
    const { closed } = await listenAs(retailer);
    await admin.call(userRoutes.update, { id: retailer.userId, active: false });
    expect(await closed).toBe(SOCKET_SIGNED_OUT);
    expect(await admin.all(userRoutes.list, { status: 'deactivated' })).toMatchObject([{ login: 'retailer' }]);
    await admin.call(userRoutes.update, { id: retailer.userId, active: true });
    await expect(retailer.account()).rejects.toMatchObject({ status: 401 });
    await world.signIn('retailer');
  });

  it('gets a new password that is shown once, stored nowhere and must be changed', async () => {
    const world = await openWorld();
    const { closed } = await listenAs(world.retailer);
    const reset = () => world.admin.call(userRoutes.resetPassword, { id: world.retailer.userId }, { key: 'once' });
    const { password } = await reset();
    expect(await reset()).not.toHaveProperty('password');
    expect(await closed).toBe(SOCKET_SIGNED_OUT);
    expect(await everythingStored(world)).not.toContain(password);
    await expect(world.signIn('retailer')).rejects.toMatchObject({ status: 401 });
    const retailer = await world.signIn('retailer', password);
    await expect(retailer.account()).rejects.toMatchObject({ code: 'passwordNotChanged' });
  });

  it("changes only what is sent, and cannot take another's user ID or e-mail", async () => {
    const { admin, retailer, rep } = await openWorld();
    const change = (id: string, changes: object) => admin.call(userRoutes.update, { id, ...changes });
    await change(rep.userId, { email: 'Asha@Example.com' });
    expect(await change(rep.userId, { login: 'rep' })).toMatchObject({ email: 'asha@example.com', territory: 'Pune' });
    expect(await change(rep.userId, {})).toMatchObject({ active: true });
    await expect(change(retailer.userId, { login: 'asha@example.com' })).rejects.toMatchObject({ code: 'loginTaken' });
    await expect(change('nobody', { active: false })).rejects.toMatchObject({ status: 403 });
  });

  it("follows a rep's new territory on the open socket", async () => {
    const world = await openWorld();
    const shop = await world.addPartner('retailer', { territory: 'Nashik' });
    const socket = await listenAs(world.rep);
    await world.admin.call(userRoutes.update, { id: world.rep.userId, territory: 'nashik' });
    expect(await world.rep.all(orgRoutes.list, {})).toMatchObject([{ id: shop.orgId }]);
    await shop.place({ soap: 1 });
    await expect.poll(socket.topics).toEqual(['me', 'orders']);
  });

  it('of the last admin stays, also when two admins leave together', async () => {
    const world = await openWorld();
    const { admin } = world;
    await world.addUser(admin.orgId, 'admin', { staff: true });
    for (const changes of [{ active: false }, { staff: true }])
      await expect(admin.call(userRoutes.update, { id: admin.userId, ...changes })).rejects.toMatchObject({
        code: 'lastAdmin',
      });
    const second = await world.addUser(admin.orgId, 'admin');
    const leaving = await Promise.allSettled([admin, second].map((one) => one.call(userRoutes.requestDeletion, {})));
    expect(leaving.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });
});

describe('a deletion request', () => {
  it("deactivates at once, and erasure leaves the person's details nowhere while the trade stays", async () => {
    const world = await openWorld();
    const { admin, retailer } = world;
    const person = { name: 'Sunita "Tai" Pawar', login: 'spawar', email: 'sunita@example.com' };
    const sunita = await world.addUser(retailer.orgId, 'retailer', person);
    const id = sunita.userId;
    await admin.call(userRoutes.update, { id, email: 'tai@example.com' });
    const note = await world.dispatched({ soap: 2 }, sunita);
    await expect(admin.call(userRoutes.erase, { id })).rejects.toMatchObject({ code: 'stillActive' });

    await sunita.call(userRoutes.requestDeletion, {});
    await expect(sunita.call(sessionRoutes.me, {})).rejects.toMatchObject({ status: 401 });
    expect(await admin.all(notificationRoutes.list, {})).toMatchObject([{ kind: 'user', refId: id }]);
    expect(await admin.all(userRoutes.list, { status: 'deletionRequested' })).toMatchObject([{ id }]);
    expect(await everythingStored(world)).toMatch(/sunita@example/);

    expect(await admin.call(userRoutes.erase, { id })).toMatchObject({ status: 'erased' });
    expect(await everythingStored(world)).not.toMatch(/sunita|pawar|example\.com/i);
    expect(await retailer.invoice(note)).toMatchObject({ amount: 20_000 });
    expect(await retailer.all(auditRoutes.list, { q: 'placed' })).toMatchObject([{ byName: 'Erased user' }]);
    await expect(admin.call(userRoutes.update, { id, active: true })).rejects.toMatchObject({ code: 'userErased' });
    await world.addUser(retailer.orgId, 'retailer', person);
  });
});
