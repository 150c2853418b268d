import { Button, Group, Stack, Text, TextInput } from '@mantine/core';
import { useClipboard } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { useRequest } from '../../../shared/hooks/request.hook';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { Dialog } from '../../../shared/ui/dialog.component';
import { stopTrackingText } from '../stop-tracking.locales';
import { stopsRepository } from '../stops.repository';

/** The server keeps only a link's hash, so each press makes a new one. */
export const TrackingLinkButton = ({ stopId }: { stopId: string }): ReactNode => {
  const t = useText(stopTrackingText);
  const format = useFormat();
  const clipboard = useClipboard();
  const { data: link, mutate, reset, isPending } = useRequest(stopsRepository.createTrackingLink);
  return (
    <>
      <Button
        variant="default"
        size="xs"
        my="auto"
        loading={isPending}
        onClick={() => mutate({ params: { id: stopId } })}
      >
        {t('link')}
      </Button>
      {link && (
        <Dialog title={t('link')} size="lg" onClose={reset}>
          <Stack gap="sm">
            <Text>{t('linkHint')}</Text>
            <TextInput
              readOnly
              data-autofocus
              aria-label={t('link')}
              value={link.url}
              onFocus={({ target }) => target.select()}
            />
            <Text size="xs" c="dimmed">
              {t('expiry', { at: format.dateTime(link.expiresAt) })}
            </Text>
            <Group justify="flex-end" gap="xs">
              <Button variant="default" component="a" href={link.url} target="_blank">
                {t('open')}
              </Button>
              {/* Over plain HTTP a page has no clipboard. */}
              {window.isSecureContext && (
                <Button onClick={() => clipboard.copy(link.url)}>
                  {t(clipboard.copied ? 'copied' : 'copy')}
                </Button>
              )}
            </Group>
          </Stack>
        </Dialog>
      )}
    </>
  );
};
