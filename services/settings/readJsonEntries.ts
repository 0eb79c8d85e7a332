import * as v from 'valibot';

import type { KeyValueStorage } from '../ports';

const jsonSchema = v.fallback(v.pipe(v.string(), v.parseJson()), undefined);

/** Returns the values stored under `keyPrefix`, by key without the prefix. Invalid JSON reads as undefined. */
export async function readJsonEntries(
  storage: KeyValueStorage,
  keyPrefix: string,
): Promise<Record<string, unknown>> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  const entries = await storage.multiGet(keys);
  return Object.fromEntries(
    entries.map(([key, json]) => [key.slice(keyPrefix.length), v.parse(jsonSchema, json)]),
  );
}
