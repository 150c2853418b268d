import type { JourneyType } from '@haulnote/contract/journey/journey.schema';
import type { Trip } from '@haulnote/contract/trips/trip.schema';
import { useRef, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { useWorkspace } from '../../../shared/app.context';
import { useStamp } from '../../../shared/forms/stamp.hook';
import { commonText } from '../../../shared/i18n/common.locales';
import { useText } from '../../../shared/i18n/text.hook';
import { showToast } from '../../../shared/ui/toast.component';

// The button turns into its opposite under the thumb, so a double tap would undo itself.
const DOUBLE_TAP_MS = 600;

interface QuickEvent {
  isSaving: boolean;
  log(type: JourneyType): Promise<void>;
}

/** Logs an event here and now, with no form. */
export const useQuickEvent = ({ id, code }: Trip): QuickEvent => {
  const common = useText(commonText);
  const { outbox, clock } = useWorkspace();
  const stamp = useStamp();
  const [isSaving, setIsSaving] = useState(false);
  const isTaken = useRef(false);

  const log = async (type: JourneyType): Promise<void> => {
    if (isTaken.current) return;
    isTaken.current = true;
    setIsSaving(true);
    const doubleTapOver = new Promise<void>(resolve => clock.after(DOUBLE_TAP_MS, resolve));
    const payload = { type, note: null, ...(await stamp()) };
    await outbox
      .save([{ id: uuid(), kind: 'journey_event', trip: { id, code }, payload }])
      .catch(() => showToast(common('save.failed'), 'failed'));
    await doubleTapOver;
    isTaken.current = false;
    setIsSaving(false);
  };
  return { isSaving, log };
};
