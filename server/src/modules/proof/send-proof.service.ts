import type { Services } from '../../core/module';
import type { TaskCaller } from '../../core/tasks/for-caller';
import { sendDownload, type DownloadTask } from '../../shared/download-task.service';
import { invoiceProofTask, stopProofTask, tripProofTask, type ProofRequest } from './proof.task';

interface ProofCall extends TaskCaller {
  params: Pick<ProofRequest, 'id'>;
  query: Pick<ProofRequest, 'language'>;
}

const proofHandler =
  (task: DownloadTask<ProofRequest>) =>
  (call: ProofCall, services: Services): Promise<void> =>
    sendDownload(call, services, task, { id: call.params.id, language: call.query.language });

export const sendInvoiceProof = proofHandler(invoiceProofTask);
export const sendStopProof = proofHandler(stopProofTask);
export const sendTripProof = proofHandler(tripProofTask);
