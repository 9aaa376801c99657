import { createCircle, createPoint, createPoints, createSquare } from '../test/support/geometry';
import { convertHectaresToAcres, getBoundingBox, validateBoundary } from './boundary';

const [A, B, C, D] = [
  { lat: 18.52, lng: 73.85 },
  { lat: 18.52, lng: 73.8509471 },
  { lat: 18.5209035, lng: 73.8509471 },
  { lat: 18.5209035, lng: 73.85 },
];

describe('validateBoundary', () => {
  it.each([
    ['anticlockwise', [A, B, C, D]],
    ['clockwise', [D, C, B, A]],
  ])('measures a 100 m square drawn %s as 1.000 ha', (_direction, points) => {
    expect(validateBoundary(points)).toMatchObject({ ok: true, areaHa: '1.000' });
  });

  it('returns the centroid', () => {
    const { centroid } = validateBoundary([A, B, C, D]);
    expect(centroid).toEqual({ lat: expect.closeTo(18.5204518, 6), lng: expect.closeTo(73.8504736, 6) });
  });

  it('drops a repeated point and a closing point', () => {
    expect(validateBoundary([A, B, B, C, D, A])).toMatchObject({ ok: true, points: [A, B, C, D] });
  });

  it('returns the same result for its own points', () => {
    const result = validateBoundary([A, B, B, C, D, A]);
    expect(validateBoundary(result.points)).toEqual(result);
  });

  it('rounds coordinates to 7 decimal places', () => {
    expect(validateBoundary([{ lat: 18.520000049, lng: 73.849999951 }, B, C]).points[0]).toEqual(A);
  });

  it('accepts a concave boundary with collinear points', () => {
    const points = createPoints([0, 0], [50, 0], [100, 0], [100, 50], [50, 50], [50, 100], [0, 100]);
    expect(validateBoundary(points)).toMatchObject({ ok: true, areaHa: '0.750' });
  });

  it.each([
    ['2,000 points', createCircle(2000)],
    ['0.01 ha', createSquare(10)],
  ])('accepts the limit of %s', (_limit, points) => {
    expect(validateBoundary(points).ok).toBe(true);
  });

  it.each([
    ['no points', [], 'boundary_too_few_points'],
    ['2 distinct points', [A, B, B, A], 'boundary_too_few_points'],
    ['2,001 points', createCircle(2001), 'boundary_too_many_points'],
    ['a latitude of 91', [A, B, { lat: 91, lng: 73 }], 'boundary_invalid_coordinates'],
    ['a NaN', [A, B, { lat: NaN, lng: 73 }], 'boundary_invalid_coordinates'],
    ['crossing edges', [A, C, B, D], 'boundary_self_intersecting'],
    ['a point on another edge', [A, B, C, createPoint(50, 0), D], 'boundary_self_intersecting'],
    ['a spike that returns on itself', [A, B, createPoint(150, -20), B, C, D], 'boundary_self_intersecting'],
    ['points on one line', createPoints([0, 0], [50, 0], [100, 0]), 'boundary_area_too_small'],
    ['0.008 ha', createSquare(9), 'boundary_area_too_small'],
    ['502 ha', createSquare(2240), 'boundary_area_too_large'],
  ])('rejects %s', (_description, points, errorCode) => {
    expect(validateBoundary(points)).toMatchObject({ ok: false, errorCode });
  });
});

it('converts hectares to acres', () => {
  expect(convertHectaresToAcres('1.338')).toBe('3.31');
});

it('returns the bounding box of points', () => {
  expect(getBoundingBox([C, A, B])).toEqual({
    minLat: 18.52,
    maxLat: 18.5209035,
    minLng: 73.85,
    maxLng: 73.8509471,
  });
});
