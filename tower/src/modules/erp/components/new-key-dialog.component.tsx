import { KEY_ROLES, type KeyRole } from '@haulnote/contract/erp/company-key.route';
import { Button, Group, Stack, TextInput } from '@mantine/core';
import { useClipboard } from '@mantine/hooks';
import { useState, type ReactNode } from 'react';
import { useApiForm } from '../../../shared/forms/api-form.hook';
import { SelectField, TextField } from '../../../shared/forms/fields.component';
import { FormDialog } from '../../../shared/forms/form-dialog.component';
import { useText } from '../../../shared/i18n/text.hook';
import { Banner } from '../../../shared/ui/banner.component';
import { Dialog } from '../../../shared/ui/dialog.component';
import { erpText } from '../erp.locales';
import { keysRepository } from '../keys.repository';

/** Asks for a name, then shows the secret this once. */
export const NewKeyDialog = ({ onClose }: { onClose(): void }): ReactNode => {
  const t = useText(erpText);
  const clipboard = useClipboard();
  const [made, setMade] = useState<{ name: string; secret: string }>();
  const form = useApiForm({
    initial: { name: '', role: 'erp' as KeyRole },
    check: keysRepository.create.check,
    send: body => keysRepository.create.send({ body }),
    onDone: key => setMade(key),
  });

  if (!made) {
    return (
      <FormDialog title={t('add')} form={form} submitLabel={t('create')} onClose={onClose}>
        <TextField
          form={form}
          name="name"
          label={t('name')}
          description={t('nameHint')}
          data-autofocus
        />
        <SelectField
          form={form}
          name="role"
          label={t('role')}
          description={t(`roleHint.${form.watch('role')}`)}
          data={KEY_ROLES.map(value => ({ value, label: t(`role.${value}`) }))}
        />
      </FormDialog>
    );
  }
  return (
    <Dialog title={made.name} size="lg" closeOnClickOutside={false} onClose={onClose}>
      <Stack gap="sm">
        <Banner tone="unsent">{t('shownOnce')}</Banner>
        <TextInput
          readOnly
          data-autofocus
          label={t('key')}
          value={made.secret}
          styles={{ input: { fontFamily: 'var(--mantine-font-family-monospace)' } }}
          onFocus={({ target }) => target.select()}
        />
        <Group justify="flex-end" gap="xs" mt="xs">
          {/* Over plain HTTP a page has no clipboard. */}
          {window.isSecureContext && (
            <Button variant="default" onClick={() => clipboard.copy(made.secret)}>
              {t(clipboard.copied ? 'copied' : 'copy')}
            </Button>
          )}
          <Button onClick={onClose}>{t('done')}</Button>
        </Group>
      </Stack>
    </Dialog>
  );
};
