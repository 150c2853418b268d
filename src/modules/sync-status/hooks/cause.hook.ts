import { describeProblem } from '@haulnote/presentation/text/problem.locales';
import { useText } from '../../../shared/i18n/text.hook';
import { isFailed } from '../../../store/outbox/item.rule';
import type { OutboxItem } from '../../../store/outbox/outbox.interface';
import { syncText } from '../sync.locales';

type CauseKey = Extract<keyof typeof syncText.en, `cause.${string}`>;

const isCauseKey = (key: string): key is CauseKey => key in syncText.en;

/** Why an item has not gone up, in words. Null while a fault may still be a brief one. */
export const useCause = (item: OutboxItem): string | null => {
  const t = useText(syncText);
  if (!item.lastError) return null;
  const { kind, code, fields = {} } = item.lastError;
  if (!isFailed(item) && code !== 'rate_limited') return null;

  const key = [`cause.${code}`, `cause.${kind}`].find(isCauseKey) ?? 'cause.rejected';
  const problems = new Set(Object.values(fields).map(problem => `${describeProblem(problem)}.`));
  const outlook = item.state === 'queued' ? [t('keepsTrying')] : [];
  return [t(key, { count: item.attempts }), ...problems, ...outlook].join(' ');
};
