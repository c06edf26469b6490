import { INITIAL_ZOOM, MAX_ZOOM_SCALE, panZoom, scaleZoom } from '@/utils/zoom';

const viewport = { width: 400, height: 800 };

test('zooming on the top left corner keeps that corner fixed', () => {
  expect(scaleZoom(INITIAL_ZOOM, viewport, 2, 0, 0)).toEqual({
    scale: 2,
    offsetX: 200,
    offsetY: 400,
  });
});

test('limits the scale', () => {
  expect(scaleZoom(INITIAL_ZOOM, viewport, 100).scale).toBe(MAX_ZOOM_SCALE);
});

test("panning stops at the content's edge", () => {
  expect(panZoom({ ...INITIAL_ZOOM, scale: 2 }, viewport, -999, 50)).toEqual({
    scale: 2,
    offsetX: -200,
    offsetY: 50,
  });
});
