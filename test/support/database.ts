import { randomUUID } from 'node:crypto';
import { createDatabaseIfMissing, siblingUrl, withMaintenanceClient } from '../../dev/database';

/** An empty database on the server that DATABASE_URL names. */
export const createTestDatabase = async () => {
  const name = `haulnote_test_${randomUUID().replaceAll('-', '')}`;
  const url = siblingUrl(name);
  await createDatabaseIfMissing(url);
  return {
    name,
    url,
    drop: () => withMaintenanceClient(client => client.query(`drop database ${name} with (force)`)),
  };
};
