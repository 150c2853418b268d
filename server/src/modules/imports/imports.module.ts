import {
  commitImport,
  getImportTemplate,
  keepDeliveredPin,
  listPinOffers,
  previewImport,
} from '@haulnote/contract/imports/import.route';
import { IMPORT_PROGRESS_EVENT } from '@haulnote/contract/imports/import.schema';
import { changeHandler } from '../../core/change-handler';
import { ROOMS } from '../../core/live/rooms';
import { handle, type Call, type ServerModule, type Services } from '../../core/module';
import { forCaller } from '../../core/tasks/for-caller';
import { withScratchFile } from '../../core/scratch-files';
import { importTask } from './import.task';
import { findPinOffers, keepOfferedPin } from './pin-offer.service';
import { sendTemplate } from './template.task';
import { receiveFiles, type ImportRequest } from './upload.service';

const handOver =
  (step: ImportRequest['step']) =>
  (
    call: Pick<Call<typeof commitImport>, 'actor' | 'request' | 'reply'>,
    { settings, live, tasks }: Services,
  ) =>
    withScratchFile(settings.MEDIA_DIR, async path => {
      const { actor, request } = call;
      const input = { ...(await receiveFiles(request, path)), step, actor };
      return tasks.run(importTask, input, {
        ...forCaller(call),
        onProgress: share =>
          live.emit(ROOMS.session(actor.sessionId), IMPORT_PROGRESS_EVENT, share),
      });
    });

export const importsModule: ServerModule = {
  endpoints: [
    handle(previewImport, handOver('preview')),
    handle(commitImport, handOver('commit')),
    handle(getImportTemplate, sendTemplate),
    handle(listPinOffers, async ({ actor, params }, { db }) => ({
      deliveryIds: await findPinOffers(db, actor.companyId, params.id),
    })),
    handle(keepDeliveredPin, changeHandler(keepOfferedPin)),
  ],
};
