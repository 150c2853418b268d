import type {
  DeviationKind,
  DeviationSubject,
} from '@haulnote/contract/deviations/deviation.schema';
import type { CompanyTransaction } from '../../core/transaction';

export interface NewDeviation {
  kind: DeviationKind;
  tripId: string;
  driverId: string;
  deliveryId?: string;
  subject: DeviationSubject;
  subjectId: string;
  occurredAt: string;
  /** Metres, an amount or minutes, by the kind. */
  figure?: string | number | null;
  context?: object;
}

/** Flags something for the Tower, once for each kind and subject. */
export const raiseDeviation = async (
  tx: CompanyTransaction,
  { figure, context = {}, ...deviation }: NewDeviation,
): Promise<void> => {
  const raised = await tx.db
    .insertInto('deviations')
    .values({
      ...deviation,
      companyId: tx.companyId,
      figure: figure?.toString(),
      context: JSON.stringify(context),
    })
    .onConflict(existing => existing.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!raised) return;
  const { tripId, kind } = deviation;
  tx.record({ type: 'deviation.raised', subjectId: raised.id, tripId, after: { kind } });
};
