import { LIMITS } from '@haulnote/contract/core/limits';
import { findProblems } from '@haulnote/contract/core/problem';
import { InvitationAnswer } from '@haulnote/contract/invitations/own-invitation.route';
import { problemResolver } from '@haulnote/presentation/forms/problem.resolver';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { TextField } from '../../../shared/forms/text-field.component';
import { useText } from '../../../shared/i18n/text.hook';
import { layout } from '../../../shared/theme';
import { Button } from '../../../shared/ui/button.component';
import { Card } from '../../../shared/ui/card.component';
import { Text } from '../../../shared/ui/text.component';
import { authText } from '../auth.locales';
import { invitationText } from '../invitation.locales';
import type { CheckedInvitation } from '../repositories/invitation.repository';
import { StepHeading } from './step-heading.component';

interface AcceptFormProps {
  invitation: CheckedInvitation;
  refusal: ReactNode;
  onAccept(password?: string): Promise<void>;
}

export const AcceptForm = ({ invitation, refusal, onAccept }: AcceptFormProps): ReactNode => {
  const t = useText(invitationText);
  const auth = useText(authText);
  const { carrier, name, email } = invitation.invitee;
  const passwordOf = (typed: string): string | undefined => (email ? typed : undefined);
  const { control, handleSubmit, formState } = useForm<{ password: string }>({
    defaultValues: { password: '' },
    resolver: problemResolver(({ password }) =>
      findProblems(InvitationAnswer, { ...invitation.claim, password: passwordOf(password) }),
    ),
  });
  const accept = handleSubmit(({ password }) => onAccept(passwordOf(password)));

  return (
    <>
      <StepHeading icon="business-outline" title={carrier}>
        {invitation.serverUrl.split('/')[2]}
      </StepHeading>
      <Card style={layout.stack}>
        <Text variant="title">{t('hello', { name })}</Text>
        <Text>{email ? t('nextTime', { email }) : t('nextTimeInvitation')}</Text>
      </Card>
      {email ? (
        <TextField
          control={control}
          name="password"
          label={t('choosePassword')}
          hint={t('passwordHint', { least: LIMITS.passwordMin })}
          icon="lock-closed-outline"
          secret
          autoComplete="new-password"
          onSubmitEditing={() => accept()}
        />
      ) : null}
      {refusal}
      <Button
        label={email ? t('saveAndSignIn') : auth('signIn')}
        busy={formState.isSubmitting}
        onPress={accept}
      />
    </>
  );
};
