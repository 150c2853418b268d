import { findProblems, hasProblems, type Problems } from '@haulnote/contract/core/problem';
import { checkNote } from '@haulnote/contract/deliveries/note.rule';
import { NewNote } from '@haulnote/contract/deliveries/note.schema';
import { toMobileNumber } from '@haulnote/contract/deliveries/phone.rule';
import * as v from 'valibot';
import { attachmentsOfDraft } from './draft-items.rule';
import {
  hasStub,
  receivedIdsOf,
  resultsOfDraft,
  stubsOfInvoices,
  type DraftResult,
} from './draft-results.rule';
import type { NoteDraft, NoteSetting } from './note-draft.interface';
import { asksAcceptance, isByInvoice, offeredOccurrence } from './note-draft.rule';

const FreeText = v.pick(NewNote, ['text', 'receiverName', 'receiverDoc']);

const isSigned = (draft: NoteDraft, results: DraftResult[], setting: NoteSetting): boolean => {
  const receivedIds = receivedIdsOf(results);
  const hasEveryStub = receivedIds.length > 0 && receivedIds.every(id => hasStub(draft.stubs, id));
  return draft.signature !== null || (setting.stubIsSignature === true && hasEveryStub);
};

const checkCounts = (draft: NoteDraft, results: DraftResult[]): Problems => {
  const problems: Problems = Object.assign({}, ...results.map(result => result.problems));
  const isWhole = results.every(({ outcome }) => outcome === 'delivered');
  if (draft.outcome !== 'partial' || draft.isRevisionLost || !isWhole || hasProblems(problems))
    return problems;
  return {
    'quantities.all': isByInvoice(draft) ? 'refusal_or_shortfall_required' : 'shortfall_required',
  };
};

const checkOccurrencesAndProof = (
  draft: NoteDraft,
  results: DraftResult[],
  setting: NoteSetting,
): Problems => {
  const problems: Problems = {};
  const invoiceOccurrences = results.flatMap(({ id, outcome, occurrenceCode }) => {
    if (outcome === null || occurrenceCode === null) return [];
    const offered = offeredOccurrence(occurrenceCode, outcome, setting);
    if (!offered) problems[`invoiceOccurrences.${id}`] = 'occurrence_required';
    return [offered];
  });
  const hasOwnOccurrence = !isByInvoice(draft);
  const occurrence = hasOwnOccurrence
    ? offeredOccurrence(draft.occurrenceCode, draft.outcome, setting)
    : null;
  const ofNote = checkNote({
    outcome: draft.outcome,
    occurrence,
    invoiceOccurrences,
    attachments: attachmentsOfDraft(draft),
    isSigned: isSigned(draft, results, setting),
    isAcceptanceRequested: asksAcceptance(draft),
  });
  const isChosenUnseen = draft.occurrenceCode !== '' && !occurrence;
  if (hasOwnOccurrence && (ofNote.occurrenceCode || isChosenUnseen))
    problems.occurrenceCode = 'occurrence_required';
  if (ofNote.attachments) problems.photos = ofNote.attachments;
  if (ofNote.signatureKey)
    problems.signature = setting.stubIsSignature ? 'proof_or_stubs_required' : ofNote.signatureKey;
  return problems;
};

const checkStubs = (
  { revision, stubs }: NoteDraft,
  results: DraftResult[],
  { stubRequiredIds = [] }: NoteSetting,
): Problems => {
  const receivedIds = receivedIdsOf(results);
  const numbers = revision.invoices
    .filter(
      ({ id }) => stubRequiredIds.includes(id) && receivedIds.includes(id) && !hasStub(stubs, id),
    )
    .map(({ number }) => number);
  return numbers.length > 0 ? { stubs: `stub_required:${numbers.join(', ')}` } : {};
};

export const checkDraft = (draft: NoteDraft, setting: NoteSetting): Problems => {
  const results = resultsOfDraft(draft, setting.numberStyle);
  return {
    ...findProblems(FreeText, draft),
    ...checkCounts(draft, results),
    ...checkOccurrencesAndProof(draft, results, setting),
    ...checkStubs(draft, results, setting),
    ...(asksAcceptance(draft) &&
      !toMobileNumber(draft.phone, setting.country) && { phone: 'not_a_phone' }),
  };
};

export type Doubt = 'nothingDelivered' | 'unsigned' | 'dropsSignature' | 'dropsStub';

/** What the driver is asked about before a valid draft is saved. */
export const doubtsAbout = (draft: NoteDraft, setting: NoteSetting): Doubt[] => {
  const results = resultsOfDraft(draft, setting.numberStyle);
  const receivedIds = receivedIdsOf(results);
  const doubts: Doubt[] = [];
  if (draft.outcome === 'partial') {
    if (results.length > 0 && receivedIds.length === 0) doubts.push('nothingDelivered');
    else if (!isSigned(draft, results, setting) && !asksAcceptance(draft)) doubts.push('unsigned');
  }
  if (draft.outcome === 'attempted' && draft.signature) doubts.push('dropsSignature');
  if (stubsOfInvoices(draft.stubs, receivedIds).length < draft.stubs.length)
    doubts.push('dropsStub');
  return doubts;
};
