export const stockErrorMessages = {
  insufficient_stock: 'The movement would take the balance below 0',
  stock_count_outdated: 'expected_balance_kg differs from the current balance',
  stock_unchanged: 'The adjustment does not change the balance',
  collection_not_available: 'Only a collection with status "recorded" can be received or loaded',
  collection_already_received: 'The collection has already entered stock',
  collection_on_trip: 'The collection is loaded on a trip',
  trip_not_editable: 'Only a trip with status "planned" can be edited',
  trip_plan_changed: "plan_fingerprint differs from that of the trip's load, origin and destination",
  trip_load_mismatch: 'load or origin_point_id does not follow from collection_ids',
  invalid_trip_transition: "The status does not follow the trip's current status",
} as const;
