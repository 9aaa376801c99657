import { importDemoWeather } from '../dev/demo/demoWeather';
import { setUpBackend } from './support/setUpBackend';

const fixture = setUpBackend();

it('gives a farm a 48-hour forecast through the operator commands', async () => {
  const { backend, organisation } = fixture;
  await organisation.addReferenceData();
  await organisation.runSql(`
    INSERT INTO farms (id, farmer_id, name, boundary, area_ha, centroid_lat, centroid_lng, created_by, updated_at)
    SELECT gen_random_uuid(), farmers.id, 'Canal plot', '{}', 1, 18.8271, 74.3733, members.id, now()
    FROM farmers JOIN members USING (org_id) WHERE org_id = get_org_id()`);

  await importDemoWeather(backend);

  const { api } = organisation.adminDevice.session;
  const forecast = await api.request({ url: '/weather', params: { lat: 18.83, lng: 74.37 } });
  expect(forecast).toMatchObject({ lat: 18.8, lng: 74.4, hours: { length: 48 } });
});
