// Writes assets/pdf-viewer.html: pdf.js and this directory's script in one self-contained file.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

const OUTPUT_PATH = 'assets/pdf-viewer.html';

/** The decoders of scanned images, and the fonts that have no substitute on a phone. */
const BINARY_PATHS = [
  'wasm/jbig2.wasm',
  'wasm/openjpeg.wasm',
  'standard_fonts/FoxitDingbats.pfb',
  'standard_fonts/FoxitSymbol.pfb',
];

const LICENSE_PATHS = [
  'LICENSE',
  'wasm/LICENSE_JBIG2',
  'wasm/LICENSE_OPENJPEG',
  'wasm/LICENSE_PDFJS_JBIG2',
  'wasm/LICENSE_PDFJS_OPENJPEG',
  'standard_fonts/LICENSE_FOXIT',
];

/** Allows no network request. */
const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline' 'wasm-unsafe-eval'",
  "style-src 'unsafe-inline'",
  'font-src data:',
  'img-src blob: data:',
].join('; ');

function readLibraryFile(libraryPath: string, encoding: BufferEncoding = 'utf8'): string {
  return readFileSync(require.resolve(`pdfjs-dist/${libraryPath}`), encoding);
}

function bundleViewerScript(): string {
  const base64ByFileName = Object.fromEntries(
    BINARY_PATHS.map((filePath) => [path.basename(filePath), readLibraryFile(filePath, 'base64')]),
  );
  const { outputFiles } = buildSync({
    entryPoints: ['pdfViewer/main.ts'],
    bundle: true,
    write: false,
    // A WebView that is too old for pdf.js must still run this script, which reports the failure.
    target: 'es2017',
    define: { BASE64_BY_FILE_NAME: JSON.stringify(base64ByFileName) },
  });
  return outputFiles.map(({ text }) => text).join('');
}

// The worker module sets globalThis.pdfjsWorker, with which pdf.js needs no worker URL.
const html = `<!doctype html>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1, maximum-scale=5">
<style>${readFileSync('pdfViewer/styles.css', 'utf8')}</style>
<script type="text/plain">${LICENSE_PATHS.map((filePath) => readLibraryFile(filePath)).join('\n')}</script>
<script type="module">${readLibraryFile('legacy/build/pdf.worker.min.mjs')}</script>
<script type="module">${readLibraryFile('legacy/build/pdf.min.mjs')}</script>
<script type="module">${bundleViewerScript()}</script>
`;

writeFileSync(OUTPUT_PATH, html);
