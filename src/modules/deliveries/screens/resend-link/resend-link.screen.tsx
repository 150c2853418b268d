import type { Routes } from '../../../../navigation/routes';
import { FormScreen } from '../../../../shared/forms/form-screen.component';
import { TextField } from '../../../../shared/forms/text-field.component';
import { useText } from '../../../../shared/i18n/text.hook';
import { Banner } from '../../../../shared/ui/banner.component';
import { withTrip } from '../../../trips';
import { deliveriesText } from '../../deliveries.locales';
import { useResendLinkViewModel } from './resend-link.view-model';

export const ResendLinkScreen = withTrip<Routes['ResendLink']>(function ResendLink({
  trip,
  noteId,
}) {
  const t = useText(deliveriesText);
  const model = useResendLinkViewModel(trip, noteId);
  const { phone } = model;
  return (
    <FormScreen
      title={t('acceptance')}
      subtitle={model.customerName}
      saveLabel={t('sendLink')}
      submission={model}
    >
      <TextField
        control={model.form.control}
        name="phone"
        label={t('mobile')}
        hint={phone ? t('linkGoesTo', { phone }) : undefined}
        icon="call-outline"
        inputMode="tel"
      />
      <Banner tone="action" icon="information-circle-outline" text={t('resendHint')} />
    </FormScreen>
  );
});
