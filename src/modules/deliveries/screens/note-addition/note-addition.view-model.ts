import { invoicesOfNote } from '@haulnote/contract/deliveries/delivery.rule';
import { receivedInvoices } from '@haulnote/contract/deliveries/invoice-result.rule';
import { useNavigation } from '@react-navigation/native';
import { isoNow } from '../../../../core/clock';
import { useWorkspace } from '../../../../shared/app.context';
import { useRecordForm, type RecordForm } from '../../../../shared/forms/record-form.hook';
import type { OptionalTrip } from '../../../trips';
import { toAdditionItems } from '../../draft/draft-items.rule';
import type { AdditionDraft } from '../../draft/note-draft.interface';

export const useNoteAdditionViewModel = (
  { trip, tripLabel }: OptionalTrip,
  noteId: string,
): RecordForm<AdditionDraft> => {
  const { outbox, clock } = useWorkspace();

  const blank = (): Omit<AdditionDraft, 'id'> => {
    const stop = trip?.deliveries.find(({ notes }) => notes.some(({ id }) => id === noteId));
    const note = stop?.notes.find(({ id }) => id === noteId);
    const received = stop && note ? receivedInvoices(invoicesOfNote(stop, note), note) : [];
    // The stubs that are missing are asked for first. Any other can be taken again.
    const invoices = [
      ...received.filter(({ stubKey }) => !stubKey),
      ...received.filter(({ stubKey }) => stubKey),
    ];
    return {
      trip: tripLabel,
      noteId,
      customerName: stop?.customer.name ?? '',
      invoices: invoices.map(({ id, number, shipper }) => ({ id, number, shipper })),
      photos: [],
      stubs: [],
      awaitedStubId: null,
    };
  };

  return useRecordForm<AdditionDraft>({
    draftKey: `addition/${noteId}`,
    blank,
    check: ({ photos, stubs }) => ({
      ...(photos.length + stubs.length === 0 && { photos: 'nothing_added' }),
    }),
    save: draft => outbox.save(toAdditionItems(draft, isoNow(clock))),
    onSaved: useNavigation().goBack,
  });
};
