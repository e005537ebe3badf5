import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { DAY_MS, found, nameOf, phrase, type Input } from '@dms/domain/core';
import { importChoices, importRoutes, mayImport, type ImportChoices } from '@dms/domain/imports';
import {
  action,
  preparedCommand,
  readerFor,
  Download,
  storedDownload,
  type Call,
  type Endpoint,
  type Reader,
  type Services,
  type Task,
} from '../../platform/commands';
import { newId } from '../../platform/ids';
import type { Job } from '../../platform/jobs/scheduler';
import { allowOnly } from '../access';
import { sheetDownload, type SheetColumn } from '../sheets';
import { readSheet, type Sheet } from './files';
import { progressOf } from './progress';
import { checkSheet, prepareToApply, previewOf } from './run-import';

/** Only the user who sent a file goes on with it. */
export const findImport = async ({ db, caller }: Reader, { id }: { id: string }) =>
  found(
    await db
      .selectFrom('imports')
      .selectAll()
      .where('id', '=', id)
      .where('userId', '=', caller.userId)
      .executeTakeFirst(),
  );

/** Runs a whole endpoint on a worker thread, its transaction too, so that a large file stalls no other request. */
function onWorker<E extends Endpoint>(endpoint: E): E {
  const task: Task<{ call: Omit<Call, 'services'>; input: never }> = {
    name: nameOf(endpoint.route),
    run: (services, { call, input }) => endpoint.run({ ...call, services }, input),
  };
  return {
    ...endpoint,
    task,
    run: ({ services, ...call }: Call, input: never) => services.inBackground(task, { call, input }),
  };
}

async function checkUploaded({ services, caller, language }: Call, id: string, given?: ImportChoices) {
  const reader = readerFor(services, caller, language);
  const { kind, choices, fileName } = await findImport(reader, { id });
  allowOnly(mayImport(caller, kind));
  const sheet = JSON.parse(new TextDecoder().decode(await services.files.get(id))) as Sheet;
  const report = progressOf(services, id);
  return { reader, kind, fileName, report, checked: await checkSheet(reader, kind, sheet, given ?? choices, report) };
}

async function upload({ services, caller, bytes }: Call, { kind, fileName }: Input<typeof importRoutes.upload>) {
  allowOnly(mayImport(caller, kind));
  const sheet = await readSheet(kind, found(bytes));
  const id = newId();
  const createdAt = services.clock().toISOString();
  const record = { id, userId: caller.userId, kind, fileName, choices: importChoices.parse({}), createdAt };
  await services.database.write((db) =>
    db.insertRows('imports', [{ ...record, stage: 'checking', done: 0, total: 0 }]),
  );
  await services.files.put(id, Buffer.from(JSON.stringify(sheet)));
  return { id };
}

async function preview(call: Call, { id, ...choices }: Input<typeof importRoutes.preview>) {
  const { reader, checked } = await checkUploaded(call, id, choices);
  await call.services.database.write((db) => db.updateRows('imports', ['id'], [{ id, choices, done: 0 }]));
  return previewOf(checked, reader);
}

const apply = preparedCommand(
  importRoutes.apply,
  async (call, { id, ...choices }) => {
    const { checked, report, fileName } = await checkUploaded(call, id, choices);
    return { fileName, applyIn: await prepareToApply(checked, report) };
  },
  (tx, { id }, { fileName, applyIn }) => {
    tx.concerns({ id, label: fileName });
    return applyIn(tx);
  },
);

const writeProblems: Task<
  Omit<Call, 'services'> & { id: string },
  Omit<Download, 'content'> & { content: Uint8Array }
> = {
  name: nameOf(importRoutes.problems),
  async run(services, { id, caller, language }) {
    const { problems } = (await checkUploaded({ services, caller, language }, id)).checked.review;
    const columns: SheetColumn[] = [
      { header: phrase('Row', 'पंक्ति')[language], kind: 'count' },
      { header: phrase('Column', 'कॉलम')[language], kind: 'text' },
      { header: phrase('Reason', 'कारण')[language], kind: 'text' },
    ];
    const sheet = await sheetDownload('refused-rows', 'xlsx', columns, [
      problems.map(({ row, column, reason }) => [row, column, reason]),
    ]);
    return { ...sheet, content: await buffer(Readable.from(sheet.content)) };
  },
};

const problems = storedDownload(importRoutes.problems, async ({ services, caller, language }, { id }) => {
  const { fileName, contentType, content } = await services.inBackground(writeProblems, { id, caller, language });
  return new Download(fileName, contentType, Buffer.from(content));
});

export const uploadEndpoints: Endpoint[] = [
  onWorker(action(importRoutes.upload, upload)),
  onWorker(action(importRoutes.preview, preview)),
  onWorker(apply),
  { ...problems, task: writeProblems },
];

export const clearOldImports: Job = {
  name: 'clear old imports',
  every: 'hour',
  async run({ database, files, clock }: Services) {
    const dayAgo = new Date(clock().getTime() - DAY_MS).toISOString();
    for (const { id } of await database.reader
      .selectFrom('imports')
      .select('id')
      .where('createdAt', '<', dayAgo)
      .execute()) {
      await files.remove(id);
      await database.write((db) => db.deleteFrom('imports').where('id', '=', id).execute());
    }
  },
};
