import { createPack, getPackFile, listPacks, offerPack } from '@haulnote/contract/packs/pack.route';
import { ApiError, notFound } from '../../core/http/api-error';
import { handle, type ServerModule } from '../../core/module';
import { transact } from '../../core/transaction';
import { asDownload } from '../../shared/download.util';
import { openStoredFile } from '../media';
import { loadOffer, settleChoice } from './pack-choice.query';
import { packPathOf } from './pack-files';
import { packTask } from './pack.task';
import { pagePacks, selectPacks } from './packs.query';
import { startPack } from './start-pack.service';

export const packsModule: ServerModule = {
  backgroundTasks: [packTask],
  endpoints: [
    handle(listPacks, ({ actor, query }, { db }) => pagePacks(db, actor.companyId, query)),
    handle(offerPack, async ({ actor, query }, { db }) => {
      const scope = await settleChoice(db, actor.companyId, query);
      return { offer: scope ? await loadOffer(db, scope) : null };
    }),
    handle(createPack, ({ actor, body }, services) =>
      transact(services, actor, tx => startPack(tx, services, body)),
    ),
    handle(getPackFile, async ({ actor: { companyId }, params, reply }, { db, settings, log }) => {
      const { id, shipper, from, to, sizeBytes, removedAt } = await selectPacks(db, companyId)
        .where('id', '=', params.id)
        .where('sizeBytes', 'is not', null)
        .executeTakeFirstOrThrow(notFound);
      if (removedAt) throw new ApiError('file_removed');
      const file = await openStoredFile(packPathOf(settings.MEDIA_DIR, companyId, id), log, {
        packId: id,
      });
      return asDownload(
        reply,
        `${shipper?.name || shipper?.taxId || ''} ${from} ${to}`.trim(),
        'zip',
      )
        .header('content-length', sizeBytes)
        .send(file.createReadStream());
    }),
  ],
};
