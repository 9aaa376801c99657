/** A 100 m square near Pune. */
export const SQUARE_CORNERS = [
  { lat: 18.52, lng: 73.85 },
  { lat: 18.52, lng: 73.8509471 },
  { lat: 18.5209035, lng: 73.8509471 },
  { lat: 18.5209035, lng: 73.85 },
];

/** In the open boundary editor, replaces the points with typed coordinates. */
export async function typeBoundaryPoints(app, points) {
  await app.pressButton('Type coordinates');
  await app.fillFields({ 'Latitude, longitude': points.map(({ lat, lng }) => `${lat}, ${lng}`).join('\n') });
  await app.pressButton('Show on map');
}

/** Taps the topmost map at each `{ x, y }`, in layout points from its top left corner. */
export async function tapMapPoints(app, screenPoints) {
  const map = app.page.getByRole('img', { name: 'Map' }).last();
  for (const position of screenPoints) await map.click({ position });
}
