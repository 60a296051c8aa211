import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { WebView } from 'react-native-webview';
import type { MapFrameHandle } from '../../src/device';
import { MapFrame } from '../../src/device/native/MapFrame';
import { setPlatform } from '../support/platform';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('../support/fileSystemDouble').reactNativeFs,
);
jest.mock('react-native-webview', () => ({
  WebView: class extends require('react').Component {
    postMessage = jest.fn();
    render() {
      return null;
    }
  },
}));

const ref = createRef<MapFrameHandle>();
const onMessage = jest.fn();

function getWebView() {
  return screen.UNSAFE_getByType(WebView);
}

function renderMapFrame() {
  render(<MapFrame ref={ref} accessibilityLabel="Map" onMessage={onMessage} />);
  return getWebView();
}

test.each([
  ['android', 'file:///android_asset/map/'],
  ['ios', 'file:///private/var/containers/App%20Bundle/Vencejo.app/map/'],
] as const)('loads the bundled page on %s, with access to its tiles', (platform, directoryUri) => {
  setPlatform(platform);
  expect(renderMapFrame().props).toMatchObject({
    source: { uri: `${directoryUri}index.html` },
    allowingReadAccessToURL: directoryUri,
  });
});

test.each([
  ['file:///var/containers/App%20Bundle/Vencejo.app/map/index.html', true],
  ['https://leafletjs.com/map/index.html', false],
  ['file:///data/other.html', false],
])('navigation to %s is allowed: %s', (url, expected) => {
  expect(renderMapFrame().props.onShouldStartLoadWithRequest({ url })).toBe(expected);
});

test("passes on the page's messages", () => {
  renderMapFrame().props.onMessage({ nativeEvent: { data: '{"type":"ready"}' } });
  expect(onMessage).toHaveBeenCalledWith('{"type":"ready"}');
});

test.each(['renderProcessGone', 'contentProcessDidTerminate'])(
  'posts to a new WebView after %s',
  eventName => {
    const crashedWebView = renderMapFrame().instance;
    fireEvent(getWebView(), eventName);
    ref.current?.postMessage('state');
    expect(crashedWebView.postMessage).not.toHaveBeenCalled();
    expect(getWebView().instance.postMessage).toHaveBeenCalledWith('state');
  },
);
