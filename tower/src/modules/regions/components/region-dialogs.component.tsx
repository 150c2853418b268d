import type { Region } from '@haulnote/contract/map/region.schema';
import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { FieldConflicts } from '../../../shared/forms/conflict-notice.component';
import { TextField } from '../../../shared/forms/fields.component';
import { FormDialog } from '../../../shared/forms/form-dialog.component';
import { useRequest } from '../../../shared/hooks/request.hook';
import { commonText } from '../../../shared/i18n/common.locales';
import { useText } from '../../../shared/i18n/text.hook';
import { useRowForm } from '../../../shared/lists/row-form.hook';
import { ConfirmDialog } from '../../../shared/ui/dialog.component';
import { regionsText } from '../regions.locales';
import { regionsRepository } from '../regions.repository';

interface RegionDialogProps {
  region: Region;
  onClose(): void;
}

export const RenameRegionDialog = ({ region, onClose }: RegionDialogProps): ReactNode => {
  const t = useText(regionsText);
  const form = useRowForm({
    row: region,
    onClose,
    text: regionsText,
    write: regionsRepository.rename,
    initial: { name: region.name },
  });
  return (
    <FormDialog title={t('rename')} form={form} onClose={onClose}>
      <TextField form={form} name="name" label={t('name')} autoComplete="off" data-autofocus />
      <FieldConflicts form={form} />
    </FormDialog>
  );
};

export const RemoveRegionDialog = ({ region, onClose }: RegionDialogProps): ReactNode => {
  const t = useText(regionsText);
  const common = useText(commonText);
  const remove = useRequest(regionsRepository.remove, { onDone: onClose });
  return (
    <ConfirmDialog
      title={t('removeNamed', { name: region.name })}
      label={common('remove')}
      tone="failed"
      isBusy={remove.isPending}
      onConfirm={() => remove.mutate({ params: { id: region.id } })}
      onCancel={onClose}
    >
      <Text>{t('removeHint')}</Text>
    </ConfirmDialog>
  );
};
