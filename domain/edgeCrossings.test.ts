import { kinks } from '@turf/kinks';
import fc from 'fast-check';

import { createPoints } from '../test/support/geometry';
import { findEdgeCrossings } from './edgeCrossings';

it('names the two edges that cross', () => {
  const ring = createPoints([0, 0], [100, 100], [100, 0], [0, 100]);
  expect(findEdgeCrossings(ring, 10)).toMatchObject([{ edgeIndexes: [0, 2] }]);
});

it('finds as many crossings as a comparison of all pairs of edges', () => {
  const position = fc.tuple(fc.integer({ min: 0, max: 30 }), fc.integer({ min: 0, max: 30 }));
  const rings = fc.uniqueArray(position, { minLength: 4, maxLength: 12, selector: String });
  fc.assert(
    fc.property(rings, (positions) => {
      const expectedCount = kinks({ type: 'Polygon', coordinates: [[...positions, positions[0]]] }).features
        .length;
      const ring = positions.map(([x, y]) => ({ lat: y / 1e7, lng: x / 1e7 }));
      expect(findEdgeCrossings(ring, Infinity)).toHaveLength(expectedCount);
    }),
    { seed: 1, numRuns: 200 },
  );
});
