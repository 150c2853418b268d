import {
  createShipper,
  listShippers,
  updateShipper,
} from '@haulnote/contract/shippers/shipper.route';
import { changeHandler } from '../../core/change-handler';
import { handle, type ServerModule } from '../../core/module';
import { transact } from '../../core/transaction';
import { addShipper, editShipper } from './shipper.service';
import { pageShippers } from './shippers.query';

export const shippersModule: ServerModule = {
  endpoints: [
    handle(listShippers, ({ actor, query }, { db }) => pageShippers(db, actor.companyId, query)),
    handle(createShipper, ({ actor, body }, services) =>
      transact(services, actor, tx => addShipper(tx, body)),
    ),
    handle(updateShipper, changeHandler(editShipper)),
  ],
};
