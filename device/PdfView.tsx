import { File } from 'expo-file-system';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { WebView, type WebViewProps } from 'react-native-webview';

import type { PdfErrorCode } from '@/pdfViewer/messages';

import { deleteTemporaryFile } from './fileStore';
import { type PdfViewProps, usePdfViewerBridge } from './usePdfViewerBridge';

export type { PdfViewProps };

/** Returns the props of a WebView that loads only `allowedUrl` and reports its own failures. */
function createWebViewProps(allowedUrl: string, onError: PdfViewProps['onError']): WebViewProps {
  const reportFailure = (): void => onError('pdf_viewer_failed');
  return {
    // A URL outside originWhitelist opens in the browser, so all pass it and are refused here.
    originWhitelist: ['*'],
    onShouldStartLoadWithRequest: ({ url }) => url === allowedUrl,
    allowsLinkPreview: false,
    onError: reportFailure,
    onRenderProcessGone: reportFailure,
    onContentProcessDidTerminate: reportFailure,
    style: styles.webView,
  };
}

function PdfJsView(props: PdfViewProps): ReactElement | null {
  const webViewRef = useRef<WebView>(null);
  const { html, handleMessage } = usePdfViewerBridge(props, {
    readText: async (uri) => new File(uri).text(),
    readBase64: async (uri) => new File(uri).base64(),
    postMessage: (message) => webViewRef.current?.postMessage(message),
  });
  if (html === null) return null;
  return (
    <WebView
      {...createWebViewProps('about:blank', props.onError)}
      ref={webViewRef}
      source={{ html }}
      nestedScrollEnabled
      onMessage={({ nativeEvent }) => handleMessage(nativeEvent.data)}
    />
  );
}

function WebKitPdfView({ uri, onLoad, onError }: PdfViewProps): ReactElement {
  return <WebView {...createWebViewProps(uri, onError)} source={{ uri }} onLoad={onLoad} />;
}

async function copyFile(sourceUri: string, destinationUri: string): Promise<void> {
  await new File(sourceUri).copy(new File(destinationUri), { overwrite: true });
}

/** WebKit identifies a local PDF by its extension, which a cached page lacks. */
function WebKitPdfCopyView(props: PdfViewProps): ReactElement | null {
  const { uri } = props;
  const copyUri = `${uri}.pdf`;
  const [isCopied, setIsCopied] = useState(false);
  const reportFailure = useEffectEvent(() => props.onError('pdf_viewer_failed'));
  useEffect(() => {
    const copying = copyFile(uri, copyUri).then(
      () => setIsCopied(true),
      () => reportFailure(),
    );
    return () => void copying.then(() => deleteTemporaryFile(copyUri));
  }, [uri, copyUri]);
  return isCopied ? <WebKitPdfView {...props} uri={copyUri} /> : null;
}

/**
 * Fills its parent with the zoomable pages of a PDF. Both platforms use pdf.js: Android's WebView
 * renders no PDF, and WebKit's renderer does not report a damaged or password-protected file.
 */
export function PdfView(props: PdfViewProps): ReactElement {
  const [usesWebKitRenderer, setUsesWebKitRenderer] = useState(false);

  function handlePdfJsError(errorCode: PdfErrorCode): void {
    // pdf.js needs iOS 18. WebKit renders a local PDF itself.
    if (errorCode === 'pdf_viewer_failed' && Platform.OS === 'ios') setUsesWebKitRenderer(true);
    else props.onError(errorCode);
  }

  if (!usesWebKitRenderer) return <PdfJsView {...props} onError={handlePdfJsError} />;
  return props.uri.endsWith('.pdf') ? (
    <WebKitPdfView {...props} />
  ) : (
    <WebKitPdfCopyView {...props} />
  );
}

const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });
