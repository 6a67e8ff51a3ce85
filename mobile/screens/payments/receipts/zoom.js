export const MAX_SCALE = 5;
export const FITTED = { scale: 1, x: 0, y: 0 };

const clamp = (value, low, high) => Math.min(high, Math.max(low, value));

/** `view` scaled by `factor` about the frame's middle and moved, without leaving the frame. */
export function moveView(view, frame, { factor = 1, dx = 0, dy = 0 }) {
  const scale = clamp(view.scale * factor, 1, MAX_SCALE);
  const place = (offset, delta, length) => {
    const slack = (length * (scale - 1)) / 2;
    return clamp((offset * scale) / view.scale + delta, -slack, slack);
  };
  return { scale, x: place(view.x, dx, frame.width), y: place(view.y, dy, frame.height) };
}

/** Where one or two fingers are: their middle, and how far apart. */
export function gripOf(touches) {
  const [a, b = a] = touches;
  return {
    count: touches.length,
    x: (a.pageX + b.pageX) / 2,
    y: (a.pageY + b.pageY) / 2,
    span: Math.hypot(a.pageX - b.pageX, a.pageY - b.pageY),
  };
}

/** The move from one grip to the next. A finger that lands or lifts moves nothing. */
export function moveBetween(from, to) {
  if (from?.count !== to.count) return {};
  return { factor: from.span > 0 ? to.span / from.span : 1, dx: to.x - from.x, dy: to.y - from.y };
}
