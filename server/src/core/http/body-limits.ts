import { LIMITS } from '@haulnote/contract/core/limits';
import { TRIP_SIZE_MESSAGE } from '@haulnote/contract/planning/trip-size.rule';
import type { RouteShorthandOptions } from 'fastify';
import { ApiError } from './api-error';

// Twice what an edit of the largest stop lists. Validating millions would take all the memory there is.
const MOST_LIST_ENTRIES = 100_000;

const tooLarge = (limit: string): ApiError =>
  new ApiError('too_large', {
    message: `This request may hold at most ${limit}. ${TRIP_SIZE_MESSAGE}`,
  });

const refuseLongLists = (body: unknown): void => {
  const unread = [body];
  let entries = 0;
  while (unread.length > 0) {
    const value = unread.pop();
    if (typeof value !== 'object' || value === null) continue;
    if (Array.isArray(value)) entries += value.length;
    if (entries > MOST_LIST_ENTRIES) throw tooLarge('100,000 entries in all its lists');
    for (const part of Object.values(value)) unread.push(part);
  }
};

/** For a route whose body may list a whole trip's goods. */
export const GOODS_BODY_OPTIONS: RouteShorthandOptions = {
  bodyLimit: LIMITS.goodsBodyBytes,
  preValidation: async ({ body }) => refuseLongLists(body),
  errorHandler: error => {
    throw error.code === 'FST_ERR_CTP_BODY_TOO_LARGE' ? tooLarge('10 MB') : error;
  },
};
