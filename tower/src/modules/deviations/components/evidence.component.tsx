import { isLocated, NOWHERE } from '@haulnote/contract/core/place.util';
import type { DeviationDetail } from '@haulnote/contract/deviations/deviation.schema';
import { termText } from '@haulnote/presentation/text/term.locales';
import { Anchor, Box, Group, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { useFormat, useIdentifiers, useText } from '../../../shared/i18n/text.hook';
import { TypedText } from '../../../shared/ui/text.component';
import { MapView, type MapViewPin } from '../../map';
import { MediaThumb } from '../../media';
import { NoteProof } from '../../proof';
import { NoteCounts } from '../../stops';
import { deviationsText } from '../deviations.locales';

const ExpenseProof = ({
  expense,
}: {
  expense: NonNullable<DeviationDetail['expense']>;
}): ReactNode => {
  const t = useText(deviationsText);
  const term = useText(termText);
  const format = useFormat();
  const { receiptKey } = expense;
  return (
    <Group align="flex-start" wrap="nowrap">
      {receiptKey && (
        <MediaThumb storageKey={receiptKey} label={t('receipt')} width={132} height={176} />
      )}
      <Stack gap={2} flex={1}>
        <Anchor component={Link} to={`/expenses?expense=${expense.id}`}>
          {term(`category.${expense.category}`)} · {format.money(expense.amount, expense.currency)}
        </Anchor>
        <Text c="dimmed">
          {format.day(expense.date)} · {term(`review.${expense.reviewStatus}`)}
          {!receiptKey && ` · ${t('noReceipt')}`}
        </Text>
        <TypedText>{expense.note}</TypedText>
      </Stack>
    </Group>
  );
};

/** The record that a deviation is about, beside a map of where it was made. */
export const Evidence = ({ deviation }: { deviation: DeviationDetail }): ReactNode => {
  const t = useText(deviationsText);
  const term = useText(termText);
  const written = useIdentifiers();
  const { id, delivery, expense, journeyEvent, context } = deviation;
  const note =
    deviation.subject === 'note'
      ? delivery?.notes.find(candidate => candidate.id === deviation.subjectId)
      : delivery?.notes.findLast(({ tripId }) => tripId === deviation.tripId);
  const hasRecord = Boolean(delivery ?? expense ?? journeyEvent);

  const pins: MapViewPin[] = [];
  if (delivery && isLocated(delivery)) {
    const { lat, lng, sequence, customer } = delivery;
    pins.push({
      id: delivery.id,
      lat,
      lng,
      tone: 'action',
      text: delivery.tripId === deviation.tripId ? String(sequence) : '',
      label: customer.name,
    });
  }
  const place = note ?? journeyEvent ?? { ...NOWHERE, ...context };
  if (isLocated(place)) {
    const text = t(deviation.kind === 'silence' ? 'lastSeenHere' : 'recordedHere');
    pins.push({
      id,
      lat: place.lat,
      lng: place.lng,
      kind: 'vehicle',
      tone: 'occurrence',
      text,
      label: text,
    });
  }
  if (!hasRecord && pins.length === 0) return null;

  const hasCounts = note && (note.outcome === 'partial' || note.flag || note.missedEdit);

  return (
    <>
      <Group align="flex-start">
        {hasRecord && (
          <Stack gap="xs" flex="1 1 380px" miw={0}>
            {delivery && <Text c="dimmed">{written.address(delivery.addressText)}</Text>}
            {note && <NoteProof note={note} invoices={delivery?.invoices} />}
            {expense && <ExpenseProof expense={expense} />}
            {journeyEvent && <Text fw={700}>{term(`journey.${journeyEvent.type}`)}</Text>}
            <TypedText>{journeyEvent?.note}</TypedText>
          </Stack>
        )}
        {pins.length > 0 && (
          <Box flex="1 1 320px">
            <MapView label={t('map')} height={260} pins={pins} />
          </Box>
        )}
      </Group>
      {delivery && hasCounts && <NoteCounts stop={delivery} note={note} />}
    </>
  );
};
