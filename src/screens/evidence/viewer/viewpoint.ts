import type { Size } from '@/domain/evidence/drawing';

export interface Point {
  x: number;
  y: number;
}

/** Where the photo's centre is, from the stage's. At a zoom of 1 the whole photo just fits. */
export interface Viewpoint extends Point {
  zoom: number;
}

export interface Movement extends Partial<Point> {
  factor?: number;
  /** What stays put while zooming, measured from the stage's centre. */
  about?: Point;
}

export const WHOLE: Viewpoint = { zoom: 1, x: 0, y: 0 };

const LEAST_FULL_ZOOM = 4;
/** Taller than any phone's screen, against its width. */
const LONG = 2.4;
const LEAST_SWIPE = 60;

export const clamp = (value: number, low: number, high: number): number =>
  Math.min(Math.max(value, low), high);

/** Points for each pixel when the whole photo fits. */
export function fitOf(photo: Size, stage: Size): number {
  return Math.min(stage.width / photo.width, stage.height / photo.height);
}

export const isLong = ({ width, height }: Size): boolean =>
  height / width > LONG;

const zoomToWidth = (photo: Size, stage: Size): number =>
  stage.width / photo.width / fitOf(photo, stage);

/** A long screenshot would be a sliver if it were shown whole, so it fills the width from its top. */
export function opening(photo: Size, stage: Size): Viewpoint {
  return isLong(photo)
    ? moved(
        WHOLE,
        { factor: zoomToWidth(photo, stage), y: Infinity },
        photo,
        stage,
      )
    : WHOLE;
}

/** The pages that a drag turns: 1, -1 or 0. None while the photo has room to slide sideways. */
export function turnOf(
  drag: Point,
  { zoom }: Viewpoint,
  photo: Size,
  stage: Size,
): number {
  const sideways =
    Math.abs(drag.x) > Math.max(LEAST_SWIPE, 2 * Math.abs(drag.y));
  return sideways && zoom <= zoomToWidth(photo, stage) * 1.01
    ? -Math.sign(drag.x)
    : 0;
}

/** Zooms until a pixel fills a point, and never lets the photo slide out of sight. */
export function moved(
  from: Viewpoint,
  { factor = 1, about = WHOLE, x = 0, y = 0 }: Movement,
  photo: Size,
  stage: Size,
): Viewpoint {
  const fit = fitOf(photo, stage);
  const most = Math.max(LEAST_FULL_ZOOM * zoomToWidth(photo, stage), 1 / fit);
  const zoom = clamp(from.zoom * factor, 1, most);
  const along = (
    axis: keyof Point,
    side: keyof Size,
    shift: number,
  ): number => {
    const slack = Math.max(0, photo[side] * fit * zoom - stage[side]) / 2;
    const zoomed =
      about[axis] + ((from[axis] - about[axis]) * zoom) / from.zoom;
    return clamp(zoomed + shift, -slack, slack);
  };
  return { zoom, x: along('x', 'width', x), y: along('y', 'height', y) };
}

/** One finger drags and two pinch. Points are measured from the stage's centre. */
export function movementOf(before: Point[], after: Point[]): Movement {
  if (before.length !== after.length || after.length === 0) {
    return {};
  }
  const [from, to] = [before, after].map(([a, b = a]) => ({
    x: (a.x + b.x) / 2,
    y: (a.y + b.y) / 2,
    spread: Math.max(1, Math.hypot(a.x - b.x, a.y - b.y)),
  }));
  return {
    factor: to.spread / from.spread,
    about: from,
    x: to.x - from.x,
    y: to.y - from.y,
  };
}
