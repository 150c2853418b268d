import { urlOf, type InputOf, type ReplyOf } from '@haulnote/contract/core/route';
import { getMedia, uploadMedia, type MediaSize } from '@haulnote/contract/media/media.route';
import { PHONE_TIME_HEADER } from '@haulnote/contract/trips/record.schema';
import { isoNow, type Clock } from './clock';
import { isDiskFull } from './device-error.rule';
import type { DeviceServices } from './device.interface';
import { asFailure, Failure, failureOf, readReply } from './failure';
import { exchange, type JsonRoute, type ServerConnection } from './http.client';
import type { TokenKeeper } from './tokens.service';
import { callRecentServer, versionHeadersOf } from './versioned.client';

/** The server as one signed-in driver. Every method rejects with a `Failure`. */
export interface Api {
  call<R extends JsonRoute>(route: R, input: InputOf<R>): Promise<ReplyOf<R>>;
  /** Gives the storage key. */
  upload(file: { id: string; path: string; mime: string; sizeBytes: number }): Promise<string>;
  /** Fetches media into the cache, unless it is there, and gives its URI. */
  download(storageKey: string, size: MediaSize): Promise<string>;
}

const TRANSFER_GRACE_MS = 60_000;
const SLOWEST_BYTES_PER_MS = 4;
const DOWNLOAD_DEADLINE_MS = 180_000;

/** The server's words for a body that was cut short, or that held no file. */
const saysBodyIsMissing = ({ code, fields }: Failure): boolean =>
  code === 'bad_request' || fields?.file === 'required';

export const createApi = (
  connection: ServerConnection,
  tokens: TokenKeeper,
  clock: Clock,
  { files, mediaCache, facts }: Pick<DeviceServices, 'files' | 'mediaCache' | 'facts'>,
): Api => {
  const authorized = async <Result>(
    request: (headers: Record<string, string>) => Promise<Result>,
    mayRenew = true,
  ): Promise<Result> => {
    const { token } = tokens.current();
    try {
      return await request({
        authorization: `Bearer ${token}`,
        [PHONE_TIME_HEADER]: isoNow(clock),
        ...versionHeadersOf(facts.appVersion),
      });
    } catch (error) {
      if (asFailure(error).status !== 401) throw error;
      if (!mayRenew) throw new Failure('outage');
      await tokens.renew(token);
      return authorized(request, false);
    }
  };

  return {
    call: (route, input) =>
      authorized(headers => callRecentServer(connection, route, input, headers)),

    upload: async ({ id, path, mime, sizeBytes }) => {
      // Android would upload a missing file as an empty one.
      if ((await files.sizeOf(path)) !== sizeBytes)
        throw new Failure('rejected', { code: 'file_missing' });
      const transfer = {
        id,
        path,
        mime,
        url: connection.serverUrl + uploadMedia.path,
        deadlineMs: TRANSFER_GRACE_MS + sizeBytes / SLOWEST_BYTES_PER_MS,
      };
      return authorized(async headers => {
        const reply = await exchange(connection.online, () =>
          files.upload({ ...transfer, headers }).catch(error => {
            throw isDiskFull(error) ? new Failure('storage') : error;
          }),
        );
        // The file is whole, so its bytes were lost on the way. That may pass.
        if (sizeBytes > 0 && saysBodyIsMissing(failureOf(reply)))
          throw new Failure('unreachable', { code: 'upload_cut' });
        return readReply(uploadMedia.reply, reply).storageKey;
      });
    },

    download: async (storageKey, size) => {
      const name = size === 'original' ? storageKey : `${storageKey}-${size}`;
      const cached = await mediaCache.find(name);
      if (cached) return cached;
      const url =
        connection.serverUrl + urlOf(getMedia, { params: { storageKey }, query: { size } });
      return authorized(async headers => {
        const reply = await exchange(connection.online, () =>
          mediaCache.download({ url, headers, name, deadlineMs: DOWNLOAD_DEADLINE_MS }),
        );
        const uri = await mediaCache.find(name);
        if (!uri) throw failureOf(reply);
        return uri;
      });
    },
  };
};
