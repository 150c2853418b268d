import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useApp } from '../../../../shared/app.context';
import { commonText } from '../../../../shared/i18n/common.locales';
import { useText } from '../../../../shared/i18n/text.hook';
import { layout, palette, space } from '../../../../shared/theme';
import { AppBar } from '../../../../shared/ui/app-bar.component';
import { Banner } from '../../../../shared/ui/banner.component';
import { IconButton } from '../../../../shared/ui/icon-button.component';
import { AcceptForm } from '../../components/accept-form.component';
import { InvitationScanner } from '../../components/invitation-scanner.component';
import { LinkForm } from '../../components/link-form.component';
import { invitationText } from '../../invitation.locales';
import { useInvitationViewModel } from './invitation.view-model';

export const InvitationScreen = ({ onLeave }: { onLeave(): void }): ReactNode => {
  const t = useText(invitationText);
  const common = useText(commonText);
  const { FormScroll } = useApp().device.views;
  const { linkForm, isScanning, invitation, refusal, startScanning, onScan, check, accept, back } =
    useInvitationViewModel(onLeave);
  const banner = refusal ? <Banner tone="failed" text={refusal} /> : null;

  return (
    <View style={styles.screen}>
      <AppBar
        title={t('title')}
        left={<IconButton icon="arrow-back" label={common('back')} onPress={back} />}
      />
      {isScanning ? (
        <InvitationScanner miss={refusal} onScan={onScan} />
      ) : (
        <SafeAreaView edges={['bottom']} style={layout.fill}>
          <FormScroll contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
            {invitation ? (
              <AcceptForm invitation={invitation} refusal={banner} onAccept={accept} />
            ) : (
              <LinkForm form={linkForm} refusal={banner} onScan={startScanning} onCheck={check} />
            )}
          </FormScroll>
        </SafeAreaView>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.page },
  content: { padding: 20, gap: space.lg },
});
