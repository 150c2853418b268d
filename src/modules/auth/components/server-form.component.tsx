import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useApp } from '../../../shared/app.context';
import { TextField } from '../../../shared/forms/text-field.component';
import { commonText } from '../../../shared/i18n/common.locales';
import { useText } from '../../../shared/i18n/text.hook';
import { Button } from '../../../shared/ui/button.component';
import { showToast } from '../../../shared/ui/toast.component';
import { authText } from '../auth.locales';
import { useHardwareBack } from '../hooks/hardware-back.hook';
import { chooseServer } from '../repositories/server.repository';

export const ServerForm = ({ onDone }: { onDone(): void }): ReactNode => {
  const t = useText(authText);
  const common = useText(commonText);
  const { session, device } = useApp();
  const { serverUrl } = session.connectionTo();
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { address: serverUrl },
  });
  useHardwareBack(onDone);

  const check = handleSubmit(async ({ address }) => {
    const problem = await chooseServer(session, address, device.facts.allowsPlainHttp);
    if (problem) setError('address', { message: problem });
    else onDone();
  });
  const save = (): Promise<unknown> =>
    check().catch(() => showToast(common('save.failed'), 'failed'));

  return (
    <>
      <TextField
        control={control}
        name="address"
        label={t('serverAddress')}
        hint={t('serverHint')}
        problemText={authText}
        icon="server-outline"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={save}
      />
      <Button label={t('checkAndSave')} busy={formState.isSubmitting} onPress={save} />
      <Button variant="plain" label={common('cancel')} onPress={onDone} />
    </>
  );
};
