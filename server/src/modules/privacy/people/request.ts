import { randomUUID } from 'node:crypto';
import type { PersonRef } from '@haulnote/contract/privacy/privacy.schema';
import type { Actor } from '../../../core/access/actors';

/** An administrator acts on a person's request. */
export interface PersonRequest {
  actor: Actor;
  person: PersonRef;
}

/** What the audit trail calls one export or erasure. Nothing in it leads back to the person. */
export const newReference = (): { subjectId: string; subjectLabel: string } => {
  const subjectId = randomUUID();
  return { subjectId, subjectLabel: subjectId.slice(0, 8).toUpperCase() };
};
