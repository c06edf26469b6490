import type { PagePosition } from './messages';

/**
 * The current page is the one under a reference line that moves from the top of the viewport to
 * its bottom as the document scrolls, so that the first and the last page are both reached.
 */
export function getPagePosition(pageElements: HTMLElement[]): PagePosition {
  const { scrollHeight, clientHeight } = document.documentElement;
  const referenceY = (clientHeight * scrollY) / Math.max(scrollHeight - clientHeight, 1);
  const reachedPages = pageElements.filter(
    (element) => element.getBoundingClientRect().top <= referenceY,
  );
  return { pageNumber: Math.max(reachedPages.length, 1), pageCount: pageElements.length };
}

/** Resizes the pages around the viewport's top left corner, where reading starts. */
export function setZoom(zoom: number): void {
  const { scrollX: previousX, scrollY: previousY } = window;
  const previousWidth = document.body.offsetWidth;
  document.body.style.width = `${zoom * 100}%`;
  const scale = document.body.offsetWidth / previousWidth;
  scrollTo(previousX * scale, previousY * scale);
}
