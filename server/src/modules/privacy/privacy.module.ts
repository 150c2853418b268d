import { DONE } from '@haulnote/contract/core/value.schema';
import { showPrivacyNotice } from '@haulnote/contract/privacy/notice.route';
import {
  countOldPictures,
  erasePerson,
  exportPerson,
  findPeople,
  getHoldings,
  getPrivacySettings,
  updatePrivacySettings,
} from '@haulnote/contract/privacy/privacy.route';
import { pickLanguage } from '@haulnote/presentation/text/translate';
import { handle, type ServerModule } from '../../core/module';
import { forCaller } from '../../core/tasks/for-caller';
import { transact } from '../../core/transaction';
import { sendDownload } from '../../shared/download-task.service';
import { browserLanguageOf } from '../messaging';
import { erasePersonTask } from './erasure/erase.task';
import { exportPersonTask } from './export/export.task';
import { sendNotice } from './notice/notice.view';
import { describeNotice } from './notice/notice.view-model';
import { findPeopleTask, holdingsTask } from './people/people.task';
import { removeOldPicturesJob } from './retention/old-pictures.job';
import { countPicturesByAge } from './retention/old-pictures.query';
import { deleteRemovedFilesJob } from './retention/removed-files.job';
import { editPrivacySettings, loadPrivacySettings } from './settings.service';

export const privacyModule: ServerModule = {
  endpoints: [
    handle(showPrivacyNotice, async ({ query, request, reply }, services) => {
      const language = pickLanguage([query.language ?? '', browserLanguageOf(request)]);
      return sendNotice(reply, await describeNotice(services, query.company, language));
    }),
    handle(getPrivacySettings, ({ actor }, { db }) => loadPrivacySettings(db, actor.companyId)),
    handle(updatePrivacySettings, ({ actor, body }, services) =>
      transact(services, actor, tx => editPrivacySettings(tx, body)).then(() => DONE),
    ),
    handle(countOldPictures, ({ actor }, { db }) => countPicturesByAge(db, actor.companyId)),
    handle(findPeople, (call, { tasks }) =>
      tasks.run(findPeopleTask, call.query.q, forCaller(call)),
    ),
    handle(getHoldings, (call, { tasks }) => {
      const { actor, params, query } = call;
      return tasks.run(holdingsTask, { actor, person: { ...params, ...query } }, forCaller(call));
    }),
    handle(exportPerson, (call, services) => {
      const { actor, params, query } = call;
      return sendDownload(call, services, exportPersonTask, {
        actor,
        person: { ...params, ...query },
      });
    }),
    handle(erasePerson, (call, { tasks }) => {
      const { actor, params, query, body: seen } = call;
      return tasks.run(
        erasePersonTask,
        { actor, person: { ...params, ...query }, seen },
        forCaller(call),
      );
    }),
  ],
  jobs: [removeOldPicturesJob, deleteRemovedFilesJob],
};
