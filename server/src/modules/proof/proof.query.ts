import type { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import { proofText } from '@haulnote/presentation/proof/proof.locales';
import { createFormat, type Format } from '@haulnote/presentation/text/format';
import { termText } from '@haulnote/presentation/text/term.locales';
import type { Language } from '@haulnote/contract/core/language';
import { translator, type TranslateOf } from '@haulnote/presentation/text/translate';
import type { Selectable } from 'kysely';
import { isAnyOf } from '../../core/database/database';
import type { DeliveryNotesTable } from '../../core/database/tables';
import type { Services } from '../../core/module';
import { loadCompany } from '../company';
import { mediaPathOf } from '../media';

/** Everything that a proof prints. */
export interface Proof {
  carrier: string;
  language: Language;
  t: TranslateOf<typeof proofText>;
  term: TranslateOf<typeof termText>;
  format: Format;
  deliveries: Delivery[];
  /** By note id: a stop's notes may come from several trips and drivers. */
  names: Map<string, Selectable<DeliveryNotesTable>['names']>;
  /** By storage key. */
  files: Map<string, { path: string; sha256: string; mime: string }>;
}

export const gatherProof = async (
  { db, settings }: Services,
  companyId: string,
  deliveries: Delivery[],
  chosenLanguage?: Language,
): Promise<Proof> => {
  const notes = deliveries.flatMap(delivery => delivery.notes);
  const noteIds = notes.map(({ id }) => id);
  const keys = notes.flatMap(({ signatureKey, attachments }) =>
    attachments.map(({ storageKey }) => storageKey).concat(signatureKey ?? []),
  );
  const [company, media, named] = await Promise.all([
    loadCompany(db, companyId),
    db
      .selectFrom('media')
      .select(['id', 'sha256', 'mime'])
      .where('companyId', '=', companyId)
      .where(isAnyOf('id', keys))
      .execute(),
    db
      .selectFrom('deliveryNotes')
      .select(['id', 'names'])
      .where('companyId', '=', companyId)
      .where(isAnyOf('id', noteIds))
      .execute(),
  ]);
  const language = chosenLanguage ?? company.language;
  return {
    carrier: company.name,
    language,
    t: translator(proofText, language),
    term: translator(termText, language),
    format: createFormat({ ...company, language }),
    deliveries,
    names: new Map(named.map(({ id, names }) => [id, names])),
    files: new Map(
      media.map(({ id, sha256, mime }) => [
        id,
        { sha256, mime, path: mediaPathOf(settings.MEDIA_DIR, { companyId, sha256 }) },
      ]),
    ),
  };
};
