import { conversationText } from '@haulnote/presentation/chat/chat.locales';
import { ActionIcon, Button, CloseButton, FileButton, Group, Stack, Textarea } from '@mantine/core';
import { useRef, type KeyboardEvent, type ReactNode } from 'react';
import { IoImageOutline, IoSend } from 'react-icons/io5';
import { useText } from '../../../shared/i18n/text.hook';
import { Banner } from '../../../shared/ui/banner.component';
import { MediaThumb } from '../../media';
import { chatText } from '../chat.locales';
import type { QueuedReply } from '../hooks/reply-queue.hook';
import { useReply } from '../hooks/reply.hook';

interface ReplyBoxProps {
  driverId: string;
  onSend(reply: QueuedReply): void;
}

export const ReplyBox = ({ driverId, onSend }: ReplyBoxProps): ReactNode => {
  const t = useText(chatText);
  const shared = useText(conversationText);
  const forgetFile = useRef<() => void>(null);
  const box = useRef<HTMLTextAreaElement>(null);
  const { draft, problem, canSend, isAttaching, edit, attach, send } = useReply(driverId, onSend);

  const sendOnEnter = (event: KeyboardEvent): void => {
    if (event.key !== 'Enter' || event.shiftKey || event.nativeEvent.isComposing) return;
    event.preventDefault();
    send();
  };

  const sendAndWriteOn = (): void => {
    send();
    box.current?.focus();
  };

  const attachChosen = (file: File | null): void => {
    attach(file);
    forgetFile.current?.();
  };

  return (
    <Stack gap="xs" p="sm">
      {problem && <Banner tone="failed">{problem}</Banner>}
      {draft.mediaKey && (
        <Group gap={4} align="flex-start">
          <MediaThumb storageKey={draft.mediaKey} label={shared('photo')} height={64} />
          <CloseButton
            aria-label={shared('removePhoto')}
            onClick={() => edit({ mediaKey: null })}
          />
        </Group>
      )}
      <Group gap="xs" align="flex-end" wrap="nowrap">
        <FileButton accept="image/*" resetRef={forgetFile} onChange={attachChosen}>
          {props => (
            <ActionIcon
              {...props}
              variant="default"
              size="input-sm"
              aria-label={t('attach')}
              loading={isAttaching}
            >
              <IoImageOutline size={18} />
            </ActionIcon>
          )}
        </FileButton>
        <Textarea
          ref={box}
          autoFocus
          autosize
          maxRows={6}
          flex={1}
          aria-label={shared('message')}
          placeholder={t('keysHint')}
          value={draft.body}
          onChange={({ target }) => edit({ body: target.value })}
          onKeyDown={sendOnEnter}
          // A spreadsheet copies a picture of its cells beside their text.
          onPaste={({ clipboardData }) =>
            clipboardData.getData('text') || attach(clipboardData.files[0])
          }
        />
        <Button rightSection={<IoSend aria-hidden />} disabled={!canSend} onClick={sendAndWriteOn}>
          {shared('send')}
        </Button>
      </Group>
    </Stack>
  );
};
