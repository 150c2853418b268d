import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';
import { systemClock } from '../../core/clock';
import type { SignaturePadProps } from '../../shared/device-views.interface';
import { layout, palette } from '../../shared/theme';
import { createDrawingReader } from './drawing-reader.service';

const CANVAS_ONLY = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas { border: 0; box-shadow: none; }
  .m-signature-pad--footer { display: none; }
`;

// The pad wipes its background colour at its first layout, but then stretches this over itself.
const WHITE_PIXEL =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVQImWP4DwABAQEADeY2wwAAAABJRU5ErkJggg==';

export const SignaturePad = ({ onStrokeStart, onStrokeEnd }: SignaturePadProps): ReactNode => {
  const pad = useRef<SignatureViewRef>(null);
  const isDrawing = useRef(false);
  const [reader] = useState(() => createDrawingReader(systemClock));

  const begin = (): void => {
    isDrawing.current = true;
    onStrokeStart();
  };

  const end = (): void => {
    isDrawing.current = false;
    onStrokeEnd(reader.expect());
    pad.current?.getData();
    pad.current?.readSignature();
  };

  // The pad reports no end for a stroke that the system takes away, which would leave the form locked.
  return (
    <View style={layout.fill} onTouchCancel={() => isDrawing.current && end()}>
      <SignatureCanvas
        ref={pad}
        // On Android this keeps the form from taking a stroke for a scroll before `begin` is heard.
        nestedScrollEnabled
        showsVerticalScrollIndicator={false}
        backgroundColor={palette.card}
        dataURL={WHITE_PIXEL}
        penColor={palette.text}
        minDistance={2}
        webStyle={CANVAS_ONLY}
        onBegin={begin}
        onEnd={end}
        onGetData={reader.onStrokes}
        onOK={reader.onPicture}
      />
    </View>
  );
};
