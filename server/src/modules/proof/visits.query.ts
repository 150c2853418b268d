import { invoicesOfNote } from '@haulnote/contract/deliveries/delivery.rule';
import type { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import type { Note } from '@haulnote/contract/deliveries/note.schema';
import { filesOfNote } from '@haulnote/contract/proof/note-files.rule';
import { isAnyOf } from '../../core/database/database';
import type { Services } from '../../core/module';
import { mediaPathOf } from '../media';
import type { Visit } from './proof.interface';

export type ProofSources = Pick<Services, 'db' | 'settings'>;

/** Fetches the files and names of all these stops' notes at once, and gives a way to read each note. */
export const loadVisitReader = async (
  { db, settings }: ProofSources,
  companyId: string,
  stops: readonly Delivery[],
): Promise<(stop: Delivery, note: Note) => Visit> => {
  const notes = stops.flatMap(stop => stop.notes);
  const noteIds = notes.map(({ id }) => id);
  const storageKeys = notes.flatMap(filesOfNote).map(({ storageKey }) => storageKey);
  const [media, named] = await Promise.all([
    db
      .selectFrom('media')
      .select(['id', 'sha256', 'mime', 'removedAt'])
      .where('companyId', '=', companyId)
      .where(isAnyOf('id', storageKeys))
      .execute(),
    db
      .selectFrom('deliveryNotes')
      .select(['id', 'names'])
      .where('companyId', '=', companyId)
      .where(isAnyOf('id', noteIds))
      .execute(),
  ]);
  const namesByNote = new Map(named.map(({ id, names }) => [id, names]));
  const storedByKey = new Map(
    media.map(({ id, sha256, mime, removedAt }) => [
      id,
      { sha256, mime, removedAt, path: mediaPathOf(settings.MEDIA_DIR, { companyId, sha256 }) },
    ]),
  );

  return (stop, whole) => {
    const {
      revision: _r,
      invoices: _v,
      items: _i,
      attachments: _a,
      additions: _d,
      ...note
    } = whole;
    const names = namesByNote.get(note.id);
    const { customer, addressText } = whole.revision ?? stop;
    return {
      customerName: names?.customer ?? customer.name,
      customerTaxId: names?.taxId ?? customer.taxId,
      addressText,
      invoices: invoicesOfNote(stop, whole),
      note,
      carrier: names?.carrier,
      timeZone: names?.timeZone,
      plate: names?.plate,
      files: filesOfNote(whole).flatMap(file => {
        const stored = storedByKey.get(file.storageKey);
        return stored ? { ...file, ...stored } : [];
      }),
    };
  };
};
