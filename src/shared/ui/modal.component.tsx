import { useLayoutEffect, useState, type ReactNode } from 'react';
import { Modal as SystemModal, type ModalProps } from 'react-native';

const DISMISSAL_MS = 100;

let dismissal: Promise<void> | null = null;

const noteDismissal = (): void => {
  const latest = new Promise<void>(resolve => setTimeout(resolve, DISMISSAL_MS)).then(() => {
    if (dismissal === latest) dismissal = null;
  });
  dismissal = latest;
};

/** iOS refuses a modal while another is leaving, and is never asked again. This one waits its turn. */
export const Modal = (props: ModalProps): ReactNode => {
  const [hasTurn, setHasTurn] = useState(false);
  useLayoutEffect(() => {
    if (dismissal) dismissal.then(() => setHasTurn(true));
    else setHasTurn(true);
    return noteDismissal;
  }, []);
  return hasTurn && <SystemModal statusBarTranslucent navigationBarTranslucent {...props} />;
};
