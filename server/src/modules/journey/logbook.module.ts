import { DONE } from '@haulnote/contract/core/value.schema';
import { changesOfLogbook } from '@haulnote/contract/journey/logbook-changes.rule';
import { getOwnLogbook, getOwnLogbookChanges } from '@haulnote/contract/journey/own-logbook.route';
import { correctLogbook, getDriverLogbook } from '@haulnote/contract/journey/logbook.route';
import { monthAt, spanOfMonth, type Span } from '@haulnote/contract/timesheets/month.rule';
import type { Database } from '../../core/database/database';
import { handle, type ServerModule } from '../../core/module';
import { writeOnce } from '../../shared/write-once.service';
import { loadCompany } from '../company';
import { recordCorrection } from './correction.service';
import { loadDriverName } from './driver-name.query';
import { loadLogbook } from './logbook.query';

const loadMonthSpan = async (db: Database, companyId: string, month?: string): Promise<Span> => {
  const { timeZone } = await loadCompany(db, companyId);
  return spanOfMonth(month ?? monthAt(Date.now(), timeZone), timeZone);
};

export const logbookModule: ServerModule = {
  endpoints: [
    handle(getOwnLogbook, async ({ actor, query: { month } }, { db }) =>
      loadLogbook(
        db,
        actor.id,
        month ? await loadMonthSpan(db, actor.companyId, month) : { from: Date.now() },
      ),
    ),
    handle(getOwnLogbookChanges, async ({ actor, query }, { preparedDb }) => {
      const logbook = await loadLogbook(preparedDb, actor.id, { from: Date.now() });
      return { changes: changesOfLogbook(logbook, query) };
    }),
    handle(getDriverLogbook, async ({ actor: { companyId }, params, query }, { db }) => ({
      driverName: await loadDriverName(db, companyId, params.id),
      logbook: await loadLogbook(db, params.id, await loadMonthSpan(db, companyId, query.month)),
    })),
    handle(correctLogbook, ({ actor, params, body }, services) => {
      const sent = { id: body.id, route: correctLogbook, targetId: params.id, body };
      return writeOnce(services, actor, sent, async tx => {
        await recordCorrection(tx, params.id, body);
        return { reply: DONE };
      });
    }),
  ],
};
