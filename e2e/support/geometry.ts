export function getCenterPoint({ x, y, width, height }) {
  return { x: x + width / 2, y: y + height / 2 };
}

export async function readCenterPoint(locator) {
  return getCenterPoint(await locator.boundingBox());
}
