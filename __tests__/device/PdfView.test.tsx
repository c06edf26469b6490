import { fireEvent, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { PdfView } from '@/device/PdfView';

const PDF_URI = 'file:///cache/return.pdf';
const mockPostMessage = jest.fn();
const mockDownloadAsset = jest.fn();
const mockCopyUris = new Set();

jest.mock('../../assets/pdf-viewer.html', () => 1, { virtual: true });
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: mockDownloadAsset }) },
}));
jest.mock('expo-file-system', () => ({
  File: function createFile(uri) {
    if (!uri.startsWith('file://')) throw new Error(`uri (${uri}) is not a file URI`);
    return {
      uri,
      copy: async (destination) => mockCopyUris.add(destination.uri),
      delete: () => mockCopyUris.delete(uri),
      text: async () => `text of ${uri}`,
      base64: async () => `base64 of ${uri}`,
    };
  },
}));
jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    WebView: function WebView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({
        postMessage: (text) => mockPostMessage(JSON.parse(text)),
      }));
      return <View aria-label="WebView" {...props} />;
    },
  };
});

beforeEach(() => {
  mockPostMessage.mockClear();
  mockDownloadAsset.mockResolvedValue({ localUri: 'file:///cache/viewer.html' });
});
afterEach(() => jest.restoreAllMocks());

async function renderPdfView(uri = PDF_URI) {
  const props = {
    uri,
    zoom: 1,
    onLoad: jest.fn(),
    onPositionChange: jest.fn(),
    onError: jest.fn(),
  };
  await renderAsync(<PdfView {...props} />);
  return props;
}

function getWebView() {
  return screen.getByLabelText('WebView');
}

function sendViewerEvent(event) {
  return fireEventAsync(getWebView(), 'message', { nativeEvent: { data: JSON.stringify(event) } });
}

test('loads the bundled viewer as inline HTML', async () => {
  await renderPdfView();

  expect(getWebView()).toHaveProp('source', { html: 'text of file:///cache/viewer.html' });
});

test('sends the file once the viewer is ready', async () => {
  await renderPdfView();

  await sendViewerEvent({ type: 'ready' });

  expect(mockPostMessage.mock.calls).toEqual([[{ type: 'open', base64: `base64 of ${PDF_URI}` }]]);
});

test('sends a changed zoom', async () => {
  const props = await renderPdfView();

  await screen.rerenderAsync(<PdfView {...props} zoom={2} />);

  expect(mockPostMessage).toHaveBeenCalledWith({ type: 'zoom', zoom: 2 });
});

test('reports that the document has loaded', async () => {
  const { onLoad } = await renderPdfView();

  await sendViewerEvent({ type: 'loaded' });

  expect(onLoad).toHaveBeenCalledTimes(1);
});

test('reports the page position', async () => {
  const { onPositionChange } = await renderPdfView();
  const position = { pageNumber: 2, pageCount: 7 };

  await sendViewerEvent({ type: 'position', position });

  expect(onPositionChange).toHaveBeenCalledWith(position);
});

test.each(['pdf_damaged', 'pdf_password_protected'])('reports %s', async (errorCode) => {
  const { onError } = await renderPdfView();

  await sendViewerEvent({ type: 'error', errorCode });

  expect(onError).toHaveBeenCalledWith(errorCode);
});

test.each([
  ['about:blank', true],
  ['https://example.com/', false],
  [PDF_URI, false],
])('allows a navigation to %s: %s', async (url, expectedResult) => {
  await renderPdfView();

  expect(getWebView().props.onShouldStartLoadWithRequest({ url })).toBe(expectedResult);
});

test('reports a file that cannot be read', async () => {
  const { onError } = await renderPdfView('content://missing');

  await sendViewerEvent({ type: 'ready' });

  expect(onError).toHaveBeenCalledWith('pdf_viewer_failed');
});

test('reports a viewer asset that cannot be loaded on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  mockDownloadAsset.mockRejectedValue(new Error('ENOSPC'));

  const { onError } = await renderPdfView();

  expect(onError).toHaveBeenCalledWith('pdf_viewer_failed');
});

test('reports a terminated render process on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const { onError } = await renderPdfView();

  fireEvent(getWebView(), 'renderProcessGone');

  expect(onError).toHaveBeenCalledWith('pdf_viewer_failed');
});

test("uses WebKit's renderer on iOS when pdf.js cannot run", async () => {
  await renderWebKitView(PDF_URI);

  expect(getWebView()).toHaveProp('source', { uri: PDF_URI });
});

async function renderWebKitView(uri) {
  jest.replaceProperty(Platform, 'OS', 'ios');
  await renderPdfView(uri);
  await sendViewerEvent({ type: 'error', errorCode: 'pdf_viewer_failed' });
}

test('gives WebKit a .pdf copy of a file without an extension', async () => {
  await renderWebKitView('file:///cache/page');

  expect(getWebView()).toHaveProp('source', { uri: 'file:///cache/page.pdf' });
  expect([...mockCopyUris]).toEqual(['file:///cache/page.pdf']);
});

test('deletes the copy on unmount', async () => {
  await renderWebKitView('file:///cache/page');

  await screen.unmountAsync();

  expect([...mockCopyUris]).toEqual([]);
});
