import { buildTripMap } from './buildTripMap';

const origin = { lat: 18, lng: 74 };
const stamp = { lat: 19, lng: 74 };
const destination = { lat: 20, lng: 74 };

function listLinePoints(status) {
  const status_events = [{ lat: null, lng: null }, stamp];
  return buildTripMap({ trip: { status, status_events }, origin, destination }).polylines.map(
    (line) => line.points,
  );
}

it('continues from the last stamp to the destination with a second line while in transit', () => {
  expect(listLinePoints('in_transit')).toEqual([
    [origin, stamp],
    [stamp, destination],
  ]);
});

it('draws one line through the origin, the stamps and the destination once delivered', () => {
  expect(listLinePoints('delivered')).toEqual([[origin, stamp, destination], []]);
});
