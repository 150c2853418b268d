import { stat, writeFile } from 'node:fs/promises';
import { LIMITS, MEGABYTE } from '@haulnote/contract/core/limits';
import { cleanText } from '@haulnote/contract/core/value.schema';
import { REGION_LIMITS } from '@haulnote/contract/map/region.rule';
import type { FastifyRequest } from 'fastify';
import { ApiError, invalid } from '../../core/http/api-error';
import { refuseOtherFiles } from './extract-file';
import type { UploadedExtract } from './extracts.service';

const ROOM_FOR_FORM_BYTES = MEGABYTE;

const refuseBrokenBody = (error: Error): never => {
  const isDiskFault = 'syscall' in error;
  throw isDiskFault
    ? error
    : new ApiError('bad_request', { message: 'Send a multipart body with one file.' });
};

/** Streams the request's file to `path`. */
export const receiveExtract = async (
  request: FastifyRequest,
  path: string,
): Promise<UploadedExtract> => {
  const { fileBytes } = REGION_LIMITS;
  if (Number(request.headers['content-length']) > fileBytes + ROOM_FOR_FORM_BYTES)
    throw new ApiError('extract_too_large');

  const limits = { fileSize: fileBytes + 1, files: 1, fields: 10, fieldSize: 1000 };
  const part = await request.file({ limits }).catch(refuseBrokenBody);
  if (!part) throw invalid({ file: 'required' });
  await writeFile(path, part.file, { flush: true }).catch(refuseBrokenBody);
  const { size } = await stat(path);
  if (size > fileBytes) throw new ApiError('extract_too_large');
  await refuseOtherFiles(path);
  return {
    path,
    sizeBytes: size,
    fileName: cleanText((part.filename ?? '').slice(0, LIMITS.shortText)),
  };
};
