import type { FastifyReply } from 'fastify';

const TYPES = {
  csv: 'text/csv; charset=utf-8',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  pdf: 'application/pdf',
};

/** Marks a reply as a file to save. The name may hold users' text: only its letters and digits are kept. */
export const asDownload = (
  reply: FastifyReply,
  name: string,
  ending: keyof typeof TYPES,
): FastifyReply => {
  const plainName = name.normalize('NFD').replace(/\p{M}/gu, '').replace(/\W+/g, '-');
  return reply
    .type(TYPES[ending])
    .header('content-disposition', `attachment; filename="${plainName}.${ending}"`);
};
