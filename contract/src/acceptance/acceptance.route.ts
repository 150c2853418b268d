import * as v from 'valibot';
import { defineRoute } from '../core/route';
import { Done, IdParams } from '../core/value.schema';

const ANSWERS = ['accepted', 'declined'] as const;
export type ReceiverAnswer = (typeof ANSWERS)[number];

// The path is short because it travels in an SMS. Any token is let in, so that a mangled one gets a page.
const link = {
  path: '/a/:token',
  access: 'public',
  params: v.object({ token: v.string() }),
} as const;

export const showAcceptancePage = defineRoute({
  ...link,
  method: 'GET',
  summary: 'The receiver’s page. Opening it changes nothing',
});

export const answerAcceptance = defineRoute({
  ...link,
  method: 'POST',
  summary: 'Accept or decline a delivery, once, and return to the page',
  body: v.object({ answer: v.picklist(ANSWERS) }),
});

export const sendWithheldLink = defineRoute({
  method: 'POST',
  path: '/tower/api/delivery-notes/:id/acceptance',
  summary: 'Send the link of a late note that was made to stand, unless one is already out',
  access: 'operator',
  params: IdParams,
  reply: Done,
});
