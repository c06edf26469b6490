export type PdfErrorCode = 'pdf_damaged' | 'pdf_password_protected' | 'pdf_viewer_failed';

export interface PagePosition {
  /** Starts at 1. */
  pageNumber: number;
  pageCount: number;
}

/** What the app sends to the viewer, as JSON. At a `zoom` of 1, a page fits the viewer's width. */
export type ViewerCommand = { type: 'open'; base64: string } | { type: 'zoom'; zoom: number };

/** What the viewer sends to the app, as JSON. It accepts commands once it has sent `ready`. */
export type ViewerEvent =
  | { type: 'ready' }
  | { type: 'loaded' }
  | { type: 'position'; position: PagePosition }
  | { type: 'error'; errorCode: PdfErrorCode };
