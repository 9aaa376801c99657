import { createPoints, createSquare } from '../test/support/geometry';
import { doBoundariesOverlap } from './boundaryOverlap';

it.each([
  ['the same boundary', createSquare(), true],
  ['a boundary shifted by half', createSquare(100, 50), true],
  ['a small boundary inside', createSquare(10, 40), true],
  ['a strip across, with no point inside', createPoints([-50, 40], [150, 40], [150, 60], [-50, 60]), true],
  ['a neighbour that shares an edge', createSquare(100, 100), false],
  ['a neighbour drawn 1 m over the edge', createSquare(100, 99), false],
  ['a triangle that shares only the bounding box', createPoints([80, 150], [150, 80], [150, 150]), false],
])('reports the overlap of a square with %s', (_description, other, expected) => {
  expect(doBoundariesOverlap(createSquare(), other)).toBe(expected);
});
