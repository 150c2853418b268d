import { LIMITS } from '@haulnote/contract/core/limits';
import {
  commitImport,
  getImportTemplate,
  keepDeliveredPin,
  listPinOffers,
  previewImport,
} from '@haulnote/contract/imports/import.route';
import {
  IMPORT_PROGRESS_EVENT,
  type ImportChoices,
  type ImportReport,
} from '@haulnote/contract/imports/import.schema';
import { callApi } from '../../core/api.client';
import { defineDownload, defineRead, defineSocketEvent, defineWrite } from '../../core/repository';
import { RequestError } from '../../core/request-error';
import { sizeOf } from './file-size.rule';

export interface ImportUpload {
  files: File[];
  choices: ImportChoices;
}

const sendFiles = async (
  route: typeof previewImport | typeof commitImport,
  { files, choices }: ImportUpload,
): Promise<ImportReport> => {
  if (sizeOf(files) > LIMITS.importBytes) throw new RequestError(413, 'too_many_bytes');
  const form = new FormData();
  form.set('choices', JSON.stringify(choices));
  files.forEach(file => form.append('file', file));
  return callApi(route, { form }).catch(async error => {
    // A browser will not send a file that changed after it was chosen, and says only that the request failed.
    const reads = await Promise.allSettled(files.map(file => file.slice(0, 1).arrayBuffer()));
    throw reads.some(({ status }) => status === 'rejected')
      ? new RequestError(400, 'file_changed')
      : error;
  });
};

export const importsRepository = {
  pinOffers: defineRead(listPinOffers, ({ params }) => [`trip:${params.id}`, 'customers']),
  keepPin: defineWrite(keepDeliveredPin),
  template: defineDownload(getImportTemplate),
  preview: (upload: ImportUpload) => sendFiles(previewImport, upload),
  commit: (upload: ImportUpload) => sendFiles(commitImport, upload),
  progress: defineSocketEvent<number>(IMPORT_PROGRESS_EVENT),
};
