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
import { REGISTER_ROUTES } from '@haulnote/contract/imports/register.route';
import type { Register, RegisterReport } from '@haulnote/contract/imports/register.schema';
import { callApi } from '../../core/api.client';
import {
  defineDownload,
  defineRead,
  defineSocketEvent,
  defineWrite,
  type Download,
} from '../../core/repository';
import { RequestError } from '../../core/request-error';
import { sizeOf } from './file-size.rule';

export interface ImportUpload {
  files: File[];
  choices: ImportChoices;
}

/** The three routes of one kind of import. */
export interface ImportRoutes<Report> {
  template: Download;
  preview(upload: ImportUpload): Promise<Report>;
  commit(upload: ImportUpload): Promise<Report>;
}

const sendFiles = async <Report>(
  { files, choices }: ImportUpload,
  send: (form: FormData) => Promise<Report>,
): Promise<Report> => {
  if (sizeOf(files) > LIMITS.importBytes) throw new RequestError(413, 'too_many_bytes');
  const form = new FormData();
  form.set('choices', JSON.stringify(choices));
  files.forEach(file => form.append('file', file));
  return send(form).catch(async error => {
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
  trips: {
    template: defineDownload(getImportTemplate),
    preview: upload => sendFiles(upload, form => callApi(previewImport, { form })),
    commit: upload => sendFiles(upload, form => callApi(commitImport, { form })),
  } satisfies ImportRoutes<ImportReport>,
  register: (register: Register): ImportRoutes<RegisterReport> => {
    const { template, preview, commit } = REGISTER_ROUTES[register];
    return {
      template: defineDownload(template),
      preview: upload => sendFiles(upload, form => callApi(preview, { form })),
      commit: upload => sendFiles(upload, form => callApi(commit, { form })),
    };
  },
  progress: defineSocketEvent<number>(IMPORT_PROGRESS_EVENT),
};
