import { createSquare } from '../../../test/support/geometry';
import { createProjector, createUniformInsets, fitCamera, unprojectPoint, zoomCamera } from './projection';

const size = { width: 400, height: 600 };
const viewport = { ...size, camera: { center: { lat: 18.52, lng: 73.85 }, zoom: 18 } };

it('projects an unprojected point back to the same place', () => {
  const position = unprojectPoint({ x: 30, y: 500 }, viewport);
  expect(createProjector(viewport)(position)).toEqual({ x: expect.closeTo(30), y: expect.closeTo(500) });
});

it('fits points between the insets', () => {
  const camera = fitCamera(createSquare(), size, { ...createUniformInsets(20), right: 80 }, 21);
  const [southWest, southEast] = createSquare().map(createProjector({ ...size, camera }));
  expect([southWest.x, southEast.x]).toEqual([expect.closeTo(20), expect.closeTo(320)]);
});

it('keeps the focus in place when zooming', () => {
  const position = unprojectPoint({ x: 50, y: 100 }, viewport);
  const camera = zoomCamera(viewport, 1.5, { x: 50, y: 100 });
  expect(createProjector({ ...size, camera })(position)).toEqual({
    x: expect.closeTo(50),
    y: expect.closeTo(100),
  });
});
