import { existsSync } from 'node:fs';
import type { PassThrough } from 'node:stream';
import { transact } from '../../../core/transaction';
import { defineDownloadTask } from '../../../shared/download-task.service';
import { mediaPathOf } from '../../media';
import { loadDetails, otherNamesOf } from '../people/details.query';
import { loadMentions } from '../people/mentions.query';
import { newReference, type PersonRequest } from '../people/request';
import { loadScope } from '../people/scope.query';
import { leavingOutOthers } from './other-people.rule';
import { isExportedMedia, SECTIONS, TYPED_FIELDS } from './sections.query';

const endingOf = (mime: string): string =>
  /^(?:image|application)\/(\w+)$/.exec(mime)?.[1] ?? 'bin';

export const exportPersonTask = defineDownloadTask<PersonRequest>({
  name: 'export-person',
  file: import.meta.url,
  length: 'seconds',
  run: async ({ actor, person }, context) => {
    const { db, companyId, settings } = context;
    const scope = await loadScope(db, companyId, person);
    const details = await loadDetails(db, scope);
    const withoutOthers = leavingOutOthers(
      details.map(({ pattern }) => pattern),
      (await otherNamesOf(scope).execute(db)).rows.map(({ name }) => name),
    );
    const handedOver = (field: string, value: unknown): unknown =>
      typeof value === 'string' && TYPED_FIELDS.has(field) ? withoutOthers(value) : value;

    const { ZipFile } = await import('yazl');
    const zip = new ZipFile();
    const content = zip.outputStream as PassThrough;
    zip.on('error', error => content.destroy(error));
    const addRows = (name: string, rows: readonly unknown[]): void => {
      if (rows.length > 0)
        zip.addBuffer(Buffer.from(JSON.stringify(rows, handedOver, 2)), `${name}.json`);
    };

    addRows('details', scope.sightings);
    for (const [name, query] of Object.entries(SECTIONS[person.kind](scope)))
      addRows(name, (await query.execute(db)).rows);
    addRows('mentions', (await loadMentions(db, scope, details)).map(withoutOthers));

    const files = await db.selectFrom('media').selectAll().where(isExportedMedia(scope)).execute();
    const reference = newReference();
    await transact(context, actor, async tx =>
      tx.record({ type: 'person.exported', ...reference }),
    );
    for (const file of files) {
      const path = mediaPathOf(settings.MEDIA_DIR, file);
      if (existsSync(path))
        zip.addFile(path, `files/${file.id}.${endingOf(file.mime)}`, { compress: false });
    }
    zip.end();
    return { name: `personal-data ${reference.subjectLabel}`, ending: 'zip', content };
  },
});
