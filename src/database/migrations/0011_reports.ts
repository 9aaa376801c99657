export const reportsMigration = `
  CREATE INDEX crop_seasons_harvest ON crop_seasons (status, expected_harvest);
  CREATE INDEX trips_last_change ON trips (status, status_events ->> '$[#-1].changed_at');
`;
