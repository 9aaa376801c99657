/** Remembers reads within one transaction, by key. Its owner clears it after a write that could change them. */
export class ReadCache {
  private readonly valuesByKey = new Map<string, unknown>();

  async getOrRead<Value>(keyParts: string[], read: () => Promise<Value>): Promise<Value> {
    const key = keyParts.join(' ');
    if (!this.valuesByKey.has(key)) this.valuesByKey.set(key, await read());
    return this.valuesByKey.get(key) as Value;
  }

  clear(): void {
    this.valuesByKey.clear();
  }
}
