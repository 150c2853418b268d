import { describeProblem } from '@haulnote/presentation/text/problem.locales';
import type { TextBundle } from '@haulnote/presentation/text/translate';
import {
  createContext,
  useContext,
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../i18n/text.hook';
import { layout, palette, radius, space, tones, typography } from '../theme';
import { Icon } from '../ui/icon.component';
import { Text } from '../ui/text.component';

/** How a field with a problem asks its form to scroll to it. It changes at each try to save. */
export const RevealContext = createContext<((field: View) => void) | null>(null);

export interface FieldProps extends PropsWithChildren {
  label?: string;
  hint?: string;
  problem?: string;
  /** The bundle that words the form's own problem codes. */
  problemText?: TextBundle;
}

export const Field = ({ label, hint, problem, problemText, children }: FieldProps): ReactNode => {
  const language = useLanguage();
  const reveal = useContext(RevealContext);
  const view = useRef<View>(null);
  const hasProblem = Boolean(problem);
  useEffect(() => {
    if (hasProblem && view.current) reveal?.(view.current);
  }, [hasProblem, reveal]);

  return (
    <View ref={view} collapsable={false} style={styles.field}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {problem ? (
        <View role="alert" aria-live="polite" style={styles.problem}>
          <Icon name="alert-circle" size={16} colour={tones.failed.ink} />
          <Text variant="label" colour={tones.failed.ink} style={layout.fill}>
            {describeProblem(problem, problemText, language)}
          </Text>
        </View>
      ) : null}
      {hint && !problem ? <Text variant="meta">{hint}</Text> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: 6 },
  problem: { flexDirection: 'row', gap: space.xs },
});

export const boxStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 54,
    paddingHorizontal: 14,
    backgroundColor: palette.card,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: palette.fieldBorder,
  },
  // The box's border shows the focus.
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  focused: { borderColor: palette.focus },
  invalid: { borderColor: tones.failed.solid },
});
