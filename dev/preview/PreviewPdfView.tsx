import { type ReactElement, useRef } from 'react';

import { type PdfViewProps, usePdfViewerBridge } from '@/device/usePdfViewerBridge';

/** Gives the viewer the global that react-native-webview injects on a phone. */
const BRIDGE_SCRIPT =
  '<script>ReactNativeWebView = { postMessage: (text) => frameElement.handleMessage(text) }</script>';

async function readBase64(url: string): Promise<string> {
  const bytes = new Uint8Array(await (await fetch(url)).arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

/** Hosts the phone's pdf.js viewer in an iframe. */
export function PreviewPdfView(props: PdfViewProps): ReactElement | null {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const { html, handleMessage } = usePdfViewerBridge(props, {
    readText: async (url) => (await fetch(url)).text(),
    readBase64,
    postMessage: (message) => frameRef.current?.contentWindow?.postMessage(message),
  });
  if (html === null) return null;
  return (
    <iframe
      ref={(frame) => {
        frameRef.current = frame && Object.assign(frame, { handleMessage });
      }}
      title="PDF view"
      srcDoc={html + BRIDGE_SCRIPT}
      style={{ flex: 1, border: 0 }}
    />
  );
}
