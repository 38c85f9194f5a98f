import fc from 'fast-check';
import {
  createViewport,
  getPixelAt,
  getViewBox,
  transformViewport,
  zoomViewport,
} from '../../../../src/features/editor/utils/viewport';

const viewport = createViewport(
  { width: 96, height: 48 },
  { width: 384, height: 384 },
);
const positionArbitrary = fc.record({ x: fc.nat(383), y: fc.nat(383) });

it('centres a wide display in a square canvas', () => {
  expect(getViewBox(viewport)).toEqual({ x: 0, y: -24, width: 96, height: 96 });
});

it.each([
  [
    { x: 0, y: 96 },
    { x: 0, y: 0 },
  ],
  [
    { x: 383.9, y: 287.9 },
    { x: 95, y: 47 },
  ],
  [
    { x: 4, y: 95.9 },
    { x: 1, y: -1 },
  ],
])('maps position %j to pixel %j', (position, expectedPixel) => {
  expect(getPixelAt(viewport, position)).toEqual(expectedPixel);
});

it('finds each pixel where the view box draws it, at any zoom and pan', () => {
  const pixelArbitrary = fc.record({ x: fc.nat(95), y: fc.nat(47) });
  const scaleArbitrary = fc.double({ min: 1, max: 8, noNaN: true });
  fc.assert(
    fc.property(
      positionArbitrary,
      positionArbitrary,
      scaleArbitrary,
      pixelArbitrary,
      (fromPosition, toPosition, scale, pixel) => {
        const zoomedViewport = transformViewport(
          viewport,
          fromPosition,
          toPosition,
          scale,
        );
        const viewBox = getViewBox(zoomedViewport);
        const position = {
          x: ((pixel.x + 0.5 - viewBox.x) / viewBox.width) * 384,
          y: ((pixel.y + 0.5 - viewBox.y) / viewBox.height) * 384,
        };

        expect(getPixelAt(zoomedViewport, position)).toEqual(pixel);
      },
    ),
    { seed: 1 },
  );
});

it('keeps the pinched pixel under the fingers', () => {
  const zoomedViewport = transformViewport(
    viewport,
    { x: 102, y: 182 },
    { x: 150, y: 200 },
    4,
  );

  expect(getPixelAt(zoomedViewport, { x: 150, y: 200 })).toEqual({
    x: 25,
    y: 21,
  });
});

it('stops panning at the edge of the display', () => {
  const pannedViewport = transformViewport(
    zoomViewport(viewport, 4),
    { x: 0, y: 0 },
    { x: 5000, y: 5000 },
    1,
  );

  expect(getViewBox(pannedViewport)).toEqual({
    x: 0,
    y: 0,
    width: 24,
    height: 24,
  });
});

it.each([
  [0.1, 1],
  [100, 8],
])('limits a scale of %d to zoom %d', (scale, expectedZoom) => {
  expect(zoomViewport(viewport, scale).zoom).toBe(expectedZoom);
});
