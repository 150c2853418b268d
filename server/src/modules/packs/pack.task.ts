import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Misfit } from '@haulnote/contract/packs/pack.schema';
import { insertMany } from '../../core/database/insert-many';
import { updateMany } from '../../core/database/update-many';
import { defineBackgroundTask } from '../../core/tasks/background-task';
import { hasSeveralShippers } from '../company';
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
  isShort: boolean;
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
    // A second shipper may have come while the task waited for its turn.
    const isOnlyShipper = !(await hasSeveralShippers(db, order.companyId));
    // The digests are read before the proofs, so an invoice that changes meanwhile is offered again.
    const chosen = await selectPackInvoices(db, { ...order, isOnlyShipper })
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
    const contents = entries.map(({ id, fileName, occurrenceKeys, isShort }): PackedInvoice => ({
      invoiceId: id,
      fileName,
      occurrenceKeys,
      isShort,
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
      contents.map(({ invoiceId, fileName, occurrenceKeys }) => ({
        packId,
        companyId,
        invoiceId,
        fileName,
        occurrenceKeys,
      })),
    ).execute();
    await updateMany(
      db,
      'invoiceStates',
      contents.map(({ invoiceId, digest, isShort }) => ({
        id: invoiceId,
        sentDigest: digest,
        wasSentShort: isShort,
      })),
    );
    await db
      .updateTable('packs')
      .set({ ...result, misfits: JSON.stringify(result.misfits) })
      .where('id', '=', packId)
      .execute();
    await keepIncoming({ path: join(scratchDir, ZIP) }, packPathOf(MEDIA_DIR, companyId, packId));
  },
});
