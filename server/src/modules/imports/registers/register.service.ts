import type { Register, RegisterReport } from '@haulnote/contract/imports/register.schema';
import type { Database } from '../../../core/database/database';
import type { Services } from '../../../core/module';
import { createFindings } from '../../intake';
import { previewOrCommit, type PreparedImport } from '../preview-or-commit.service';
import type { ImportRequest } from '../upload.service';
import { withoutErased } from './erased-entries.service';
import { planFleet } from './plan-fleet.service';
import { planSites } from './plan-sites.service';
import { readRegister, type RegisterReading } from './reader/register.reader';
import { reportRegister } from './register-report';
import type { Review } from './review';
import { rememberSaid } from './said.service';
import { createComparer } from './values.rule';

export interface RegisterRequest extends ImportRequest {
  register: Register;
}

export const runRegisterImport = (
  services: Pick<Services, 'db' | 'live'>,
  request: RegisterRequest,
  onProgress: (share: number) => void,
): Promise<RegisterReport> => {
  const { register, choices } = request;

  const prepare = async (
    db: Database,
    company: { id: string; country: string },
    reading: RegisterReading,
  ): Promise<PreparedImport<RegisterReport>> => {
    const review: Review = {
      ...createComparer(company.country),
      db,
      companyId: company.id,
      answers: choices.answers,
      findings: createFindings(),
      changes: [],
    };
    const entries = await withoutErased(review, reading);
    const plan = await (register === 'sites' ? planSites : planFleet)(review, entries);
    const report = reportRegister(reading, review, plan);
    const { writes, lists } = plan;
    return {
      report,
      write: async tx => {
        for (const [index, write] of writes.entries()) {
          await write(tx);
          onProgress((index + 1) / writes.length);
        }
        await rememberSaid(
          tx,
          lists.flatMap(({ plans }) => plans),
        );
        return Object.fromEntries(
          report.lists.map(({ kind, added, updated }) => [`${kind}s`, added + updated || null]),
        );
      },
    };
  };
  return previewOrCommit(
    services,
    request,
    (files, options) => readRegister(register, files, options),
    prepare,
  );
};
