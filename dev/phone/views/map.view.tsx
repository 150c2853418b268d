import { mapText } from '@haulnote/presentation/map/map.locales';
import { useEffect, useRef, type ReactNode } from 'react';
import { useMapPage } from '../../../src/device/map/map-page.hook';
import type { MapProps } from '../../../src/shared/device-views.interface';
import { useText } from '../../../src/shared/i18n/text.hook';

/** The phone's own map page, with a frame standing in for the WebView. */
export const MapFrame = (props: MapProps): ReactNode => {
  const t = useText(mapText);
  const frame = useRef<HTMLIFrameElement>(null);
  const { onLoad, onMessage } = useMapPage(props, message =>
    frame.current?.contentWindow?.postMessage(message),
  );

  // After every render, which includes the one that follows a load.
  useEffect(() => {
    const ReactNativeWebView = { postMessage: onMessage };
    Object.assign(frame.current?.contentWindow ?? {}, { ReactNativeWebView });
  });

  return (
    <iframe
      ref={frame}
      title={t('map')}
      src="/map/index.html"
      onLoad={onLoad}
      style={{ flex: 1, width: '100%', minHeight: 0, border: 0 }}
    />
  );
};
