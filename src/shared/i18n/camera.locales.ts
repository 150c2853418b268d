import { defineText } from '@haulnote/presentation/text/translate';

export const cameraText = defineText('camera', {
  en: { noPhoto: 'No photo came back from the camera. Take it again.' },
  pt: { noPhoto: 'A foto não voltou da câmera. Tire outra.' },
  es: { noPhoto: 'La foto no llegó desde la cámara. Tómala de nuevo.' },
});
