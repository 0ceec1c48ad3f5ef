import isEqual from 'lodash/isEqual';
import pLimit from 'p-limit';
import * as v from 'valibot';
import { readJson } from './schema';
import { FORMAT_VERSION, type Disk } from './disk';

const WRITE_RETRY_MS = 2000;

type StorageProblem = 'unreadable' | 'damaged' | 'unwritten';

const Versioned = v.object({ version: v.literal(FORMAT_VERSION), data: v.unknown() });

interface Options<Data> {
  disk: Disk;
  key: string;
  schema: v.GenericSchema<unknown, Data>;
  now(): number;
  report(problem: StorageProblem): void;
}

/** One stored value that is never written over unless it was read whole or kept aside. */
export function createDocumentStorage<Data>(options: Options<Data>) {
  const { disk, key, schema, now, report } = options;
  const inTurn = pLimit(1);
  let writable = false;
  let onDisk: string | null = null;
  let latest = '';
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function salvage(raw: string) {
    const stored = readJson(Versioned, raw);
    const result = v.safeParse(schema, stored?.data);
    const data = result.success ? result.output : undefined;
    if (data === undefined || !isEqual(data, stored?.data)) {
      report('damaged');
      await disk.write(`damaged:${key}:${now()}`, raw).catch(() => {
        writable = false;
      });
    }
    return data;
  }

  async function flush() {
    clearTimeout(retry);
    const text = latest;
    try {
      if (text !== onDisk) await disk.write(key, text);
      onDisk = text;
      return true;
    } catch {
      retry = setTimeout(() => inTurn(flush), WRITE_RETRY_MS);
      return false;
    }
  }

  return {
    async read() {
      try {
        onDisk = await disk.read(key);
      } catch {
        return undefined;
      }
      writable = true;
      return onDisk === null ? undefined : salvage(onDisk);
    },
    async write(data: Data) {
      if (!writable) return report('unreadable');
      latest = JSON.stringify({ version: FORMAT_VERSION, data });
      if (!(await inTurn(flush))) report('unwritten');
    },
  };
}
