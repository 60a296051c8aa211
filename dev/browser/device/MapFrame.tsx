import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import type { ReactNode } from 'react';
import type { MapFrameProps } from '../../../mobile/src/device';

/** Gives the page the bridge that react-native-webview injects on a phone. */
const PAGE_PRELUDE = `<base href="/map/"><script>window.ReactNativeWebView = { postMessage: message => parent.postMessage(message, '/') };</script>`;

export function MapFrame({ ref, accessibilityLabel, onMessage }: MapFrameProps): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [pageHtml, setPageHtml] = useState<string>();

  useImperativeHandle(
    ref,
    () => ({ postMessage: message => frameRef.current?.contentWindow?.postMessage(message, '/') }),
    [],
  );

  useEffect(() => {
    void fetch('/map/index.html').then(async response =>
      setPageHtml(PAGE_PRELUDE + (await response.text())),
    );
  }, []);

  useEffect(() => {
    function handleMessage(event: MessageEvent<string>): void {
      if (event.source === frameRef.current?.contentWindow) onMessage(event.data);
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={frameRef}
      data-testid="map"
      title={accessibilityLabel}
      srcDoc={pageHtml}
      style={{ flex: 1, border: 0 }}
    />
  );
}
