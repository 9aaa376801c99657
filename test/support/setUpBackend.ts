import { Backend } from '../../dev/backend/Backend';
import { TestOrganisation } from './TestOrganisation';

/** Starts a real backend for the test file. The returned object holds a new `organisation` for each test. */
export function setUpBackend() {
  const fixture = {};
  beforeAll(async () => {
    fixture.backend = await Backend.startTemporary();
  });
  beforeEach(async () => {
    fixture.organisation = await TestOrganisation.create(fixture.backend);
  });
  afterEach(() => fixture.organisation.destroy());
  afterAll(() => fixture.backend.destroy());
  return fixture;
}
