const MAX_SCALE = 5;

export interface Size {
  width: number;
  height: number;
}

export interface ZoomLayout {
  viewport: Size;
  /** Only the aspect ratio matters: at scale 1 the image is fitted inside the viewport. */
  image: Size;
}

/** `x` and `y` are the offset of the image's centre from the viewport's centre, in points. */
export type Zoom = { scale: number; x: number; y: number };

export const INITIAL_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

/** An image shorter than the viewport stays centred; a longer one leaves no gap at an edge. */
function clampOffset(offset: number, imageLength: number, viewportLength: number): number {
  'worklet';
  const maxOffset = (imageLength - viewportLength) / 2;
  return maxOffset > 0 ? Math.min(Math.max(offset, -maxOffset), maxOffset) : 0;
}

export function clampZoom({ scale, x, y }: Zoom, { viewport, image }: ZoomLayout): Zoom {
  'worklet';
  const fitScale = Math.min(viewport.width / image.width, viewport.height / image.height);
  return {
    scale,
    x: clampOffset(x, image.width * fitScale * scale, viewport.width),
    y: clampOffset(y, image.height * fitScale * scale, viewport.height),
  };
}

/** Multiplies the scale by `factor`, keeping the content under `focalPoint` (viewport coordinates). */
export function scaleZoom(
  zoom: Zoom,
  factor: number,
  focalPoint: { x: number; y: number },
  layout: ZoomLayout,
): Zoom {
  'worklet';
  const scale = Math.min(Math.max(zoom.scale * factor, 1), MAX_SCALE);
  const appliedFactor = scale / zoom.scale;
  const focalX = focalPoint.x - layout.viewport.width / 2;
  const focalY = focalPoint.y - layout.viewport.height / 2;
  const x = focalX + (zoom.x - focalX) * appliedFactor;
  const y = focalY + (zoom.y - focalY) * appliedFactor;
  return clampZoom({ scale, x, y }, layout);
}
