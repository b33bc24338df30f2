import { clampZoom, INITIAL_ZOOM, scaleZoom, type ZoomLayout } from './zoomGeometry';

/** At scale 1 the image measures 400 × 300 points. */
const LAYOUT: ZoomLayout = {
  viewport: { width: 400, height: 600 },
  image: { width: 4_000, height: 3_000 },
};
const CENTER = { x: 200, y: 300 };

describe('scaleZoom', () => {
  it('keeps the content under the focal point', () => {
    expect(scaleZoom(INITIAL_ZOOM, 2, { x: 300, y: 300 }, LAYOUT)).toEqual({
      scale: 2,
      x: -100,
      y: 0,
    });
  });

  it('stops at a scale of 5', () => {
    expect(scaleZoom({ scale: 4, x: 0, y: 0 }, 2, CENTER, LAYOUT).scale).toBe(5);
  });

  it('recentres the image at the minimum scale', () => {
    expect(scaleZoom({ scale: 3, x: 250, y: -80 }, 0.1, CENTER, LAYOUT)).toEqual({
      scale: 1,
      x: 0,
      y: 0,
    });
  });
});

describe('clampZoom', () => {
  it('stops a pan at the edges of the image', () => {
    expect(clampZoom({ scale: 3, x: 900, y: -900 }, LAYOUT)).toEqual({ scale: 3, x: 400, y: -150 });
  });

  it('centres the image on an axis where it is shorter than the viewport', () => {
    expect(clampZoom({ scale: 1.5, x: 0, y: 70 }, LAYOUT).y).toBe(0);
  });
});
