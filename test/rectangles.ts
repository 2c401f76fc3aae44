import type { Rectangle, Size } from '@/domain/geometry';

const TOLERANCE = 1e-6;

function isInside({ left, top, width, height }: Rectangle, area: Size) {
  const fitsAcross = left >= -TOLERANCE && width > 0 && left + width <= area.width + TOLERANCE;
  return fitsAcross && top >= -TOLERANCE && height > 0 && top + height <= area.height + TOLERANCE;
}

function isOverlapping(first: Rectangle, second: Rectangle) {
  const overlapsAcross = first.left < second.left + second.width && second.left < first.left + first.width;
  return overlapsAcross && first.top < second.top + second.height && second.top < first.top + first.height;
}

/** Returns the rectangles that leave `area` or overlap another. */
export function findMisplacedRectangles(rectangles: Rectangle[], area: Size) {
  return rectangles.filter(
    (rectangle) =>
      !isInside(rectangle, area) || rectangles.some((other) => other !== rectangle && isOverlapping(rectangle, other)),
  );
}
