import {
  createShipper,
  listShippers,
  updateShipper,
} from '@haulnote/contract/shippers/shipper.route';
import { defineRead, defineWrite } from '../../core/repository';

export const shippersRepository = {
  list: defineRead(listShippers, ['shippers']),
  create: defineWrite(createShipper),
  edit: defineWrite(updateShipper),
};
