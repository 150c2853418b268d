import type {
  DeviationKind,
  DeviationSubject,
} from '@haulnote/contract/deviations/deviation.schema';
import type { CompanyWork } from '../core/work';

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
  work: CompanyWork,
  { figure, context = {}, ...deviation }: NewDeviation,
): Promise<void> => {
  await work.db
    .insertInto('deviations')
    .values({
      ...deviation,
      companyId: work.companyId,
      figure: figure?.toString(),
      context: JSON.stringify(context),
    })
    .onConflict(existing => existing.doNothing())
    .execute();
  work.announce('deviations', `trip:${deviation.tripId}`);
};
