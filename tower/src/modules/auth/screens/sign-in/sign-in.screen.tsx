import { termText } from '@haulnote/presentation/text/term.locales';
import { Button, Card, Center, getDefaultZIndex, Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoLockClosedOutline, IoMailOutline } from 'react-icons/io5';
import { PasswordField, TextField } from '../../../../shared/forms/fields.component';
import { useText } from '../../../../shared/i18n/text.hook';
import { palette } from '../../../../shared/theme';
import { Banner } from '../../../../shared/ui/banner.component';
import { Dialog } from '../../../../shared/ui/dialog.component';
import { Logo } from '../../../../shared/ui/logo.component';
import { authText } from '../../auth.locales';
import { PrivacyLink } from '../../components/privacy-link.component';
import { useSignInViewModel } from './sign-in.view-model';

export const SignInScreen = ({ notice }: { notice?: string }): ReactNode => {
  const t = useText(authText);
  const term = useText(termText);
  const form = useSignInViewModel();
  return (
    <Center component="main" mih="100vh" p="md" bg={palette.page}>
      <Stack w={380}>
        <Stack align="center" gap={4}>
          <Logo size={64} />
          <Title order={1} fz={27}>
            Haulnote
          </Title>
          <Text c="dimmed" size="md">
            {term('controlTower')}
          </Text>
        </Stack>
        <Card component="form" padding="xl" noValidate onSubmit={form.submit}>
          <Stack>
            {notice && <Banner tone="unsent">{notice}</Banner>}
            {form.refusal && <Banner tone="failed">{form.refusal}</Banner>}
            <TextField
              form={form}
              name="email"
              type="email"
              size="md"
              label={t('email')}
              autoComplete="username"
              autoFocus
              leftSection={<IoMailOutline aria-hidden />}
            />
            <PasswordField
              form={form}
              name="password"
              size="md"
              label={t('password')}
              autoComplete="current-password"
              leftSection={<IoLockClosedOutline aria-hidden />}
            />
            <Button type="submit" size="md" loading={form.isSending}>
              {t('signIn')}
            </Button>
          </Stack>
        </Card>
        <Text c="dimmed" ta="center">
          {t('forgotten')}
        </Text>
        <PrivacyLink />
      </Stack>
    </Center>
  );
};

/** Covers the page without unmounting it, so that a half-filled form outlives the session. */
export const SignInAgain = (): ReactNode => {
  const t = useText(authText);
  return (
    <Dialog
      fullScreen
      padding={0}
      radius={0}
      zIndex={getDefaultZIndex('max')}
      withCloseButton={false}
      attributes={{ content: { 'aria-label': t('signIn') } }}
      onClose={() => undefined}
    >
      <SignInScreen notice={t('sessionEnded')} />
    </Dialog>
  );
};
