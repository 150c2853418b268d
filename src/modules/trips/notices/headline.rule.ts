import type { TextBundle, Translate } from '@haulnote/presentation/text/translate';
import type { noticeText } from './notice.locales';
import type { StopNews } from './stop-news.rule';

type Words = typeof noticeText extends TextBundle<infer Key> ? Translate<Key> : never;

export const titleOf = (news: readonly StopNews[], t: Words): string => {
  const [kind, otherKind] = new Set(news.map(each => each.kind));
  return t(!kind || otherKind ? 'title.mixed' : `title.${kind}`, { count: news.length });
};

/** One line for all of a trip's news, with the customer and the reason where there is only one. */
export const headlineOf = (news: readonly StopNews[], t: Words): string => {
  const [first, second] = news;
  const [reason, otherReason] = new Set(news.map(({ reasons }) => reasons.join(' · ')));
  const what = first && !second ? `${titleOf(news, t)}: ${first.customerName}` : titleOf(news, t);
  return reason && otherReason === undefined ? `${what}\n${t('reason', { reason })}` : what;
};
