import { Button, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useState, type ReactNode } from 'react';
import { IoMegaphoneOutline } from 'react-icons/io5';
import { v4 as uuid, v5 as namedUuid } from 'uuid';
import { useApiForm } from '../../../shared/forms/api-form.hook';
import { LongTextField } from '../../../shared/forms/fields.component';
import { FormDialog } from '../../../shared/forms/form-dialog.component';
import { useLiveQuery } from '../../../shared/hooks/live-query.hook';
import { useText } from '../../../shared/i18n/text.hook';
import { showToast } from '../../../shared/ui/toast.util';
import { chatText } from '../chat.locales';
import { chatRepository } from '../chat.repository';

const BroadcastDialog = ({ onClose }: { onClose(): void }): ReactNode => {
  const t = useText(chatText);
  const onRoad = useLiveQuery(chatRepository.fleet, {}).data?.tripsInProgress;
  const [dialogId] = useState(() => uuid());
  const form = useApiForm({
    initial: { body: '' },
    check: ({ body }) => chatRepository.broadcast.check({ id: dialogId, body }),
    // The same words get the same id, so a second try after a lost answer writes to nobody twice.
    send: ({ body }) =>
      chatRepository.broadcast.send({ body: { id: namedUuid(body, dialogId), body } }),
    onDone: ({ driverCount: count }) => {
      if (count === 0) return showToast(t('nobodyOnRoad'), 'failed');
      showToast(t('broadcastSent', { count }));
      onClose();
    },
  });
  return (
    <FormDialog title={t('broadcast')} form={form} submitLabel={t('sendToAll')} onClose={onClose}>
      {onRoad !== undefined && (
        <Text>{onRoad > 0 ? t('broadcastHint', { count: onRoad }) : t('nobodyOnRoad')}</Text>
      )}
      <LongTextField form={form} name="body" label={t('broadcastBody')} rows={4} data-autofocus />
    </FormDialog>
  );
};

export const BroadcastButton = (): ReactNode => {
  const t = useText(chatText);
  const [isOpen, { open, close }] = useDisclosure();
  return (
    <>
      <Button variant="default" leftSection={<IoMegaphoneOutline aria-hidden />} onClick={open}>
        {t('broadcast')}
      </Button>
      {isOpen && <BroadcastDialog onClose={close} />}
    </>
  );
};
