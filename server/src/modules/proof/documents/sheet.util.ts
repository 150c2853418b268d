import { arrivalText } from '@haulnote/presentation/arrivals/arrival.locales';
import { correctionText } from '@haulnote/presentation/corrections/correction.locales';
import { proofText } from '@haulnote/presentation/proof/proof.locales';
import { createFormat, LOCALES, type Format } from '@haulnote/presentation/text/format';
import { formatTaxId } from '@haulnote/presentation/text/identifiers';
import { termText } from '@haulnote/presentation/text/term.locales';
import { translator, type TranslateOf } from '@haulnote/presentation/text/translate';
import { LRUCache } from 'lru-cache';
import type { Letterhead } from '../proof.interface';
import { newPaper, printFrame, type Paper } from '../../../shared/paper.util';
import type { PictureBudget } from './picture.util';

/** A document that is being drawn, with its words and formats. */
export interface Sheet {
  paper: Paper;
  t: TranslateOf<typeof proofText>;
  term: TranslateOf<typeof termText>;
  ofCorrection: TranslateOf<typeof correctionText>;
  format: Format;
  ofArrival: TranslateOf<typeof arrivalText>;
  taxId(bare: string): string;
  budget: PictureBudget;
}

// Building the formatters takes longer than drawing a page.
const formats = new LRUCache<string, Format>({
  max: 50,
  memoMethod: settings => createFormat(JSON.parse(settings)),
});

const framePages = ({ paper, t, format }: Sheet, { carrier, issuedAt }: Letterhead): void => {
  const issued = t('issued', { at: format.timestamp(issuedAt) });
  let page = 0;
  paper.on('pageAdded', () =>
    printFrame(paper, {
      carrier,
      title: t('title'),
      footer: [issued, t('page', { page: ++page })],
    }),
  );
};

export const newSheet = (letterhead: Letterhead, budget: PictureBudget): Sheet => {
  const { language, currency, timeZone, country, carrier } = letterhead;
  const t = translator(proofText, language);
  const sheet: Sheet = {
    paper: newPaper({
      lang: LOCALES[language],
      info: { Title: t('title'), Author: carrier, Creator: 'Haulnote' },
    }),
    t,
    term: translator(termText, language),
    ofCorrection: translator(correctionText, language),
    format: formats.memo(JSON.stringify({ language, currency, timeZone })),
    ofArrival: translator(arrivalText, language),
    taxId: bare => formatTaxId(bare, country),
    budget,
  };
  framePages(sheet, letterhead);
  return sheet;
};
