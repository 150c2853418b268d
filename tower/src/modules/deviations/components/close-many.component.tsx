import { groupBy } from '@haulnote/contract/core/group-by.util';
import type { Deviation } from '@haulnote/contract/deviations/deviation.schema';
import { checkComment, needsComment } from '@haulnote/contract/deviations/severity.rule';
import { Group, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useApiForm } from '../../../shared/forms/api-form.hook';
import { LongTextField } from '../../../shared/forms/fields.component';
import { FormDialog } from '../../../shared/forms/form-dialog.component';
import { useText } from '../../../shared/i18n/text.hook';
import { Pill } from '../../../shared/ui/pill.component';
import { showToast } from '../../../shared/ui/toast.util';
import { deviationsText } from '../deviations.locales';
import { deviationsRepository } from '../deviations.repository';
import { kindText } from '../kind.locales';

interface CloseManyProps {
  deviations: Deviation[];
  onClose(): void;
}

export const CloseManyDialog = ({ deviations, onClose }: CloseManyProps): ReactNode => {
  const t = useText(deviationsText);
  const kindName = useText(kindText);
  const count = deviations.length;
  const isCommentNeeded = deviations.some(needsComment);
  const form = useApiForm({
    initial: { comment: '' },
    check: values => checkComment(values, isCommentNeeded),
    send: ({ comment }) =>
      deviationsRepository.closeMany.send({
        body: { deviations: deviations.map(({ id }) => ({ id })), comment },
      }),
    onDone: () => {
      showToast(t('closedMany', { count }));
      onClose();
    },
  });
  const title = t('closeMany', { count });

  return (
    <FormDialog title={title} submitLabel={title} form={form} onClose={onClose}>
      <Stack gap={6}>
        {[...groupBy(deviations, ({ kind }) => kind)].map(([kind, { length }]) => (
          <Group key={kind} gap="xs">
            <Text flex={1}>
              {length} × {kindName(`title.${kind}`)}
            </Text>
            {needsComment({ kind }) && <Pill tone="occurrence">{t('needsComment')}</Pill>}
          </Group>
        ))}
      </Stack>
      <LongTextField
        form={form}
        name="comment"
        label={t(isCommentNeeded ? 'comment' : 'optionalComment')}
        rows={2}
      />
    </FormDialog>
  );
};
