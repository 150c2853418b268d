import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Misfit } from '@haulnote/contract/packs/pack.schema';
import { insertMany } from '../../core/database/insert-many';
import { updateMany } from '../../core/database/update-many';
import { defineBackgroundTask } from '../../core/tasks/background-task';
import { keepIncoming } from '../media';
import { selectPackInvoices } from './pack-choice.query';
import { readEntries } from './pack-entries.service';
import { packPathOf } from './pack-files';
import { checkPackSize } from './pack-size.rule';
import type { PackOrder } from './pack.interface';

const ZIP = 'pack.zip';

// Too long for the task's result, which the Tower reads.
const CONTENTS = 'contents.json';

interface PackedInvoice {
  invoiceId: string;
  fileName: string;
  occurrenceKeys: string[];
  digest: string | null;
}

interface MadePack {
  invoiceCount: number;
  sizeBytes: number;
  misfits: Misfit[];
}

export const packTask = defineBackgroundTask<PackOrder, MadePack>({
  name: 'pack',
  file: import.meta.url,
  length: 'minutes',
  access: 'operator',

  run: async (order, context) => {
    const { db, scratchDir, report } = context;
    // The digests are read before the proofs, so an invoice that changes meanwhile is offered again.
    const chosen = await selectPackInvoices(db, order)
      .select(['id', 'proofDigest'])
      .orderBy('provenAt')
      .orderBy('id')
      .execute();
    checkPackSize(chosen.length);
    const digestOf = new Map(chosen.map(({ id, proofDigest }) => [id, proofDigest]));

    const { writePackZip } = await import('./pack-zip.writer');
    const { entries, ...made } = await writePackZip(
      join(scratchDir, ZIP),
      order,
      readEntries(context, order, [...digestOf.keys()]),
      written => report({ share: written / chosen.length }),
    );
    const contents = entries.map(({ id, fileName, ocorenLines }): PackedInvoice => ({
      invoiceId: id,
      fileName,
      occurrenceKeys: ocorenLines.map(({ key }) => key),
      digest: digestOf.get(id) ?? null,
    }));
    await writeFile(join(scratchDir, CONTENTS), JSON.stringify(contents));
    return { ...made, invoiceCount: entries.length };
  },

  keep: async ({ db, companyId }, { input: { packId }, result, scratchDir }, { MEDIA_DIR }) => {
    const contents: PackedInvoice[] = JSON.parse(
      await readFile(join(scratchDir, CONTENTS), 'utf8'),
    );
    await insertMany(
      db,
      'packInvoices',
      contents.map(({ digest: _, ...invoice }) => ({ ...invoice, packId, companyId })),
    ).execute();
    await updateMany(
      db,
      'invoiceStates',
      contents.map(({ invoiceId, digest }) => ({ id: invoiceId, sentDigest: digest })),
    );
    await db
      .updateTable('packs')
      .set({ ...result, misfits: JSON.stringify(result.misfits) })
      .where('id', '=', packId)
      .execute();
    await keepIncoming({ path: join(scratchDir, ZIP) }, packPathOf(MEDIA_DIR, companyId, packId));
  },
});
