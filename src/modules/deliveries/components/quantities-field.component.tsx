import type { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import { memo, type ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { Field } from '../../../shared/forms/field.component';
import { TextField } from '../../../shared/forms/text-field.component';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { Card } from '../../../shared/ui/card.component';
import { deliveriesText } from '../deliveries.locales';
import { itemsOfStop, type NoteDraft } from '../note-draft.rule';

interface QuantitiesFieldProps {
  control: Control<NoteDraft>;
  delivery: Delivery;
  problem?: string;
}

export const QuantitiesField = memo(
  ({ control, delivery, problem }: QuantitiesFieldProps): ReactNode => {
    const t = useText(deliveriesText);
    const format = useFormat();
    return (
      <Card>
        <Field label={t('quantities')} problem={problem} />
        {itemsOfStop(delivery).map(({ id, description, quantity, unit }) => (
          <TextField
            key={id}
            control={control}
            name={`quantities.${id}`}
            label={description}
            unit={t('ordered', { quantity: `${format.number(quantity)} ${unit}` })}
            inputMode="decimal"
            selectTextOnFocus
          />
        ))}
      </Card>
    );
  },
);
