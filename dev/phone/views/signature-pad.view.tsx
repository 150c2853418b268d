import { palette } from '@haulnote/presentation/look/palette';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import Pad from 'signature_pad';
import type { SignaturePadProps } from '../../../src/shared/device-views.interface';

const SHARPNESS = 2;

export const SignaturePad = ({ onStrokeStart, onStrokeEnd }: SignaturePadProps): ReactNode => {
  const element = useRef<HTMLCanvasElement>(null);
  const begin = useEffectEvent(onStrokeStart);
  const end = useEffectEvent(onStrokeEnd);

  useEffect(() => {
    const canvas = element.current as HTMLCanvasElement;
    Object.assign(canvas, {
      width: canvas.offsetWidth * SHARPNESS,
      height: canvas.offsetHeight * SHARPNESS,
    });
    canvas.getContext('2d')?.scale(SHARPNESS, SHARPNESS);
    const pad = new Pad(canvas, {
      penColor: palette.text,
      backgroundColor: palette.card,
      throttle: 0,
    });
    pad.addEventListener('beginStroke', () => begin());
    pad.addEventListener('endStroke', () =>
      end(
        Promise.resolve({
          pngBase64: pad.toDataURL().split(',')[1] ?? '',
          strokes: pad.toData().map(({ points }) => points),
        }),
      ),
    );
    return () => pad.off();
  }, []);

  return <canvas ref={element} style={{ width: '100%', height: '100%' }} />;
};
