import { withMaintenanceClient } from '../../dev/database';
import { runCommand } from '../../server/src/core/setup-error';

/** Ends a test run with one plain message if PostgreSQL cannot be reached. */
export default () => runCommand(() => withMaintenanceClient(async () => {}));
