import {
  createShipper,
  listShippers,
  updateShipper,
} from '@haulnote/contract/shippers/shipper.route';
import type { CompanyShipper } from '@haulnote/contract/shippers/shipper.schema';
import { defineRead, defineWrite, type Read } from '../../core/repository';

const list = defineRead(listShippers, ['shippers']);

const readFrom = async (after?: string): Promise<CompanyShipper[]> => {
  const { rows, next } = await list.send({ query: { after } });
  return next ? rows.concat(await readFrom(next)) : rows;
};

const all: Read<object, CompanyShipper[]> = {
  send: () => readFrom(),
  keyOf: () => [`${listShippers.path} all`, undefined],
  topicsOf: () => ['shippers'],
};

export const shippersRepository = {
  list,
  all,
  create: defineWrite(createShipper),
  edit: defineWrite(updateShipper),
};
