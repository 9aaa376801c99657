const NEW_FARM = 'new';

/** Each farm has its own draft, and all new farms share one. */
export function getFarmDraftKey(farmId: string | undefined): string {
  return `farmDraft:${farmId ?? NEW_FARM}`;
}

/** Returns the parameters of the farm form that `key` belongs to, or null for another key. */
export function parseFarmDraftKey(key: string): { farmId?: string } | null {
  const [, farmId] = /^farmDraft:([\w-]+)$/.exec(key) ?? [];
  if (!farmId) return null;
  return farmId === NEW_FARM ? {} : { farmId };
}
