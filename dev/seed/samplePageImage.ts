import sharp from 'sharp';

/** Draws a paper slip with `title` above `lines`, as a JPEG. The texts hold no XML markup. */
export function renderSamplePage(title: string, lines: string[]): Promise<Uint8Array> {
  const lineElements = lines.map(
    (line, lineIndex) => `<text x="130" y="${340 + lineIndex * 80}" font-size="38">${line}</text>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200" font-family="sans-serif">
    <rect width="900" height="1200" fill="#8a7560"/>
    <rect x="70" y="60" width="760" height="1080" fill="#fcfbf7"/>
    <text x="450" y="180" font-size="46" font-weight="bold" text-anchor="middle">${title}</text>
    <path d="M130 240H770M130 980H770" stroke="#555" stroke-width="3" stroke-dasharray="12 8"/>
    ${lineElements.join('')}
    <text x="450" y="1060" font-size="30" fill="#555" text-anchor="middle">Sample document</text>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
