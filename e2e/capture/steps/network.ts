/** Unlike the browser's offline mode, this leaves the app's bundled pictures available, as on a phone. */
export function setAirplaneMode(app, isOn) {
  return app.page.evaluate((value) => {
    localStorage.setItem('preview.airplaneMode', value);
    dispatchEvent(new Event('storage'));
  }, String(isOn));
}
