import { MainBundlePath } from '@dr.pogodin/react-native-fs';
import { useImperativeHandle, useReducer, useRef } from 'react';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { colors } from '../../theme/tokens';
import type { MapFrameProps } from '../types';
import { toFileUri } from './fileSystem';

/** The WebView opens other origins in the browser, so all of them must reach `isMapPage`. */
const ALL_ORIGINS = ['*'];

/** The native builds copy map/dist to this directory. */
function getMapDirectoryUri(): string {
  return toFileUri(`${Platform.OS === 'ios' ? MainBundlePath : '/android_asset'}/map/`);
}

/** Not an equality check: iOS can report the bundle's path with or without `/private`. */
function isMapPage({ url }: { url: string }): boolean {
  return url.startsWith('file:///') && url.endsWith('/map/index.html');
}

export function MapFrame({ ref, accessibilityLabel, onMessage }: MapFrameProps): ReactNode {
  const webViewRef = useRef<WebView>(null);
  // A WebView is unusable after the system kills its renderer process.
  const [webViewKey, replaceWebView] = useReducer((key: number) => key + 1, 0);
  const directoryUri = getMapDirectoryUri();

  useImperativeHandle(
    ref,
    () => ({ postMessage: message => webViewRef.current?.postMessage(message) }),
    [],
  );

  return (
    <WebView
      key={webViewKey}
      ref={webViewRef}
      accessibilityLabel={accessibilityLabel}
      source={{ uri: `${directoryUri}index.html` }}
      allowingReadAccessToURL={directoryUri}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={isMapPage}
      onMessage={event => onMessage(event.nativeEvent.data)}
      onRenderProcessGone={replaceWebView}
      onContentProcessDidTerminate={replaceWebView}
      allowsLinkPreview={false}
      automaticallyAdjustContentInsets={false}
      bounces={false}
      contentInsetAdjustmentBehavior="never"
      overScrollMode="never"
      scrollEnabled={false}
      setBuiltInZoomControls={false}
      textZoom={100}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: colors.page },
});
