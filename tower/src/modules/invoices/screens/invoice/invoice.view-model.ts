import type { InvoiceResult } from '@haulnote/contract/invoices/invoice.schema';
import type { UseQueryResult } from '@tanstack/react-query';
import { useParams } from 'react-router';
import { useDownload } from '../../../../shared/hooks/download.hook';
import { useLiveQuery } from '../../../../shared/hooks/live-query.hook';
import { proofRepository } from '../../../proof';
import { invoicesRepository } from '../../invoices.repository';

interface InvoiceViewModel {
  query: UseQueryResult<InvoiceResult>;
  saveProof(): void;
  isSavingProof: boolean;
}

export const useInvoiceViewModel = (): InvoiceViewModel => {
  const { id = '' } = useParams();
  const proof = useDownload(proofRepository.ofInvoice);
  return {
    query: useLiveQuery(invoicesRepository.one, { params: { id } }),
    saveProof: () => proof.mutate({ params: { id } }),
    isSavingProof: proof.isPending,
  };
};
