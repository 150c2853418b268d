import { useNavigation } from '@react-navigation/native';
import { useMemo, useReducer, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View, type ScrollView } from 'react-native';
import { useApp } from '../app.context';
import { commonText } from '../i18n/common.locales';
import { useText } from '../i18n/text.hook';
import { layout, palette, space } from '../theme';
import { AppBar } from '../ui/app-bar.component';
import { Banner } from '../ui/banner.component';
import { Button } from '../ui/button.component';
import { Footer } from '../ui/footer.component';
import { IconButton } from '../ui/icon-button.component';
import { AttachingContext } from './attaching.hook';
import { DraftNotice } from './draft-notice.component';
import { RevealContext } from './field.component';
import type { Submission } from './record-form.hook';

interface FormScreenProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  submission: Submission;
  saveLabel?: string;
  /** Why the last save did not happen, where the form has its own reason. */
  refusal?: string | null;
  /** News that bears on saving. It shows above Save, where it moves no field under a finger. */
  notice?: string;
  scrollEnabled?: boolean;
}

/** The one shell of every form: scrolling fields over a pinned Save. */
export const FormScreen = ({
  title,
  subtitle,
  submission,
  saveLabel,
  refusal,
  notice,
  scrollEnabled,
  children,
}: FormScreenProps): ReactNode => {
  const t = useText(commonText);
  const navigation = useNavigation();
  const { FormScroll, KeyboardFooter } = useApp().device.views;
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const { submit, isSaving, saveError, tries, clearDraft } = submission;
  const [attaching, countAttaching] = useReducer((count: number, by: number) => count + by, 0);

  const revealTopmost = useMemo(() => {
    let topmost = Infinity;
    return (field: View): void => {
      if (tries === 0 || !content.current) return;
      field.measureLayout(content.current, (_, y) => {
        topmost = Math.min(topmost, y);
        scroll.current?.scrollTo({ y: Math.max(0, topmost - space.lg) });
      });
    };
  }, [tries]);

  const save = (): void => {
    Keyboard.dismiss();
    submit();
  };

  const message = refusal ?? (saveError && t(`save.${saveError}`));
  return (
    <View style={styles.screen}>
      <AppBar
        title={title}
        subtitle={subtitle}
        left={<IconButton icon="close" label={t('close')} onPress={navigation.goBack} />}
      />
      <FormScroll
        ref={scroll}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        scrollEnabled={scrollEnabled}
      >
        <View ref={content} collapsable={false} style={styles.fields}>
          {clearDraft && <DraftNotice onClear={clearDraft} />}
          <RevealContext value={revealTopmost}>
            <AttachingContext value={countAttaching}>{children}</AttachingContext>
          </RevealContext>
        </View>
      </FormScroll>
      <KeyboardFooter>
        <Footer>
          {notice && !message ? <Banner tone="occurrence" text={notice} /> : null}
          {message ? <Banner tone="failed" text={message} /> : null}
          <Button label={saveLabel ?? t('save')} busy={isSaving || attaching > 0} onPress={save} />
        </Footer>
      </KeyboardFooter>
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { ...layout.fill, backgroundColor: palette.page },
  fields: { padding: space.lg, gap: space.lg },
});
