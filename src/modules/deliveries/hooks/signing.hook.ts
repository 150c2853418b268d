import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useWorkspace } from '../../../shared/app.context';
import type { Drawing, SignaturePadProps } from '../../../shared/device-views.interface';
import type { LocalFile } from '../../../store/outbox/outbox.interface';
import { isSignature } from '../signature.rule';

export interface Signing extends SignaturePadProps {
  /** A finger is on the pad, so the form must not scroll. */
  isDrawing: boolean;
  /** Someone has touched the pad since the form opened. */
  hasBegun: boolean;
  advice: 'signHere' | 'signMore' | 'signatureLost';
  clear(): void;
  /** Resolves once the last stroke is in a file. */
  settled(): Promise<void>;
}

/** Turns the pad's drawing into a file after every stroke, so that a kill loses none. */
export const useSigning = (onChange: (signature: LocalFile | null) => Promise<void>): Signing => {
  const { media } = useWorkspace();
  const [isDrawing, setIsDrawing] = useState(false);
  const [hasBegun, setHasBegun] = useState(false);
  const [advice, setAdvice] = useState<Signing['advice']>('signHere');
  const queue = useRef(Promise.resolve());

  const store = async (drawing: Drawing | null): Promise<void> => {
    const isTooShort = drawing !== null && !isSignature(drawing.strokes);
    const file =
      drawing && !isTooShort ? await media.keepPng(drawing.pngBase64).catch(() => null) : null;
    if (isTooShort) setAdvice('signMore');
    else setAdvice(file ? 'signHere' : 'signatureLost');
    await onChange(file);
  };

  return {
    isDrawing,
    hasBegun,
    advice,
    onStrokeStart: () => {
      setIsDrawing(true);
      setHasBegun(true);
    },
    onStrokeEnd: drawing => {
      setIsDrawing(false);
      Keyboard.dismiss();
      const read = drawing.catch(() => null);
      queue.current = queue.current.then(() => read).then(store);
    },
    clear: () => {
      setAdvice('signHere');
      queue.current = queue.current.then(() => onChange(null));
    },
    settled: () => queue.current,
  };
};
