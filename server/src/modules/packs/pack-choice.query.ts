import { toWallTime } from '@haulnote/contract/core/company-time.util';
import type { Shipper } from '@haulnote/contract/deliveries/revision.schema';
import {
  MOST_PACK_INVOICES,
  type PackChoice,
  type PackOffer,
} from '@haulnote/contract/packs/pack.schema';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Database } from '../../core/database/database';
import { withinDays } from '../../core/database/filters';
import type { Tables } from '../../core/database/tables';
import { issuerField } from './ocoren.writer';

/** A choice with nothing left open. */
export interface PackScope extends Required<Omit<PackChoice, 'shipperId'>> {
  companyId: string;
  timeZone: string;
  carrier: Shipper;
  shipper: (Shipper & { id: string }) | null;
  /** Then the invoices that name no shipper are its own too. */
  isOnlyShipper: boolean;
  requiresStubs: boolean;
}

type Invoices = SelectQueryBuilder<Tables, 'invoiceStates', object>;

// Worded as the partial indexes are, so that the planner can use them.
const IS_UNSENT = sql<SqlBool>`proven_at is not null and sent_digest is null`;
const HAS_CHANGED = sql<SqlBool>`changed_since_sent`;

const selectOfShipper = (
  db: Database,
  { companyId, shipper, isOnlyShipper }: Pick<PackScope, 'companyId' | 'shipper' | 'isOnlyShipper'>,
): Invoices =>
  db
    .selectFrom('invoiceStates')
    .where('companyId', '=', companyId)
    .where(
      sql<SqlBool>`(shipper_id = ${shipper?.id ?? null} or ${isOnlyShipper} and shipper_id is null)`,
    );

/** Undefined when the choice names none of the company's shippers, and must. */
export const settleChoice = async (
  db: Database,
  companyId: string,
  choice: PackChoice,
): Promise<PackScope | undefined> => {
  const { shipperId, scope } = choice;
  const { timeZone, requiresStubs, ...carrier } = await db
    .selectFrom('companies')
    .select(['name', 'taxId', 'timeZone', 'requiresStubs'])
    .where('id', '=', companyId)
    .executeTakeFirstOrThrow();
  const [shipper = null, another] = await db
    .selectFrom('shippers')
    .select(['id', 'name', 'taxId', 'requiresStubs'])
    .where('companyId', '=', companyId)
    .orderBy(sql`id = ${shipperId ?? null}`, 'desc')
    .limit(2)
    .execute();
  if ((shipperId || another) && shipper?.id !== shipperId) return undefined;

  const owner = { companyId, shipper, isOnlyShipper: !another };
  const dayOf = (at: string | number): string => toWallTime(at, timeZone).slice(0, 10);
  const to = choice.to ?? dayOf(Date.now());
  const findFirstDay = async (): Promise<string> => {
    const oldest = await selectOfShipper(db, owner)
      .select('provenAt')
      .where(IS_UNSENT)
      .orderBy('provenAt')
      .limit(1)
      .executeTakeFirst();
    const day = oldest?.provenAt ? dayOf(oldest.provenAt) : to;
    return day < to ? day : to;
  };
  return {
    ...owner,
    timeZone,
    carrier,
    scope,
    from: choice.from ?? (await findFirstDay()),
    to,
    requiresStubs: requiresStubs || Boolean(shipper?.requiresStubs),
  };
};

/** Stops one past the limit. */
export const selectPackInvoices = (db: Database, scope: PackScope): Invoices => {
  const isInPeriod = withinDays('provenAt', scope, scope.timeZone);
  return selectOfShipper(db, scope)
    .where(
      scope.scope === 'all'
        ? isInPeriod
        : sql<SqlBool>`(${IS_UNSENT} and ${isInPeriod} or ${HAS_CHANGED})`,
    )
    .limit(MOST_PACK_INVOICES + 1);
};

const countWithoutCnpj = async (db: Database, scope: PackScope): Promise<number> => {
  const { shipper } = scope;
  if (shipper && issuerField('', shipper.taxId)) return 0;
  const invoices = await db
    .selectFrom('invoices')
    .select('accessKey')
    .where('id', 'in', selectPackInvoices(db, scope).select('id'))
    .execute();
  return invoices.filter(({ accessKey }) => !shipper || !issuerField(accessKey, shipper.taxId))
    .length;
};

export const loadOffer = async (db: Database, scope: PackScope): Promise<PackOffer> => {
  const counts = await db
    .selectFrom(
      selectPackInvoices(db, scope)
        .select(['changedSinceSent', 'lacksStub', 'shipperId'])
        .as('offered'),
    )
    .select([
      sql<number>`count(*)`.as('count'),
      sql<number>`count(*) filter (where ${HAS_CHANGED})`.as('changedCount'),
      sql<number>`count(*) filter (where lacks_stub and ${scope.requiresStubs})`.as(
        'missingStubCount',
      ),
      sql<number>`count(*) filter (where shipper_id is null)`.as('unnamedCount'),
    ])
    .executeTakeFirstOrThrow();
  return {
    ...counts,
    withoutCnpjCount: await countWithoutCnpj(db, scope),
    from: scope.from,
    to: scope.to,
    carrierTaxId: scope.carrier.taxId,
  };
};
