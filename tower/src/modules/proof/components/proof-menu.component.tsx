import { resolvingNoteOf } from '@haulnote/contract/deliveries/delivery.rule';
import type { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import { invoicesWithSharedStub } from '@haulnote/contract/proof/note-files.rule';
import { proofText } from '@haulnote/presentation/proof/proof.locales';
import { Button, Menu, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoChevronDown, IoDocumentTextOutline } from 'react-icons/io5';
import { useDownload } from '../../../shared/hooks/download.hook';
import { useText } from '../../../shared/i18n/text.hook';
import { tones } from '../../../shared/theme';
import { useHasSeveralShippers } from '../../shippers';
import { proofRepository } from '../proof.repository';

/** Offers the proof of a whole stop, and that of each of its invoices. */
export const ProofMenu = ({ stop }: { stop: Delivery }): ReactNode => {
  const t = useText(proofText);
  const ofStop = useDownload(proofRepository.ofStop);
  const ofInvoice = useDownload(proofRepository.ofInvoice);
  const note = resolvingNoteOf(stop);
  const hasSeveralShippers = useHasSeveralShippers();
  const areShippersNamed = stop.invoices.every(({ shipper }) => shipper);
  const withSharedStub = note
    ? invoicesWithSharedStub(stop.invoices, note, hasSeveralShippers)
    : [];

  return (
    <Menu position="bottom-end" shadow="md" width={420} withInitialFocusPlaceholder={false}>
      <Menu.Target>
        <Button
          variant="default"
          size="xs"
          flex="none"
          loading={ofStop.isPending || ofInvoice.isPending}
          leftSection={<IoDocumentTextOutline size={16} aria-hidden />}
          rightSection={<IoChevronDown aria-hidden />}
        >
          {t('download')}
        </Button>
      </Menu.Target>
      <Menu.Dropdown mah="50vh" maw="calc(100vw - 16px)" style={{ overflowY: 'auto' }}>
        <Menu.Item onClick={() => ofStop.mutate({ params: { id: stop.id } })}>
          {t('wholeStop')}
        </Menu.Item>
        <Menu.Divider />
        <Menu.Label>{t('forShipper')}</Menu.Label>
        {stop.invoices.map(invoice => (
          <Menu.Item
            key={invoice.id}
            onClick={() => ofInvoice.mutate({ params: { id: invoice.id } })}
          >
            {[t('invoice', { number: invoice.number }), invoice.shipper?.name]
              .filter(Boolean)
              .join(' · ')}
            {withSharedStub.includes(invoice) && (
              <Text size="xs" c={tones.occurrence.ink}>
                {t(areShippersNamed ? 'stubShared' : 'stubSharedUnnamed')}
              </Text>
            )}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
};
