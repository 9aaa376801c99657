/** Why the server flagged an accepted record for the admin. */
export const reviewReasons = [
  'rate_superseded',
  'farmer_deleted',
  'commodity_archived',
  'collection_point_archived',
  'future_timestamp',
] as const;
export type ReviewReason = (typeof reviewReasons)[number];
