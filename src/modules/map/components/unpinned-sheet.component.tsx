import type { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import type { ReactNode } from 'react';
import { useText } from '../../../shared/i18n/text.hook';
import { Row, RowGroup } from '../../../shared/ui/row.component';
import { Sheet } from '../../../shared/ui/sheet.component';
import { deliveriesMapText } from '../map.locales';

interface UnpinnedSheetProps {
  stops: Delivery[];
  onOpen(deliveryId: string): void;
  onClose(): void;
}

export const UnpinnedSheet = ({ stops, onOpen, onClose }: UnpinnedSheetProps): ReactNode => {
  const t = useText(deliveriesMapText);
  return (
    <Sheet title={t('unpinned', { count: stops.length })} onClose={onClose}>
      <RowGroup>
        {stops.map(({ id, sequence, customer, addressText }) => (
          <Row
            key={id}
            icon="cube-outline"
            label={addressText}
            value={`${sequence}. ${customer.name}`}
            onPress={() => onOpen(id)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
};
