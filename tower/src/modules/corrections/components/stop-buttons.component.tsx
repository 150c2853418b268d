import { displacedNoteOf } from '@haulnote/contract/corrections/correction.rule';
import { needsVisit, resolvingNoteOf } from '@haulnote/contract/deliveries/delivery.rule';
import type { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import { receivedInvoices } from '@haulnote/contract/deliveries/invoice-result.rule';
import { Button } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useText } from '../../../shared/i18n/text.hook';
import type { Slots } from '../../../shared/module.interface';
import { correctionsText } from '../corrections.locales';
import { NoteDialog } from './note-dialog.component';
import { ReplaceDialog } from './replace-dialog.component';
import { StubDialog } from './stub-dialog.component';

const DIALOGS = { note: NoteDialog, replace: ReplaceDialog, stub: StubDialog };

type StopCorrection = keyof typeof DIALOGS;

const correctionsFor = (stop: Delivery): StopCorrection[] => {
  const note = resolvingNoteOf(stop);
  if (!note) return needsVisit(stop) ? ['note'] : [];
  const offered: StopCorrection[] = displacedNoteOf(stop) ? ['replace'] : [];
  return receivedInvoices(stop.invoices, note).length > 0 ? [...offered, 'stub'] : offered;
};

export const StopCorrectionButtons = ({ delivery }: Slots['deliveryActions']): ReactNode => {
  const t = useText(correctionsText);
  // The stop as it was when the dialog opened, so that the server can tell if it has changed since.
  const [opened, open] = useState<{ action: StopCorrection; stop: Delivery } | null>(null);
  const Dialog = opened && DIALOGS[opened.action];
  return (
    <>
      {correctionsFor(delivery).map(action => (
        <Button
          key={action}
          size="xs"
          flex="none"
          variant={action === 'replace' ? 'default' : 'subtle'}
          onClick={() => open({ action, stop: delivery })}
        >
          {t(`action.${action}`)}
        </Button>
      ))}
      {Dialog && <Dialog stop={opened.stop} onClose={() => open(null)} />}
    </>
  );
};
