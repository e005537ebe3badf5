import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { uploadRoutes, UPLOADS_PER_DAY } from '@dms/domain/uploads';
import { describe, expect, it } from 'vitest';
import { attachUpload } from '../src/features/uploads';
import { authenticate } from '../src/features/accounts';
import { transact } from '../src/platform/commands';
import type { Actor } from './support/actor';
import { MEGABYTE, pdfOf, png, submitKyc, uploadAs } from './support/papers';
import { openWorld, type World } from './support/world';

const storedFiles = (world: World) => readdir(join(world.variables.DMS_DATA_DIR, 'files'));

async function attachAs({ services }: World, actor: Actor, ...[id, readers, options]: Attachment) {
  const caller = await authenticate(services, actor.token);
  return transact(services, caller!, (tx) => attachUpload(tx, id, readers, options));
}
type Attachment = Parameters<typeof attachUpload> extends [unknown, ...infer Rest] ? Rest : never;

describe('an upload', () => {
  it('is judged by its content, whatever its name', async () => {
    const { retailer } = await openWorld();
    expect(await uploadAs(retailer, png, 'shelf.html')).toMatchObject({ name: 'shelf.png', contentType: 'image/png' });
    for (const content of ['<html><p>Hello</p></html>', '<svg xmlns="http://www.w3.org/2000/svg"/>', 'PK\x03\x04', ''])
      await expect(uploadAs(retailer, Buffer.from(content))).rejects.toMatchObject({ code: 'wrongFileType' });
  });

  it('may be 5 MB and no more, and comes back as it was sent', async () => {
    const { retailer } = await openWorld();
    await expect(uploadAs(retailer, pdfOf(5 * MEGABYTE + 1))).rejects.toMatchObject({ status: 413 });
    const { id } = await uploadAs(retailer, pdfOf(5 * MEGABYTE));
    expect((await retailer.download(uploadRoutes.download, { id })).equals(pdfOf(5 * MEGABYTE))).toBe(true);
  });

  it('is kept only if the scanner, where one is set, calls it clean', async () => {
    const scanner = 'case "$(cat)" in *infected*) exit 1;; *unreadable*) exit 2;; esac';
    const world = await openWorld({ env: { DMS_SCAN_COMMAND: scanner, DMS_LOG_LEVEL: 'silent' } });
    const send = (words: string) => uploadAs(world.retailer, Buffer.from(`%PDF-1.4 ${words}`));
    await expect(send('infected')).rejects.toMatchObject({ code: 'infected' });
    await expect(send('unreadable')).rejects.toMatchObject({ status: 500 });
    const { id } = await send('a licence');
    expect(await storedFiles(world)).toEqual([id]);
  });

  it('is stored once when it is sent twice', async () => {
    const world = await openWorld();
    const send = () => world.retailer.call(uploadRoutes.create, {}, { bytes: png, key: 'once' });
    const [first, second] = await Promise.all([send(), send()]);
    expect(second).toEqual(first);
    expect(await storedFiles(world)).toEqual([first.id]);
  });

  it("stops at a partner's daily allowance", async () => {
    const world = await openWorld();
    const tries = Array.from({ length: UPLOADS_PER_DAY + 3 }, () => uploadAs(world.retailer, png));
    const refused = (await Promise.allSettled(tries)).filter((result) => result.status === 'rejected');
    expect(refused.map(({ reason }) => reason.code)).toEqual(Array(3).fill('tooManyUploads'));
    expect(await storedFiles(world)).toHaveLength(UPLOADS_PER_DAY);
    await uploadAs(world.distributor, png);
    await world.travelTo('2027-04-11T10:01:00+05:30');
    await uploadAs(world.retailer, png);
  });

  it('is read only by its sender until a record names its readers, which a second record cannot widen', async () => {
    const world = await openWorld();
    const { retailer, distributor, superStockist, admin, rep } = world;
    const { id } = await uploadAs(retailer, png);
    const readers = async () => {
      const tries = [retailer, distributor, superStockist, admin, rep].map((actor) =>
        actor.download(uploadRoutes.download, { id }).then(
          () => [actor.login],
          () => [],
        ),
      );
      return (await Promise.all(tries)).flat();
    };
    expect(await readers()).toEqual(['retailer']);
    await expect(attachAs(world, distributor, id, 'everyone')).rejects.toMatchObject({ code: 'notAllowed' });

    await attachAs(world, retailer, id, { orgIds: [retailer.orgId, distributor.orgId] });
    await expect(attachAs(world, retailer, id, 'everyone')).rejects.toMatchObject({ code: 'fileInUse' });
    expect(await readers()).toEqual(['retailer', 'distributor', 'admin']);
  });

  it('is refused as a picture when it is a PDF', async () => {
    const world = await openWorld();
    const { id } = await uploadAs(world.admin);
    await expect(attachAs(world, world.admin, id, 'everyone', { pictureOnly: true })).rejects.toMatchObject({
      code: 'notAPicture',
    });
  });

  it('is cleared after a day unless a record still holds it', async () => {
    const world = await openWorld();
    const shop = await world.addPartner('retailer', { kycVerified: false });
    await uploadAs(shop);
    await submitKyc(shop);
    const { docs } = await submitKyc(shop);
    await world.runJobs();
    expect(await storedFiles(world)).toHaveLength(3);
    await world.travelTo('2027-04-11T11:00:00+05:30');
    await world.runJobs();
    expect(await storedFiles(world)).toEqual(docs.map(({ id }) => id));
  });
});
