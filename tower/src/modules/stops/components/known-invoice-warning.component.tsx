import { Anchor, Group } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Link } from 'react-router';
import { useLiveQuery } from '../../../shared/hooks/live-query.hook';
import { useSettledText } from '../../../shared/hooks/settled-text.hook';
import { useText } from '../../../shared/i18n/text.hook';
import { Banner } from '../../../shared/ui/banner.component';
import { pathOfStop } from '../stop-action.rule';
import { stopFormText } from '../stop-form.locales';
import type { StopForm } from '../stop-values.rule';
import { stopsRepository } from '../stops.repository';
import { StopPill } from './whereabouts.component';

const MOST_STOPS = 3;

/**
 * Names the stops that already carry a newly typed invoice. It refuses nothing, since goods do go out
 * again and two shippers can use one number.
 */
export const KnownInvoiceWarning = ({
  form,
  index,
}: {
  form: StopForm;
  index: number;
}): ReactNode => {
  const t = useText(stopFormText);
  const typed = useWatch({ control: form.control, name: `invoices.${index}.number` }) ?? '';
  const [storedNumber] = useState(typed);
  const number = useSettledText(typed);
  const isNew = number !== '' && number !== storedNumber;
  const { data, isPlaceholderData } = useLiveQuery(
    stopsRepository.list,
    { query: { invoice: number } },
    { enabled: isNew },
  );
  if (!isNew || isPlaceholderData) return null;
  return data?.rows
    .filter(({ returnReason, lateNoteId }) => returnReason !== 'dropped' || lateNoteId)
    .slice(0, MOST_STOPS)
    .map(stop => (
      <div key={stop.id} role="status">
        <Banner
          tone="unsent"
          action={
            <Group gap="sm" wrap="nowrap" flex="none">
              <StopPill stop={stop} />
              <Anchor
                component={Link}
                to={pathOfStop(stop)}
                target="_blank"
                c="inherit"
                underline="always"
              >
                {t('openKnownStop')}
              </Anchor>
            </Group>
          }
        >
          {t('knownInvoice', { number, name: stop.customerName })}
        </Banner>
      </div>
    ));
};
