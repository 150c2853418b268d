import type { FastifyReply } from 'fastify';
import { ApiError } from '../http/api-error';

export interface TaskCaller {
  actor: { companyId: string };
  reply: FastifyReply;
}

/** The options of a run that takes the caller's turn, and is killed when their connection closes. */
export const forCaller = ({
  actor,
  reply,
}: TaskCaller): { companyId: string; signal: AbortSignal } => {
  const left = new AbortController();
  const leave = (): void =>
    left.abort(new ApiError('bad_request', { message: 'The caller did not wait for the answer.' }));
  if (reply.raw.destroyed) leave();
  else reply.raw.once('close', leave);
  return { companyId: actor.companyId, signal: left.signal };
};
