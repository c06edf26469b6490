import type { PDFPageProxy } from 'pdfjs-dist';

import { createTaskQueue } from '@/utils/taskQueue';

/** 24 MB a canvas, and 250 dots per inch on a US Letter page. */
const MAX_CANVAS_PIXELS = 6_000_000;
const RESIZE_DEBOUNCE_MS = 150;

export interface PageView {
  page: PDFPageProxy;
  element: HTMLElement;
  aspectRatio: number;
  /** 0 while the page has no canvas. */
  canvasWidthPx: number;
}

/** Creates an empty element with the page's proportions. */
export function createPageView(page: PDFPageProxy): PageView {
  const { width, height } = page.getViewport({ scale: 1 });
  const element = document.createElement('section');
  element.style.aspectRatio = `${width} / ${height}`;
  return { page, element, aspectRatio: width / height, canvasWidthPx: 0 };
}

/** Returns the page's width in screen pixels, pinch zoom included, up to the canvas limit. */
function getCanvasWidthPx({ element, aspectRatio }: PageView): number {
  const widthPx = element.clientWidth * devicePixelRatio * (visualViewport?.scale ?? 1);
  return Math.floor(Math.min(widthPx, Math.sqrt(MAX_CANVAS_PIXELS * aspectRatio)));
}

async function extractText(page: PDFPageProxy): Promise<string> {
  const { items } = await page.getTextContent();
  return items.map((item) => ('str' in item ? item.str + (item.hasEOL ? '\n' : '') : '')).join('');
}

async function renderPage(pageView: PageView): Promise<void> {
  const { page, element } = pageView;
  const widthPx = getCanvasWidthPx(pageView);
  if (widthPx === pageView.canvasWidthPx) return;

  const viewport = page.getViewport({ scale: widthPx / page.getViewport({ scale: 1 }).width });
  const canvas = document.createElement('canvas');
  canvas.width = widthPx;
  canvas.height = Math.floor(viewport.height);
  await page.render({ canvas, viewport }).promise;
  element.replaceChildren(canvas);
  pageView.canvasWidthPx = widthPx;
  // Screen readers read a canvas's fallback content. The page stays visible without it.
  canvas.textContent = await extractText(page).catch(() => '');
}

function releasePage(pageView: PageView): void {
  pageView.element.replaceChildren();
  pageView.page.cleanup();
  pageView.canvasWidthPx = 0;
}

/** Keeps canvases only for the pages near the viewport, so that memory use has a bound. */
export function startPageRendering(pageViews: PageView[], onError: (error: Error) => void): void {
  const enqueueTask = createTaskQueue();
  const nearbyElements = new Set<Element>();
  let resizeTimer: number | undefined;

  function updatePages(): void {
    enqueueTask(async () => {
      for (const pageView of pageViews) {
        if (nearbyElements.has(pageView.element)) await renderPage(pageView);
        else releasePage(pageView);
      }
    }).catch(onError);
  }

  function handleIntersections(entries: IntersectionObserverEntry[]): void {
    for (const { target, isIntersecting } of entries) {
      if (isIntersecting) nearbyElements.add(target);
      else nearbyElements.delete(target);
    }
    updatePages();
  }

  function handleResize(): void {
    window.clearTimeout(resizeTimer);
    resizeTimer = window.setTimeout(updatePages, RESIZE_DEBOUNCE_MS);
  }

  const observer = new IntersectionObserver(handleIntersections, { rootMargin: '50% 0px' });
  for (const { element } of pageViews) observer.observe(element);
  new ResizeObserver(handleResize).observe(document.body);
  visualViewport?.addEventListener('resize', handleResize);
}
