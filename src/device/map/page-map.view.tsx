import { LAND_COLOUR } from '@haulnote/contract/map/view.rule';
import { useReducer, useRef, type ComponentRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { MapProps } from '../../shared/device-views.interface';
import { mapFolderUrl } from './map-folder';
import { useMapPage } from './map-page.hook';

/** Leaflet in a WebView, which reads only the bundled files. */
export const PageMap = (props: MapProps): ReactNode => {
  const webView = useRef<ComponentRef<typeof WebView>>(null);
  const { onLoad, onMessage } = useMapPage(props, message => webView.current?.postMessage(message));
  // The system may end the page's process to free memory, which leaves the view blank for good.
  const [generation, replaceView] = useReducer((count: number) => count + 1, 0);
  return (
    <WebView
      key={generation}
      ref={webView}
      source={{ uri: `${mapFolderUrl()}/index.html` }}
      originWhitelist={['file://*']}
      allowingReadAccessToURL={`${mapFolderUrl()}/`}
      scrollEnabled={false}
      setBuiltInZoomControls={false}
      textZoom={100}
      onLoad={onLoad}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onRenderProcessGone={() => replaceView()}
      onContentProcessDidTerminate={() => replaceView()}
      style={styles.page}
    />
  );
};

const styles = StyleSheet.create({ page: { backgroundColor: LAND_COLOUR } });
