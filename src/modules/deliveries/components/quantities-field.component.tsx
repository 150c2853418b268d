import type { RevisionItem } from '@haulnote/contract/deliveries/revision.schema';
import { memo, useMemo, type ReactNode } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { fold } from '../../../core/fold.util';
import { TextField } from '../../../shared/forms/text-field.component';
import { useFormat, useNumberStyle, useText } from '../../../shared/i18n/text.hook';
import { FirstFew } from '../../../shared/ui/first-few.component';
import { deliveriesText } from '../deliveries.locales';
import type { NoteDraft } from '../draft/note-draft.interface';
import { typedQuantityOf } from '../draft/note-draft.rule';

interface QuantitiesFieldProps {
  form: UseFormReturn<NoteDraft>;
  items: RevisionItem[];
}

const SHORT_LIST = 10;

export const QuantitiesField = memo(
  ({ form: { control, getValues }, items }: QuantitiesFieldProps): ReactNode => {
    const t = useText(deliveriesText);
    const format = useFormat();
    const numberStyle = useNumberStyle();
    const finder = useForm({ defaultValues: { sought: '' } }).control;
    const sought = useWatch({ control: finder, name: 'sought' });
    const isLong = items.length > SHORT_LIST;

    // Changed items come first, so that none hides in a long list. They hold still while one is typed in.
    const listed = useMemo(() => {
      if (!isLong) return items;
      const typed = getValues('quantities');
      const words = fold(sought).split(/\s+/);
      const found = items.filter(({ description }) =>
        words.every(word => fold(description).includes(word)),
      );
      const changed = found.filter(item => typed[item.id] !== typedQuantityOf(item, numberStyle));
      return [...new Set([...changed, ...found])];
    }, [getValues, isLong, items, numberStyle, sought]);

    return (
      <>
        {isLong && (
          <TextField
            control={finder}
            name="sought"
            label={t('findItem')}
            hint={listed.length === 0 ? t('noItem') : undefined}
            icon="search-outline"
            autoCorrect={false}
          />
        )}
        <FirstFew count={SHORT_LIST}>
          {listed.map(({ id, description, quantity, unit }) => (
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
        </FirstFew>
      </>
    );
  },
);
