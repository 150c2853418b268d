import { palette } from '@haulnote/presentation/look/palette';
import { proofText } from '@haulnote/presentation/proof/proof.locales';
import { createFormat, LOCALES, type Format } from '@haulnote/presentation/text/format';
import { formatTaxId } from '@haulnote/presentation/text/identifiers';
import { termText } from '@haulnote/presentation/text/term.locales';
import { translator, type TranslateOf } from '@haulnote/presentation/text/translate';
import { LRUCache } from 'lru-cache';
import type { Letterhead } from '../proof.interface';
import { MARGIN, newPaper, pen, rule, WIDTH, type Paper } from './paper.util';
import type { PictureBudget } from './picture.util';

/** A document that is being drawn, with its words and formats. */
export interface Sheet {
  paper: Paper;
  t: TranslateOf<typeof proofText>;
  term: TranslateOf<typeof termText>;
  format: Format;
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
  const oneLine = { width: WIDTH, height: 16, ellipsis: true };
  let page = 0;
  paper.on('pageAdded', () => {
    const { height, margins } = paper.page;
    pen(paper, 'heading').text(carrier, MARGIN, 38, { ...oneLine, width: WIDTH * 0.68 });
    pen(paper, 'heading', palette.link).text(t('title'), MARGIN, 38, {
      ...oneLine,
      align: 'right',
    });
    rule(paper, 60);
    pen(paper, 'small')
      .text(issued, MARGIN, height - 42, oneLine)
      .text(t('page', { page: ++page }), MARGIN, height - 42, { ...oneLine, align: 'right' });
    // A long paragraph carries on from here.
    pen(paper, 'body').y = margins.top;
  });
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
    format: formats.memo(JSON.stringify({ language, currency, timeZone })),
    taxId: bare => formatTaxId(bare, country),
    budget,
  };
  framePages(sheet, letterhead);
  return sheet;
};
