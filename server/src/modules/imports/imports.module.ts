import {
  commitImport,
  getImportTemplate,
  keepDeliveredPin,
  listPinOffers,
  previewImport,
} from '@haulnote/contract/imports/import.route';
import { IMPORT_PROGRESS_EVENT } from '@haulnote/contract/imports/import.schema';
import { REGISTER_ROUTES } from '@haulnote/contract/imports/register.route';
import { REGISTERS } from '@haulnote/contract/imports/register.schema';
import { changeHandler } from '../../core/change-handler';
import { ROOMS } from '../../core/live/rooms';
import { handle, type Call, type ServerModule, type Services } from '../../core/module';
import { forCaller } from '../../core/tasks/for-caller';
import type { Task } from '../../core/tasks/task';
import { withScratchFile } from '../../core/scratch-files';
import { importTask, registerTask } from './import.task';
import { findPinOffers, keepOfferedPin } from './pin-offer.service';
import { sendRegisterTemplate, sendTemplate } from './template.task';
import { receiveFiles, type ImportRequest, type Upload } from './upload.service';

const handOver =
  <Input extends ImportRequest, Report>(
    task: Task<Input, Report, number>,
    asked: NoInfer<Omit<Input, keyof Upload | 'actor'>>,
  ) =>
  (
    call: Pick<Call<typeof commitImport>, 'actor' | 'request' | 'reply'>,
    { settings, live, tasks }: Services,
  ) =>
    withScratchFile(settings.MEDIA_DIR, async path => {
      const { actor, request } = call;
      const input = { ...(await receiveFiles(request, path)), ...asked, actor } as Input;
      return tasks.run(task, input, {
        ...forCaller(call),
        onProgress: share =>
          live.emit(ROOMS.session(actor.sessionId), IMPORT_PROGRESS_EVENT, share),
      });
    });

export const importsModule: ServerModule = {
  endpoints: [
    handle(previewImport, handOver(importTask, { step: 'preview' })),
    handle(commitImport, handOver(importTask, { step: 'commit' })),
    handle(getImportTemplate, sendTemplate),
    ...REGISTERS.flatMap(register => {
      const { preview, commit, template } = REGISTER_ROUTES[register];
      return [
        handle(preview, handOver(registerTask, { step: 'preview', register })),
        handle(commit, handOver(registerTask, { step: 'commit', register })),
        handle(template, sendRegisterTemplate[register]),
      ];
    }),
    handle(listPinOffers, async ({ actor, params }, { db }) => ({
      deliveryIds: await findPinOffers(db, actor.companyId, params.id),
    })),
    handle(keepDeliveredPin, changeHandler(keepOfferedPin)),
  ],
};
