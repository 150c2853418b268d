import type { Language } from '@haulnote/contract/core/language';
import { proofText } from '@haulnote/presentation/proof/proof.locales';
import { translator } from '@haulnote/presentation/text/translate';
import type { FastifyReply } from 'fastify';
import { isAnyOf } from '../../core/database/database';
import { notFound } from '../../core/http/api-error';
import type { Services } from '../../core/module';
import { asDownload } from '../../shared/download.util';
import { loadDeliveries } from '../stops';
import { loadTrip } from '../trips';
import type { InvoiceProof, Letterhead } from './proof.interface';
import { loadInvoiceProofs, loadStopsProof } from './proof.query';

interface ProofCall {
  actor: { companyId: string };
  params: { id: string };
  query: { language?: Language };
  reply: FastifyReply;
}

type ProofHandler = (call: ProofCall, services: Services) => Promise<FastifyReply>;

// The PDF and picture libraries are large, and a process may never print a proof.
const loadStopsDocument = () => import('./documents/stops-proof.document');

export const drawInvoiceProof = async (proof: InvoiceProof): Promise<Buffer> =>
  (await import('./documents/invoice-proof.document')).printInvoiceProof(proof);

const asPdf = (reply: FastifyReply, { language }: Letterhead, name: string): FastifyReply =>
  asDownload(reply, `${translator(proofText, language)('title')} ${name}`, 'pdf');

export const sendInvoiceProof: ProofHandler = async ({ actor, params, query, reply }, services) => {
  const [proof] = await loadInvoiceProofs(services, actor.companyId, [params.id], query.language);
  if (!proof) throw notFound();
  const pdf = await drawInvoiceProof(proof);
  return asPdf(reply, proof.letterhead, proof.invoice.number).send(pdf);
};

export const sendStopProof: ProofHandler = async ({ actor, params, query, reply }, services) => {
  const [stop] = await loadDeliveries(
    services.db,
    actor.companyId,
    isAnyOf('deliveries.id', [params.id]),
  );
  if (!stop) throw notFound();
  const proof = await loadStopsProof(services, actor.companyId, [stop], query.language);
  const { printStopsProof } = await loadStopsDocument();
  // Never named like an invoice's proof, which is the one that may go to a shipper.
  const name = `${stop.customer.name} ${stop.invoices[0]?.number ?? ''}`;
  return asPdf(reply, proof.letterhead, name.trim()).send(printStopsProof(proof));
};

export const sendTripProof: ProofHandler = async ({ actor, params, query, reply }, services) => {
  const { deliveries, ...trip } = await loadTrip(services.db, actor.companyId, params.id, {
    withFormerStops: true,
  });
  const proof = await loadStopsProof(services, actor.companyId, deliveries, query.language);
  const { printStopsProof } = await loadStopsDocument();
  return asPdf(reply, proof.letterhead, trip.code).send(printStopsProof({ ...proof, trip }));
};
