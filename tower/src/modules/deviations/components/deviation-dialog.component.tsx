import { checkComment, needsComment } from '@haulnote/contract/deviations/severity.rule';
import { Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { useApiForm } from '../../../shared/forms/api-form.hook';
import { LongTextField } from '../../../shared/forms/fields.component';
import { useLiveQuery } from '../../../shared/hooks/live-query.hook';
import { useText } from '../../../shared/i18n/text.hook';
import { Banner } from '../../../shared/ui/banner.component';
import { Dialog, DialogButtons } from '../../../shared/ui/dialog.component';
import { Loaded } from '../../../shared/ui/loaded.component';
import { showToast } from '../../../shared/ui/toast.util';
import { deviationsText } from '../deviations.locales';
import { deviationsRepository } from '../deviations.repository';
import { kindText } from '../kind.locales';
import { DeviationFacts } from './deviation-facts.component';

/** A deviation with its evidence and, while it is open, the form that closes it. */
export const DeviationDialog = ({ id, onClose }: { id: string; onClose(): void }): ReactNode => {
  const t = useText(deviationsText);
  const kind = useText(kindText);
  const query = useLiveQuery(deviationsRepository.one, { params: { id } });
  const isCommentNeeded = query.data !== undefined && needsComment(query.data);
  const form = useApiForm({
    initial: { comment: '' },
    text: deviationsText,
    check: values => checkComment(values, isCommentNeeded),
    send: body => deviationsRepository.close.send({ params: { id }, body }),
    onDone: () => {
      showToast(t('wasClosed'));
      onClose();
    },
  });
  const isUntouched = !form.formState.isDirty;

  return (
    <Dialog
      title={query.data ? kind(`title.${query.data.kind}`) : t('deviation')}
      size={860}
      isUnsaved={form.isUnsaved}
      onClose={onClose}
    >
      <Loaded query={query}>
        {deviation => (
          <Stack gap="sm">
            <DeviationFacts deviation={deviation} onLeave={() => form.isUnsaved() || onClose()} />
            {/* A comment that is being typed stays when someone else closes first. */}
            {!(deviation.closedAt && isUntouched) && (
              <>
                <LongTextField
                  form={form}
                  name="comment"
                  label={t(isCommentNeeded ? 'comment' : 'optionalComment')}
                  rows={2}
                />
                {form.refusal && <Banner tone="failed">{form.refusal}</Banner>}
                <DialogButtons
                  label={t('close')}
                  isBusy={form.isSending}
                  onConfirm={form.submit}
                  onCancel={onClose}
                />
              </>
            )}
          </Stack>
        )}
      </Loaded>
    </Dialog>
  );
};
