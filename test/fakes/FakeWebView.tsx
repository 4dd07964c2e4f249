import { useImperativeHandle } from 'react';
import { View } from 'react-native';

export const webViewHandle = { goBack: jest.fn(), injectJavaScript: jest.fn() };

/** A test reads the props of the element with this test id, and calls its handlers. */
export function FakeWebView({ ref, ...props }) {
  useImperativeHandle(ref, () => webViewHandle);
  return <View testID="web-view" {...props} />;
}
