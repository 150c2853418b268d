import { sendWithheldLink } from '@haulnote/contract/acceptance/acceptance.route';
import {
  getDeliveryProof,
  getInvoiceProof,
  getTripProof,
} from '@haulnote/contract/proof/proof.route';
import { defineDownload, defineWrite } from '../../core/repository';

export const proofRepository = {
  ofTrip: defineDownload(getTripProof),
  ofStop: defineDownload(getDeliveryProof),
  ofInvoice: defineDownload(getInvoiceProof),
  sendWithheldLink: defineWrite(sendWithheldLink),
};
