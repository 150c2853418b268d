import { getDeliveryProof, getTripProof } from '@haulnote/contract/proof/proof.route';
import { isAnyOf } from '../../core/database/database';
import { notFound } from '../../core/http/api-error';
import { handle, type ServerModule } from '../../core/module';
import { asDownload } from '../../shared/download.util';
import { loadDeliveries } from '../stops';
import { loadTrip } from '../trips';
import { gatherProof } from './proof.query';

// The PDF and picture libraries are large, and a process may never print a proof.
const loadPrinter = () => import('./proof.document');

export const proofModule: ServerModule = {
  endpoints: [
    handle(getTripProof, async ({ actor: { companyId }, params, query, reply }, services) => {
      const trip = await loadTrip(services.db, companyId, params.id, { withFormerStops: true });
      const proof = await gatherProof(services, companyId, trip.deliveries, query.language);
      const { printProof } = await loadPrinter();
      return asDownload(reply, `${proof.t('title')} ${trip.code}`, 'pdf').send(
        printProof(proof, trip),
      );
    }),

    handle(getDeliveryProof, async ({ actor: { companyId }, params, query, reply }, services) => {
      const [delivery] = await loadDeliveries(services.db, companyId, isAnyOf('id', [params.id]));
      if (!delivery) throw notFound();
      const proof = await gatherProof(services, companyId, [delivery], query.language);
      const { printProof } = await loadPrinter();
      return asDownload(
        reply,
        `${proof.t('title')} ${delivery.invoices[0]?.number ?? delivery.customer.name}`,
        'pdf',
      ).send(printProof(proof));
    }),
  ],
};
