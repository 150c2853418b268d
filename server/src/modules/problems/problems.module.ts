import { createProblemReport } from '@haulnote/contract/problems/problem-report.route';
import { handle, type ServerModule } from '../../core/module';
import { driverRecordHandler } from '../driver-records';
import { recordProblemReport } from './problem-report.service';

export const problemsModule: ServerModule = {
  endpoints: [handle(createProblemReport, driverRecordHandler(recordProblemReport))],
};
