import { Asset } from 'expo-asset';
import { useEffect, useEffectEvent, useState } from 'react';

import type { PagePosition, PdfErrorCode, ViewerCommand, ViewerEvent } from '@/pdfViewer/messages';

export interface PdfViewProps {
  /** The URI of a local file, from a `FileStore` or the `MediaStore`. It is read once. */
  uri: string;
  /** At 1, a page fits the view's width. A pinch magnifies it further. */
  zoom: number;
  onLoad(): void;
  /** A view that cannot apply `zoom` never calls it. */
  onPositionChange(position: PagePosition): void;
  onError(errorCode: PdfErrorCode): void;
}

interface ViewerHost {
  readText(uri: string): Promise<string>;
  readBase64(uri: string): Promise<string>;
  postMessage(message: string): void;
}

interface ViewerBridge {
  /** The viewer's HTML, or null while it loads. */
  html: string | null;
  handleMessage(message: string): void;
}

async function getViewerAssetUri(): Promise<string> {
  // `npm run postinstall` generates this file from pdfViewer/.
  const asset = await Asset.fromModule(require('../assets/pdf-viewer.html')).downloadAsync();
  return asset.localUri ?? asset.uri;
}

/** Loads the pdf.js viewer, and translates between `PdfViewProps` and the viewer's messages. */
export function usePdfViewerBridge(
  { uri, zoom, onLoad, onPositionChange, onError }: PdfViewProps,
  host: ViewerHost,
): ViewerBridge {
  const [html, setHtml] = useState<string | null>(null);

  const sendCommand = (command: ViewerCommand): void => host.postMessage(JSON.stringify(command));
  const reportFailure = (): void => onError('pdf_viewer_failed');

  const loadHtml = useEffectEvent(() => {
    getViewerAssetUri().then(host.readText).then(setHtml, reportFailure);
  });
  useEffect(() => loadHtml(), []);

  const sendZoom = useEffectEvent(() => sendCommand({ type: 'zoom', zoom }));
  useEffect(() => sendZoom(), [zoom]);

  function handleMessage(message: string): void {
    const event: ViewerEvent = JSON.parse(message);
    switch (event.type) {
      case 'ready':
        host.readBase64(uri).then((base64) => sendCommand({ type: 'open', base64 }), reportFailure);
        return;
      case 'loaded':
        return onLoad();
      case 'position':
        return onPositionChange(event.position);
      case 'error':
        return onError(event.errorCode);
    }
  }

  return { html, handleMessage };
}
