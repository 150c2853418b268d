import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useApp } from '../../../../shared/app.context';
import { TextField } from '../../../../shared/forms/text-field.component';
import { useText } from '../../../../shared/i18n/text.hook';
import { Banner } from '../../../../shared/ui/banner.component';
import { Button } from '../../../../shared/ui/button.component';
import { Icon } from '../../../../shared/ui/icon.component';
import { Logo } from '../../../../shared/ui/logo.component';
import { Text } from '../../../../shared/ui/text.component';
import { Touchable } from '../../../../shared/ui/touchable.component';
import { authText } from '../../auth.locales';
import { PrivacyLink } from '../../components/privacy-link.component';
import { ServerForm } from '../../components/server-form.component';
import { InvitationScreen } from '../invitation/invitation.screen';
import { styles } from './sign-in.style';
import { useSignInViewModel } from './sign-in.view-model';

export const SignInScreen = (): ReactNode => {
  const t = useText(authText);
  const { facts, views } = useApp().device;
  const { form, refusal, hasExpired, step, show, signIn } = useSignInViewModel();
  const invitation = {
    icon: 'qr-code-outline',
    label: t('useInvitation'),
    onPress: () => show('invitation'),
  } as const;

  if (step === 'invitation') return <InvitationScreen onLeave={() => show('credentials')} />;
  return (
    <SafeAreaView style={styles.screen}>
      <views.FormScroll contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
        <View style={styles.main}>
          <View style={styles.brand}>
            <Logo size={56} />
            <Text variant="display" role="heading">
              Haulnote
            </Text>
            <Text centred>{t('tagline')}</Text>
          </View>
          {step === 'welcome' && (
            <>
              <Button {...invitation} />
              <Button variant="outline" label={t('usePassword')} onPress={() => show('server')} />
            </>
          )}
          {step === 'server' && <ServerForm onDone={() => show('credentials')} />}
          {step === 'credentials' && (
            <>
              {refusal ? (
                <Banner tone="failed" text={refusal} />
              ) : (
                hasExpired && <Banner tone="unsent" text={t('expired')} />
              )}
              <TextField
                control={form.control}
                name="email"
                label={t('email')}
                icon="mail-outline"
                inputMode="email"
                autoComplete="email"
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="next"
                onSubmitEditing={() => form.setFocus('password')}
              />
              <TextField
                control={form.control}
                name="password"
                label={t('password')}
                icon="lock-closed-outline"
                secret
                autoComplete="current-password"
                onSubmitEditing={() => signIn()}
              />
              <Button label={t('signIn')} busy={form.formState.isSubmitting} onPress={signIn} />
              <Button variant="outline" {...invitation} />
            </>
          )}
          {step !== 'server' && (
            <Text variant="meta" centred>
              {t('askForInvitation')}
            </Text>
          )}
        </View>
        <View style={styles.smallPrint}>
          <Text variant="meta">{t('version', { version: facts.appVersion })}</Text>
          <Touchable onPress={() => show('server')} style={styles.server}>
            <Icon name="server-outline" size={14} />
            <Text variant="label">{t('server')}</Text>
          </Touchable>
          <PrivacyLink />
        </View>
      </views.FormScroll>
    </SafeAreaView>
  );
};
