import { readFile, writeFile } from 'node:fs/promises';
import { LIMITS } from '@haulnote/contract/core/limits';
import { cleanText } from '@haulnote/contract/core/value.schema';
import { ImportChoices } from '@haulnote/contract/imports/import.schema';
import type { FastifyRequest } from 'fastify';
import * as v from 'valibot';
import type { Actor } from '../../core/access/actors';
import { ApiError, invalid, parseOrRefuse } from '../../core/http/api-error';
import { explainProblem } from '../intake';
import { MOST_FILES } from './reader/allowance';
import type { InputFile } from './reader/reader.interface';

export interface Upload {
  /** Holds the files end to end. */
  path: string;
  files: { name: string; start: number; end: number }[];
  choices: ImportChoices;
}

export interface ImportRequest extends Upload {
  actor: Actor;
  step: 'preview' | 'commit';
}

const PART_HEADER_BYTES = 300;
const NAMES_IN_AUDIT = 3;

const Fields = v.object({ choices: v.pipe(v.string(), v.parseJson(), ImportChoices) });

const pastLimit = (problem: 'too_many_bytes' | 'too_many_files'): ApiError =>
  new ApiError(problem, { message: explainProblem(problem).message });

/** Writes a request's files to disk, so that the server's own memory never holds them. */
export const receiveFiles = async (request: FastifyRequest, path: string): Promise<Upload> => {
  if (
    Number(request.headers['content-length']) >
    LIMITS.importBytes + MOST_FILES * PART_HEADER_BYTES
  )
    throw pastLimit('too_many_bytes');
  const limits = {
    fileSize: LIMITS.importBytes + 1,
    fieldSize: LIMITS.jsonBodyBytes,
    fields: 1,
    parts: Infinity,
  };
  const files: Upload['files'] = [];
  let choices: unknown = '{}';

  async function* contents(): AsyncGenerator<Buffer> {
    let end = 0;
    try {
      for await (const part of request.parts({ limits })) {
        if (part.type === 'field') {
          choices = part.value;
          continue;
        }
        const start = end;
        for await (const chunk of part.file) {
          end += chunk.length;
          if (end > LIMITS.importBytes) throw pastLimit('too_many_bytes');
          yield chunk;
        }
        const name = cleanText(part.filename?.slice(-LIMITS.shortText) ?? '');
        if (files.push({ name, start, end }) > MOST_FILES) throw pastLimit('too_many_files');
      }
    } catch (error) {
      if (error instanceof ApiError) throw error;
      throw new ApiError('bad_request', {
        message: 'Send a multipart body with choices and files.',
      });
    }
  }
  await writeFile(path, contents());
  if (files.length === 0) throw invalid({ file: 'required' });
  return { path, files, ...parseOrRefuse(Fields, { choices }) };
};

export const loadFiles = async ({ path, files }: Upload): Promise<InputFile[]> => {
  const bytes = await readFile(path);
  return files.map(({ name, start, end }) => ({ name, bytes: bytes.subarray(start, end) }));
};

export const labelOf = ({ files }: Upload): string => {
  const names = files
    .slice(0, NAMES_IN_AUDIT)
    .map(({ name }) => name)
    .join(', ');
  return files.length > NAMES_IN_AUDIT ? `${names} +${files.length - NAMES_IN_AUDIT}` : names;
};
