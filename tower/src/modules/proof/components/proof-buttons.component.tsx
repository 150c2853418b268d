import { proofText } from '@haulnote/presentation/proof/proof.locales';
import { Button, type ButtonProps } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoDocumentTextOutline } from 'react-icons/io5';
import type { Download } from '../../../core/repository';
import { useDownload } from '../../../shared/hooks/download.hook';
import { useText } from '../../../shared/i18n/text.hook';
import type { Slots } from '../../../shared/module.interface';
import { proofRepository } from '../proof.repository';
import { ProofMenu } from './proof-menu.component';

const ProofButton = ({
  download,
  id,
  ...button
}: { download: Download; id: string } & ButtonProps): ReactNode => {
  const { mutate, isPending } = useDownload(download);
  return (
    <Button
      loading={isPending}
      onClick={() => mutate({ params: { id } })}
      variant="default"
      flex="none"
      leftSection={<IoDocumentTextOutline size={16} aria-hidden />}
      {...button}
    />
  );
};

export const TripProofButton = ({ trip }: Slots['tripActions']): ReactNode => {
  const t = useText(proofText);
  return (
    trip.deliveries.some(({ notes }) => notes.length > 0) && (
      <ProofButton download={proofRepository.ofTrip} id={trip.id}>
        {t('downloadTrip')}
      </ProofButton>
    )
  );
};

/** One click where there is one proof to give, and a menu where the stop's and an invoice's differ. */
export const DeliveryProofButton = ({ delivery }: Slots['deliveryActions']): ReactNode => {
  const t = useText(proofText);
  const { notes, invoices } = delivery;
  const [invoice] = invoices;
  if (notes.length === 0) return null;

  const button = { size: 'xs', children: t('download') };
  if (!invoice || notes.every(({ flag }) => flag))
    return <ProofButton download={proofRepository.ofStop} id={delivery.id} {...button} />;
  if (invoices.length === 1 && notes.every(({ flag }) => !flag))
    return <ProofButton download={proofRepository.ofInvoice} id={invoice.id} {...button} />;
  return <ProofMenu stop={delivery} />;
};
