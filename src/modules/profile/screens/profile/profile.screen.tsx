import { LANGUAGES } from '@haulnote/contract/core/language';
import { LANGUAGE_NAMES } from '@haulnote/presentation/text/translate';
import { timesheetText } from '@haulnote/presentation/timesheets/timesheet.locales';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useApp } from '../../../../shared/app.context';
import { Screen } from '../../../../shared/components/screen.component';
import { usePrivacyNotice } from '../../../../shared/hooks/privacy-notice.hook';
import { commonText } from '../../../../shared/i18n/common.locales';
import { useText } from '../../../../shared/i18n/text.hook';
import { layout, palette } from '../../../../shared/theme';
import { Banner } from '../../../../shared/ui/banner.component';
import { Button } from '../../../../shared/ui/button.component';
import { Card, Section } from '../../../../shared/ui/card.component';
import { ConfirmSheet } from '../../../../shared/ui/confirm-sheet.component';
import { FirstFew } from '../../../../shared/ui/first-few.component';
import { OptionSheet } from '../../../../shared/ui/option-sheet.component';
import { Row, RowGroup } from '../../../../shared/ui/row.component';
import { Text } from '../../../../shared/ui/text.component';
import { OutboxItemRow } from '../../../sync-status';
import { profileText } from '../../profile.locales';
import { styles } from './profile.style';
import { useProfileViewModel } from './profile.view-model';

export const ProfileScreen = (): ReactNode => {
  const t = useText(profileText);
  const common = useText(commonText);
  const timesheet = useText(timesheetText);
  const navigation = useNavigation();
  const { device, preferences } = useApp();
  const { profile, vehicle, pendingItems, sheet, showSheet, chooseLanguage, signOut } =
    useProfileViewModel();
  const notice = usePrivacyNotice(profile?.company.id);
  const languages = [null, ...LANGUAGES].map(value => ({
    value,
    label: value ? LANGUAGE_NAMES[value] : t('phoneLanguage'),
  }));
  const hasUnsent = pendingItems.length > 0;
  const signsInByInvitation = profile?.driver.email === '';

  return (
    <Screen title={common('profile')}>
      <ScrollView contentContainerStyle={layout.page}>
        {profile && (
          <>
            <Card style={layout.row}>
              <View style={styles.avatar}>
                <Text variant="figure" colour={palette.onFill} maxFontSizeMultiplier={1}>
                  {[...profile.driver.name][0]}
                </Text>
              </View>
              <View style={layout.grow}>
                <Text variant="heading">{profile.driver.name}</Text>
                {profile.driver.email ? <Text>{profile.driver.email}</Text> : null}
              </View>
            </Card>
            <Section title={t('driver')}>
              <RowGroup>
                <Row
                  icon="calendar-outline"
                  label={timesheet('own')}
                  onPress={() => navigation.navigate('Hours')}
                />
                <Row icon="business-outline" label={t('company')} value={profile.company.name} />
                <Row
                  icon="card-outline"
                  label={t('licence')}
                  value={profile.driver.licenceNumber || t('none')}
                />
                <Row
                  icon="bus-outline"
                  label={t('vehicle')}
                  value={
                    vehicle ? [vehicle.plate, vehicle.model].filter(Boolean).join(' · ') : t('none')
                  }
                />
              </RowGroup>
            </Section>
          </>
        )}
        <Section title={t('settings')}>
          <RowGroup>
            <Row
              icon="language-outline"
              label={t('language')}
              value={languages.find(({ value }) => value === preferences.language)?.label}
              onPress={() => showSheet('language')}
            />
            {!signsInByInvitation && (
              <Row
                icon="key-outline"
                label={t('changePassword')}
                onPress={() => navigation.navigate('PasswordForm')}
              />
            )}
            <Row
              icon="shield-checkmark-outline"
              label={t('permissions')}
              onPress={() => device.permissions.openSettings()}
            />
            {notice && (
              <Row icon="document-text-outline" label={notice.label} onPress={notice.open} />
            )}
          </RowGroup>
        </Section>
        <Button
          variant="outline"
          tone="failed"
          icon="log-out-outline"
          label={t('signOut')}
          style={styles.signOut}
          onPress={() => showSheet('signOut')}
        />
        <Text variant="meta" centred>
          {t('version', { version: device.facts.appVersion })}
        </Text>
      </ScrollView>
      {sheet === 'language' && (
        <OptionSheet
          title={t('language')}
          options={languages}
          chosen={preferences.language}
          onChoose={chooseLanguage}
          onClose={() => showSheet(null)}
        />
      )}
      {sheet === 'signOut' && (
        <ConfirmSheet
          icon={hasUnsent ? 'warning-outline' : 'log-out-outline'}
          tone="failed"
          title={hasUnsent ? t('unsentTitle', { count: pendingItems.length }) : t('signOutTitle')}
          text={t(hasUnsent ? 'unsentText' : 'signOutText')}
          confirm={{ label: t(hasUnsent ? 'signOutAnyway' : 'signOut'), onPress: signOut }}
          onCancel={() => showSheet(null)}
        >
          {signsInByInvitation && <Banner tone="unsent" text={t('needsInvitation')} />}
          <FirstFew count={3}>
            {pendingItems.map(item => (
              <OutboxItemRow key={item.id} item={item} />
            ))}
          </FirstFew>
        </ConfirmSheet>
      )}
    </Screen>
  );
};
