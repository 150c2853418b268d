import { standsByOffice } from '@haulnote/contract/acceptance/withheld-link.rule';
import { isLocated } from '@haulnote/contract/core/place.util';
import { acceptanceStageOf } from '@haulnote/contract/deliveries/note.rule';
import { stayFactsOf } from '@haulnote/presentation/arrivals/stay-facts.util';
import { statusTones } from '@haulnote/presentation/look/state-tones';
import {
  erasureRemarkOf,
  officeRemarkOf,
  revisionRemarkOf,
  standingRemarkOf,
} from '@haulnote/presentation/proof/note-remarks.util';
import type { Visit } from '../proof.interface';
import { band, facts, GAP, joined, paragraph, type Fact } from '../../../shared/paper.util';
import { printSignature, type LoadedPicture } from './pictures.document';
import type { Sheet } from './sheet.util';

const placeOf = ({ t, format }: Sheet, { note }: Visit): Fact => {
  if (!isLocated(note)) return [t('place'), t(note.erasedAt ? 'placeErased' : 'noLocation')];
  const distance = note.distanceMetres === null ? t('noPin') : format.distance(note.distanceMetres);
  const point = `${note.lat.toFixed(5)}, ${note.lng.toFixed(5)}`;
  return [joined(t('place'), t('distance')), joined(point, distance)];
};

const acceptanceOf = ({ t, term, format }: Sheet, { note }: Visit): string | null => {
  const stage = acceptanceStageOf(note, Date.now());
  if (!stage) return null;
  return joined(
    stage === 'withheld' && standsByOffice(note) ? t('linkNotSent') : term(`acceptance.${stage}`),
    note.acceptedAt && format.timestamp(note.acceptedAt),
    note.acceptancePhone,
  );
};

const factsOf = (sheet: Sheet, visit: Visit): Fact[] => {
  const { t, format } = sheet;
  const { note, plate } = visit;
  return [
    [t('occurrence'), joined(note.occurrenceCode, note.occurrenceLabel)],
    [t('receiver'), joined(note.receiverName, note.receiverDoc)],
    [t('recorded'), note.arrivedAt ? null : format.timestamp(note.createdAt)],
    placeOf(sheet, visit),
    [t('received'), note.receivedAt && format.timestamp(note.receivedAt)],
    [t('driver'), note.driverName],
    [joined(t('trip'), t('vehicle')), joined(note.tripCode, plate)],
    [t('acceptance'), acceptanceOf(sheet, visit)],
  ];
};

const printStay = ({ paper, ofArrival, format }: Sheet, { note }: Visit): void =>
  facts(paper, stayFactsOf(note, { t: ofArrival, format, moment: format.timestamp }));

const printFactsBesideSignature = (sheet: Sheet, all: Fact[], signature: LoadedPicture): void => {
  const { paper } = sheet;
  const { page, y: top } = paper;
  printSignature(sheet, signature);
  const bottom = paper.y + GAP / 2;
  paper.y = top;
  facts(paper, all, 2);
  if (paper.page === page) paper.y = Math.max(paper.y, bottom);
};

const printRemarks = (sheet: Sheet, { note }: Visit): void => {
  const { paper, t } = sheet;
  const [ofRevision, ofStanding] = [revisionRemarkOf(note, sheet), standingRemarkOf(note, sheet)];
  const ofOffice = officeRemarkOf(note, sheet);
  const ofErasure = erasureRemarkOf(note, sheet);
  if (ofErasure) paragraph(paper, 'strong', ofErasure);
  if (ofOffice) paragraph(paper, 'body', ofOffice);
  if (ofRevision) paragraph(paper, 'strong', ofRevision);
  if (ofStanding) paragraph(paper, 'body', ofStanding);
  if (note.text) {
    paragraph(paper, 'small', t('text'));
    paragraph(paper, 'body', note.text);
  }
};

/** Who took the goods, for a visit whose page does not say so in its title. */
export const consigneeFacts = ({ t, taxId }: Sheet, visit: Visit): Fact[] => [
  [t('customer'), `${visit.customerName}\n${taxId(visit.customerTaxId)}`.trim()],
  [t('address'), visit.addressText],
];

/** What happened at a visit, who says so, and the signature. */
export const printNote = (
  sheet: Sheet,
  visit: Visit,
  pictures: readonly LoadedPicture[],
  firstFacts: Fact[] = [],
): void => {
  const { paper, term } = sheet;
  const { outcome, flag, enteredByOffice } = visit.note;
  band(
    paper,
    flag ? 'neutral' : statusTones[outcome],
    joined(
      term(`status.${outcome}`),
      enteredByOffice && sheet.ofCorrection('byOffice'),
      flag && term(`flag.${flag}`),
    ),
  );
  const all = [...firstFacts, ...factsOf(sheet, visit)];
  const signature = pictures.find(({ role }) => role === 'signature');
  if (signature) printFactsBesideSignature(sheet, all, signature);
  else facts(paper, all);
  printStay(sheet, visit);
  printRemarks(sheet, visit);
};
