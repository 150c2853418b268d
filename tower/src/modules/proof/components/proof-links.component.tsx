import { urlOf, type Route } from '@haulnote/contract/core/route';
import { proofText } from '@haulnote/contract/proof/proof.locales';
import { getDeliveryProof, getTripProof } from '@haulnote/contract/proof/proof.route';
import { Button, type ButtonProps } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoDocumentTextOutline } from 'react-icons/io5';
import { useLanguage, useText } from '../../../shared/i18n/text.hook';
import type { Slots } from '../../../shared/module.interface';

const ProofLink = ({
  route,
  id,
  ...button
}: { route: Route; id: string } & ButtonProps): ReactNode => (
  <Button
    component="a"
    download
    href={urlOf(route, { params: { id }, query: { language: useLanguage() } })}
    variant="default"
    flex="none"
    leftSection={<IoDocumentTextOutline size={16} aria-hidden />}
    {...button}
  />
);

export const TripProofLink = ({ trip }: Slots['tripActions']): ReactNode => {
  const t = useText(proofText);
  return (
    trip.deliveries.some(({ notes }) => notes.length > 0) && (
      <ProofLink route={getTripProof} id={trip.id}>
        {t('downloadTrip')}
      </ProofLink>
    )
  );
};

export const DeliveryProofLink = ({ delivery }: Slots['deliveryActions']): ReactNode => {
  const t = useText(proofText);
  return (
    delivery.notes.length > 0 && (
      <ProofLink route={getDeliveryProof} id={delivery.id} size="xs">
        {t('download')}
      </ProofLink>
    )
  );
};
