import { getMedia, uploadMedia } from '@haulnote/contract/media/media.route';
import { handle, type ServerModule } from '../../core/module';
import { sendMedia } from './download.service';
import { sweepScratchFiles } from '../../core/scratch-files';
import { explainRemoval } from './removed-page.view';
import { receiveUpload } from './upload.service';

export const mediaModule: ServerModule = {
  endpoints: [
    handle(uploadMedia, ({ actor, request }, services) => receiveUpload(services, actor, request)),
    handle(getMedia, ({ actor, params, query, reply }, services) =>
      sendMedia(services, actor, params.storageKey, reply, query.size).catch(error =>
        explainRemoval(error, reply),
      ),
    ),
  ],
  jobs: [
    {
      name: 'sweep_scratch_files',
      cron: '19 * * * *',
      run: ({ settings }) => sweepScratchFiles(settings.MEDIA_DIR),
    },
  ],
};
