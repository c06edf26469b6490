// The entry point of the script that runs inside the WebView.
import type * as PdfJs from 'pdfjs-dist';

import type { PdfErrorCode, ViewerCommand, ViewerEvent } from './messages';
import { createPageView, type PageView, startPageRendering } from './pageRendering';
import { getPagePosition, setZoom } from './viewport';

declare const pdfjsLib: typeof PdfJs;
declare const ReactNativeWebView: { postMessage(message: string): void };
/** The image decoders and symbol fonts of pdf.js. buildViewer.ts defines it. */
declare const BASE64_BY_FILE_NAME: Record<string, string>;

function postEvent(event: ViewerEvent): void {
  ReactNativeWebView.postMessage(JSON.stringify(event));
}

function getErrorCode({ name, details = '' }: Error & { details?: string }): PdfErrorCode {
  if (name === 'PasswordException') return 'pdf_password_protected';
  // pdf.js wraps its parser's errors, and keeps their names in `details`.
  const isParseError = name === 'InvalidPDFException' || /^(FormatError|XRef)/.test(details);
  return isParseError ? 'pdf_damaged' : 'pdf_viewer_failed';
}

function postError(error: Error): void {
  postEvent({ type: 'error', errorCode: getErrorCode(error) });
}

function decodeBase64(base64: string): Uint8Array {
  const binaryText = atob(base64);
  return new Uint8Array(binaryText.length).map((_, index) => binaryText.charCodeAt(index));
}

/** Gives pdf.js the files that it would otherwise request over the network. */
class InlineBinaryDataFactory {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    const base64 = BASE64_BY_FILE_NAME[filename];
    if (!base64) throw new Error(`filename (${filename}) is not bundled`);
    return decodeBase64(base64);
  }
}

function startPositionReporting(pageViews: PageView[]): void {
  const pageElements = pageViews.map(({ element }) => element);
  let reportedPageNumber = 0;

  function reportPosition(): void {
    const position = getPagePosition(pageElements);
    if (position.pageNumber === reportedPageNumber) return;
    reportedPageNumber = position.pageNumber;
    postEvent({ type: 'position', position });
  }

  window.addEventListener('scroll', reportPosition);
  reportPosition();
}

async function openDocument(base64: string): Promise<void> {
  const pdf = await pdfjsLib.getDocument({
    data: decodeBase64(base64),
    BinaryDataFactory: InlineBinaryDataFactory,
  }).promise;
  if (pdf.numPages === 0) throw new pdfjsLib.InvalidPDFException('numPages is 0');

  const pages = await Promise.all(
    Array.from({ length: pdf.numPages }, (_, pageIndex) => pdf.getPage(pageIndex + 1)),
  );
  const pageViews = pages.map(createPageView);
  document.body.append(...pageViews.map(({ element }) => element));
  startPageRendering(pageViews, postError);
  startPositionReporting(pageViews);
  postEvent({ type: 'loaded' });
}

function handleMessage(event: Event): void {
  const command: ViewerCommand = JSON.parse((event as MessageEvent<string>).data);
  if (command.type === 'open') openDocument(command.base64).catch(postError);
  else setZoom(command.zoom);
}

// react-native-webview dispatches to `document` on Android and to `window` on iOS.
document.addEventListener('message', handleMessage);
window.addEventListener('message', handleMessage);
postEvent({ type: 'ready' });
