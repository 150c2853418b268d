import { toMobileNumber } from '@haulnote/contract/deliveries/phone.rule';
import type { Trip } from '@haulnote/contract/trips/trip.schema';
import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useWorkspace } from '../../../../shared/app.context';
import { useRecordForm, type RecordForm } from '../../../../shared/forms/record-form.hook';
import { useAppSelector } from '../../../../store/store.hook';
import { selectProfile } from '../../../catalog';
import { requestNewLink } from '../../link-request.service';

interface ResendValues {
  id: string;
  phone: string;
}

interface ResendLinkViewModel extends RecordForm<ResendValues> {
  customerName: string | undefined;
  /** The typed number in E.164, once it is a real one. */
  phone: string | null;
}

export const useResendLinkViewModel = (trip: Trip, noteId: string): ResendLinkViewModel => {
  const workspace = useWorkspace();
  const country = useAppSelector(state => selectProfile(state)?.company.country ?? '');
  const delivery = trip.deliveries.find(({ notes }) => notes.some(({ id }) => id === noteId));
  const customerName = delivery?.customer.name;

  const recordForm = useRecordForm<ResendValues>({
    draftKey: `acceptance/${noteId}`,
    blank: () => ({
      phone: delivery?.notes.find(({ id }) => id === noteId)?.acceptancePhone ?? '',
    }),
    check: ({ phone }) => ({ ...(!toMobileNumber(phone, country) && { phone: 'not_a_phone' }) }),
    save: ({ id, phone }) =>
      requestNewLink(workspace, {
        id,
        kind: 'acceptance',
        trip: { id: trip.id, code: trip.code },
        customerName,
        payload: { noteId, phone: toMobileNumber(phone, country) ?? phone },
      }),
    onSaved: useNavigation().goBack,
  });
  return {
    ...recordForm,
    customerName,
    phone: toMobileNumber(useWatch({ control: recordForm.form.control, name: 'phone' }), country),
  };
};
