import type { ReactNode } from 'react';
import { WebView } from 'react-native-webview';

import type { DocumentViewProps } from './DocumentView.types';

/** Fills its parent. The document's viewport tag makes the web view scale the page to its width. */
export function DocumentView({ html, scale }: DocumentViewProps): ReactNode {
  return (
    <WebView
      // A web view keeps its zoom when it is resized.
      key={scale}
      source={{ html }}
      javaScriptEnabled={false}
      scrollEnabled={false}
      showsHorizontalScrollIndicator={false}
      showsVerticalScrollIndicator={false}
      automaticallyAdjustContentInsets={false}
      dataDetectorTypes={['none']}
      // An iPad defaults to desktop mode, which ignores the viewport tag.
      contentMode="mobile"
      // Android would apply the system's font size, and enlarge small text.
      textZoom={100}
      minimumFontSize={1}
    />
  );
}
