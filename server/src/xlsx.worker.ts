import { writeXlsx } from './modules/exports/xlsx.writer';

/** Gives base64, since results cross between processes as JSON. */
export default async (sheet: Parameters<typeof writeXlsx>[0]): Promise<string> =>
  (await writeXlsx(sheet)).toString('base64');
