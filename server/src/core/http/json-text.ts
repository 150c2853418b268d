import type { FastifyReply } from 'fastify';

/** JSON as PostgreSQL wrote it, of a value of this type. */
export type JsonText<Value> = string & { readonly parsed?: Value };

/** An object that has other members, with this text as one more. */
export const withJsonMember = <Others extends object, Key extends string, Member>(
  others: Others,
  key: Key,
  text: JsonText<Member>,
): JsonText<Others & Record<Key, Member>> =>
  `${JSON.stringify(others).slice(0, -1)},${JSON.stringify(key)}:${text}}`;

/** Makes the text a handler's answer as it is. Parsing a large one and writing it again would hold up every other request. */
export const asJsonReply = <Value>(reply: FastifyReply, text: JsonText<Value>): Value => {
  reply.type('application/json');
  return text as Value;
};
