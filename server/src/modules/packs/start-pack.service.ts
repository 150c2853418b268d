import {
  needsCarrierTaxId,
  problemOfCarrierTaxId,
  usesOcoren,
} from '@haulnote/contract/packs/pack.rule';
import type { NewPack, Pack } from '@haulnote/contract/packs/pack.schema';
import { taxIdentityOf } from '@haulnote/contract/planning/customer.rule';
import { OPEN_TASK_STATES } from '@haulnote/contract/tasks/task.schema';
import { admits } from '../../core/access/authorize';
import { ApiError, forbidden, invalid, onViolation } from '../../core/http/api-error';
import type { Services } from '../../core/module';
import type { Transaction } from '../../core/transaction';
import { loadCompany } from '../company';
import { loadOffer, settleChoice, type PackScope } from './pack-choice.query';
import { checkPackSize } from './pack-size.rule';
import { packTask } from './pack.task';
import { lockPacks } from './removal.service';

const checkCarrierTaxId = (typed: string): void => {
  const problem = problemOfCarrierTaxId(typed);
  if (problem) throw invalid({ carrierTaxId: problem });
};

/** Any operator can give it the first time. Changing it takes an administrator, as other settings do. */
const settleCarrierTaxId = async (tx: Transaction, typed: string): Promise<void> => {
  checkCarrierTaxId(typed);
  const carrier = await tx.db
    .selectFrom('companies')
    .select(['name', 'taxId'])
    .where('id', '=', tx.companyId)
    .executeTakeFirstOrThrow();
  const taxId = taxIdentityOf(typed) as string;
  if (taxId === carrier.taxId) return;
  if (carrier.taxId && !admits('admin', tx.actor)) throw forbidden();
  await tx.db.updateTable('companies').set({ taxId }).where('id', '=', tx.companyId).execute();
  tx.record({
    type: 'company.updated',
    subjectId: tx.companyId,
    subjectLabel: carrier.name,
    before: { taxId: carrier.taxId || null },
    after: { taxId },
  });
};

const selectPacks = ({ db, companyId }: Transaction) =>
  db.selectFrom('packs').where('packs.companyId', '=', companyId);

/** Two at once would both hold what neither has sent yet. */
const refuseSecondPack = async (tx: Transaction, { shipper }: PackScope): Promise<void> => {
  const open = await selectPacks(tx)
    .innerJoin('backgroundTasks', 'backgroundTasks.id', 'taskId')
    .select('packs.id')
    .where('state', 'in', OPEN_TASK_STATES)
    .where('shipperId', 'is not distinct from', shipper?.id ?? null)
    .executeTakeFirst();
  if (open) throw new ApiError('pack_in_progress');
};

export const startPack = async (
  tx: Transaction,
  { backgroundTasks }: Pick<Services, 'backgroundTasks'>,
  { id, carrierTaxId, language, ...choice }: NewPack,
): Promise<Pick<Pack, 'id' | 'taskId'>> => {
  const { db, companyId } = tx;
  await lockPacks(db, companyId);
  const repeated = await selectPacks(tx)
    .select(['id', 'taskId'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (repeated) return repeated;

  const company = await loadCompany(db, companyId);
  const hasOcoren = usesOcoren(company.country);
  // First, since a corrected tax id offers again the invoices whose lines the old one kept out.
  if (hasOcoren && carrierTaxId) await settleCarrierTaxId(tx, carrierTaxId);
  const scope = await settleChoice(db, companyId, choice);
  if (!scope) throw invalid({ shipperId: 'required' });
  await refuseSecondPack(tx, scope);
  const offer = await loadOffer(db, scope);
  checkPackSize(offer.count);
  if (needsCarrierTaxId(company.country, offer)) checkCarrierTaxId(offer.carrierTaxId);

  const { sequence } = await selectPacks(tx)
    .select(({ fn }) => fn.countAll<number>().as('sequence'))
    .executeTakeFirstOrThrow();
  const taskId = await backgroundTasks.start(tx, packTask, {
    ...scope,
    packId: id,
    language: language ?? company.language,
    hasOcoren,
    sequence,
  });
  const { shipper, from, to } = scope;
  await db
    .insertInto('packs')
    .values({
      id,
      companyId,
      taskId,
      shipperId: shipper?.id,
      fromDay: from,
      toDay: to,
      authorName: tx.actor.name,
    })
    .execute()
    .catch(onViolation({ packs_pkey: () => new ApiError('id_reused') }));
  tx.record({
    type: 'pack.created',
    subjectId: id,
    subjectLabel: `${shipper?.name || shipper?.taxId || ''} ${from} – ${to}`.trim(),
    after: { invoices: offer.count },
  });
  return { id, taskId };
};
