import pLimit from 'p-limit';
import * as v from 'valibot';
import { ForgottenKey, type Disk } from './disk';
import { keepsAll, openVersioned, versionOf, type Format } from './schema';

const WRITE_RETRY_MS = 2000;

export type StorageProblem = 'unreadable' | 'damaged' | 'newer' | 'unwritten';

export interface StoredDocument extends Format<object> {
  key: string;
  /** For what the user typed, which no download can bring back. */
  keepsCopy?: boolean;
  /** Between the names on the disk and those in the store, where they differ. */
  renames?: { read(stored: object): object; write(data: object): object };
}

const Envelope = v.object({ data: v.looseObject({}) });

type Options = { disk: Disk; now(): number; report(problem: StorageProblem): void };

/** One stored value that is never written over unless it was read whole or kept aside. */
export function createDocumentStorage(document: StoredDocument, { disk, now, report }: Options) {
  const keys = document.keepsCopy ? [document.key, `copy:${document.key}`] : [document.key];
  const inTurn = pLimit(1);
  const onDisk = new Map<string, string>();
  const wanted = new Map<string, string>();
  let lockedBy: StorageProblem | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function readKey(key: string) {
    const raw = await disk.read(key).catch((error: Error) => error);
    if (raw === null) return { state: 'empty' } as const;
    if (typeof raw !== 'string') {
      return { state: raw instanceof ForgottenKey ? 'forgotten' : 'failed' } as const;
    }
    onDisk.set(key, raw);
    const opened = openVersioned(raw, document, stored => v.parse(Envelope, stored).data);
    if (opened === 'newer') return { state: 'newer' } as const;
    const isWhole = opened !== undefined && keepsAll(opened.value, opened.upgraded);
    if (!isWhole) wanted.set(`damaged:${key}:${now()}`, raw);
    return { state: isWhole ? 'whole' : 'damaged', data: opened?.value } as const;
  }

  /** In order, so that damaged text is kept aside before it is replaced. */
  async function flush() {
    clearTimeout(retry);
    try {
      for (const [key, text] of [...wanted]) {
        if (text !== onDisk.get(key)) await disk.write(key, text);
        onDisk.set(key, text);
      }
    } catch {
      retry = setTimeout(() => inTurn(flush), WRITE_RETRY_MS);
      return 'unwritten' as const;
    }
  }

  return {
    async read() {
      const copies = await Promise.all(keys.map(readKey));
      const found = (state: (typeof copies)[number]['state']) =>
        copies.find(copy => copy.state === state);
      const best = found('whole') ?? copies.find(copy => copy.data);
      if (found('newer')) lockedBy = 'newer';
      // An unread original may be newer than its copy, and the next launch may read it.
      else if (copies[0]?.state === 'failed') lockedBy = 'unreadable';
      else if (!best && (found('failed') || found('forgotten'))) lockedBy = 'unreadable';
      if (document.keepsCopy && !best && found('forgotten')) disk.freeze();
      if (!found('whole') && found('damaged')) report('damaged');
      return best?.data && (document.renames?.read(best.data) ?? best.data);
    },
    async write(data: object) {
      const stored = document.renames?.write(data) ?? data;
      const text = JSON.stringify({ version: versionOf(document), data: stored });
      keys.forEach(key => wanted.set(key, text));
      const problem = await inTurn(() => lockedBy ?? flush());
      if (problem) report(problem);
    },
  };
}
