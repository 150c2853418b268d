import type { FastifyReply } from 'fastify';

const TYPES = {
  csv: 'text/csv; charset=utf-8',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  pdf: 'application/pdf',
  zip: 'application/zip',
};

/** A name may hold users' text: only its letters and digits are kept. */
export const plainFileName = (name: string): string =>
  name.normalize('NFD').replace(/\p{M}/gu, '').replace(/\W+/g, '-');

/** Marks a reply as a file to save. */
export const asDownload = (
  reply: FastifyReply,
  name: string,
  ending: keyof typeof TYPES,
): FastifyReply =>
  reply
    .type(TYPES[ending])
    .header('content-disposition', `attachment; filename="${plainFileName(name)}.${ending}"`);
