import type { FastifyReply } from 'fastify';

/** JSON as PostgreSQL wrote it, of a value of this type. */
export type JsonText<Value> = string & { readonly parsed?: Value };

/** Makes the text a handler's answer as it is. Parsing a large one and writing it again would hold up every other request. */
export const asJsonReply = <Value>(reply: FastifyReply, text: JsonText<Value>): Value => {
  reply.type('application/json');
  return text as Value;
};
