import type { InvoiceStage } from '@haulnote/contract/invoices/invoice.rule';
import type { InvoiceSummary } from '@haulnote/contract/invoices/invoice.schema';
import { invoiceText } from '@haulnote/presentation/invoices/invoice.locales';
import { Anchor, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useText } from '../../../shared/i18n/text.hook';
import { statusTones, type Tone } from '../../../shared/theme';
import { Pill } from '../../../shared/ui/pill.component';
import { mediaRepository } from '../../media';
import { invoicesText } from '../invoices.locales';

const TONES: Record<InvoiceStage, Tone> = {
  ...statusTones,
  returned: 'neutral',
  withdrawn: 'neutral',
  unconfirmed: 'occurrence',
};

export const StagePill = ({ stage }: { stage: InvoiceStage }): ReactNode => (
  <Pill tone={TONES[stage]}>{useText(invoiceText)(`state.${stage}`)}</Pill>
);

/** A missing stub stands out only where it is required. */
export const StubMark = ({
  invoice: { number, stubKey, lacksStub, stubRequired },
}: {
  invoice: InvoiceSummary;
}): ReactNode => {
  const t = useText(invoicesText);
  if (stubKey)
    return (
      <Anchor
        href={mediaRepository.urlOf(stubKey)}
        target="_blank"
        aria-label={t('viewStubOf', { number })}
      >
        {t('viewStub')}
      </Anchor>
    );
  return lacksStub && stubRequired ? (
    <Pill tone="unsent">{t('missing')}</Pill>
  ) : (
    <Text c="dimmed">—</Text>
  );
};
