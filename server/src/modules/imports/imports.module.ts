import {
  commitImport,
  getImportTemplate,
  keepDeliveredPin,
  listPinOffers,
  previewImport,
} from '@haulnote/contract/imports/import.route';
import type { ImportReport } from '@haulnote/contract/imports/import.schema';
import { changeHandler } from '../../core/change-handler';
import type { Live } from '../../core/live/live';
import { ROOMS } from '../../core/live/rooms';
import { handle, type Call, type ServerModule, type Services } from '../../core/module';
import { createWorkerPool, type WorkerPool } from '../../core/worker-pool';
import type { ImportTask } from '../../import.worker';
import { sendExport } from '../exports';
import { withScratchFile } from '../media';
import { findPinOffers, keepOfferedPin } from './pin-offer.service';
import { IMPORT_TEMPLATE } from './template';
import { receiveFiles } from './upload.service';

type ImportWorkers = WorkerPool<ImportTask, ImportReport, Parameters<Live['emit']>>;

const WORKERS = 'importWorkers';

const handOver =
  (step: ImportTask['step']) =>
  (
    { actor, request }: Pick<Call<typeof commitImport>, 'actor' | 'request'>,
    { settings, live }: Services,
  ) =>
    withScratchFile(settings.MEDIA_DIR, async path => {
      const task = {
        ...(await receiveFiles(request, path)),
        step,
        actor,
        databaseUrl: settings.DATABASE_URL,
        progressRoom: ROOMS.session(actor.sessionId),
      };
      return request.server
        .getDecorator<ImportWorkers>(WORKERS)
        .run(task, message => live.emit(...message));
    });

export const importsModule: ServerModule = {
  setUp: async (app, { log }) => {
    const workers: ImportWorkers = createWorkerPool('import', err =>
      log.warn({ err }, 'import worker ended'),
    );
    app.decorate(WORKERS, workers).addHook('onClose', workers.stop);
  },
  endpoints: [
    handle(previewImport, handOver('preview')),
    handle(commitImport, handOver('commit')),
    handle(getImportTemplate, (call, { db }) => sendExport(call, db, IMPORT_TEMPLATE)),
    handle(listPinOffers, async ({ actor, params }, { db }) => ({
      deliveryIds: await findPinOffers(db, actor.companyId, params.id),
    })),
    handle(keepDeliveredPin, changeHandler(keepOfferedPin)),
  ],
};
