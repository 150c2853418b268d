import {
  getDeliveryProof,
  getInvoiceProof,
  getTripProof,
} from '@haulnote/contract/proof/proof.route';
import { handle, type ServerModule } from '../../core/module';
import { sendInvoiceProof, sendStopProof, sendTripProof } from './send-proof.service';

export const proofModule: ServerModule = {
  endpoints: [
    handle(getInvoiceProof, sendInvoiceProof),
    handle(getDeliveryProof, sendStopProof),
    handle(getTripProof, sendTripProof),
  ],
};
