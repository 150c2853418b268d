import BlobUtil, { type FetchBlobResponse } from 'react-native-blob-util';
import type { Transfer } from '../../core/device.interface';

interface FormPart {
  name: string;
  data: string;
  filename?: string;
  type?: string;
}

/** Posts a form, or gets a body into the file at `path`. Resolves for any status. */
export const runTransfer = (
  { url, headers, deadlineMs }: Transfer,
  { form, ...target }: { form?: FormPart[]; path?: string },
): Promise<FetchBlobResponse> => {
  const client = BlobUtil.config({ followRedirect: false, ...target });
  const task = form
    ? client.fetch('POST', url, { ...headers, 'Content-Type': 'multipart/form-data' }, form)
    : client.fetch('GET', url, headers);
  // The library's own timeout covers only silence, and on Android not while it writes.
  const deadline = setTimeout(() => task.cancel(), deadlineMs);
  return task.finally(() => clearTimeout(deadline));
};
