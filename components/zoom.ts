export interface Size {
  width: number;
  height: number;
}

export interface Spot {
  x: number;
  y: number;
}

/** How far content is enlarged, and how far its middle is from its frame's. */
export interface Pose extends Spot {
  zoom: number;
}

export interface Stage {
  frame: Size;
  /** At zoom 1. */
  content: Size;
  maxZoom: number;
}

/** The largest size of this shape that the frame holds. */
export function fitInto(frame: Size, aspectRatio: number): Size {
  const width = Math.min(frame.width, frame.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

/** Content covers its frame where it is large enough to, and is centred where not. */
export function withinBounds({ frame, content }: Stage, { zoom, x, y }: Pose): Pose {
  'worklet';
  const spareX = Math.max(0, content.width * zoom - frame.width) / 2;
  const spareY = Math.max(0, content.height * zoom - frame.height) / 2;
  return {
    zoom,
    x: Math.min(spareX, Math.max(-spareX, x)),
    y: Math.min(spareY, Math.max(-spareY, y)),
  };
}

/** Zooms by a factor, keeping still what is under a spot of the frame. */
export function zoomAbout(stage: Stage, pose: Pose, factor: number, spot: Spot): Pose {
  'worklet';
  const zoom = Math.min(stage.maxZoom, Math.max(1, pose.zoom * factor));
  const growth = zoom / pose.zoom;
  const x = spot.x - stage.frame.width / 2;
  const y = spot.y - stage.frame.height / 2;
  return withinBounds(stage, { zoom, x: x + (pose.x - x) * growth, y: y + (pose.y - y) * growth });
}

/** What is under a spot of the frame, measured from the content's corner at zoom 1. */
export function contentAt({ frame, content }: Stage, pose: Pose, spot: Spot): Spot {
  return {
    x: (spot.x - frame.width / 2 - pose.x) / pose.zoom + content.width / 2,
    y: (spot.y - frame.height / 2 - pose.y) / pose.zoom + content.height / 2,
  };
}
