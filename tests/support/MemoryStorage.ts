import type { KeyValueStorage } from '@/services/ports';

export class MemoryStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();
  shouldFailReads = false;
  shouldFailWrites = false;

  async getAllKeys() {
    if (this.shouldFailReads) throw new Error('Injected read failure');
    return [...this.items.keys()];
  }

  async multiGet(keys: readonly string[]) {
    return keys.map((key) => [key, this.items.get(key) ?? null] as const);
  }

  async setItem(key: string, value: string) {
    if (this.shouldFailWrites) throw new Error('Injected write failure');
    this.items.set(key, value);
  }

  async removeItem(key: string) {
    if (this.shouldFailWrites) throw new Error('Injected write failure');
    this.items.delete(key);
  }
}
