export interface Size {
  width: number;
  height: number;
}

/** A position relative to the centre of the frame. */
interface Point {
  x: number;
  y: number;
}

/** The photo's scale, and the position of its centre. */
interface Zoom extends Point {
  scale: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
const MAX_SCALE = 5;

/** Multiplies the scale by `factor`, and keeps the part of the photo at `focus` in position. */
export function scaleZoom(zoom: Zoom, factor: number, focus: Point): Zoom {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(1, zoom.scale * factor));
  const ratio = scale / zoom.scale;
  return {
    scale,
    x: focus.x - (focus.x - zoom.x) * ratio,
    y: focus.y - (focus.y - zoom.y) * ratio,
  };
}

function clampOffset(offset: number, photoLength: number, frameLength: number): number {
  'worklet';
  const maxOffset = Math.max(0, (photoLength - frameLength) / 2);
  return Math.min(maxOffset, Math.max(-maxOffset, offset));
}

/** Centres the photo along an axis where it is smaller than `frame`, and else leaves no gap. */
export function clampZoom({ scale, x, y }: Zoom, aspectRatio: number, frame: Size): Zoom {
  'worklet';
  const photoWidth = Math.min(frame.width, frame.height * aspectRatio) * scale;
  return {
    scale,
    x: clampOffset(x, photoWidth, frame.width),
    y: clampOffset(y, photoWidth / aspectRatio, frame.height),
  };
}
