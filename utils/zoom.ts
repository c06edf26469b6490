export const MIN_ZOOM_SCALE = 1;
export const MAX_ZOOM_SCALE = 6;

export interface Size {
  width: number;
  height: number;
}

/** The offsets move the scaled content's centre away from the viewport's centre. */
export interface Zoom {
  scale: number;
  offsetX: number;
  offsetY: number;
}

export const INITIAL_ZOOM: Zoom = { scale: MIN_ZOOM_SCALE, offsetX: 0, offsetY: 0 };

function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

/** Moves the content, but not so far that an edge enters the viewport. */
export function panZoom(
  { scale, offsetX, offsetY }: Zoom,
  viewport: Size,
  deltaX: number,
  deltaY: number,
): Zoom {
  const maxOffsetX = (viewport.width * (scale - 1)) / 2;
  const maxOffsetY = (viewport.height * (scale - 1)) / 2;
  return {
    scale,
    offsetX: clampValue(offsetX + deltaX, -maxOffsetX, maxOffsetX),
    offsetY: clampValue(offsetY + deltaY, -maxOffsetY, maxOffsetY),
  };
}

/** Multiplies the scale by `factor`. The content under the viewport's focal point stays there. */
export function scaleZoom(
  zoom: Zoom,
  viewport: Size,
  factor: number,
  focalX = viewport.width / 2,
  focalY = viewport.height / 2,
): Zoom {
  const scale = clampValue(zoom.scale * factor, MIN_ZOOM_SCALE, MAX_ZOOM_SCALE);
  const growth = scale / zoom.scale - 1;
  const deltaX = (zoom.offsetX + viewport.width / 2 - focalX) * growth;
  const deltaY = (zoom.offsetY + viewport.height / 2 - focalY) * growth;
  return panZoom({ ...zoom, scale }, viewport, deltaX, deltaY);
}
