import { getDeliveryProof, getTripProof } from '@haulnote/contract/proof/proof.route';
import { defineDownload } from '../../core/repository';

export const proofRepository = {
  ofTrip: defineDownload(getTripProof),
  ofStop: defineDownload(getDeliveryProof),
};
