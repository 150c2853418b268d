import { createLoadCheck } from '@haulnote/contract/loading/load-check.route';
import { getLoadingList } from '@haulnote/contract/loading/loading.route';
import { handle, type ServerModule } from '../../core/module';
import { sendDownload } from '../../shared/download-task.service';
import { driverRecordHandler } from '../driver-records';
import { recordLoadCheck } from './load-check.service';
import { loadingListTask } from './loading-list.task';

export const loadingModule: ServerModule = {
  endpoints: [
    handle(createLoadCheck, driverRecordHandler(recordLoadCheck)),
    handle(getLoadingList, (call, services) =>
      sendDownload(call, services, loadingListTask, { ...call.query, tripId: call.params.id }),
    ),
  ],
};
