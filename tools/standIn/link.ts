import { setTimeout as sleep } from 'node:timers/promises';

export type Link = ReturnType<typeof createLink>;

/** One slow link, on which the packets of all replies take turns. */
export function createLink({ kbps, roundTripMs }: { kbps: number; roundTripMs: number }) {
  let freeAt = 0;
  return {
    packetBytes: 1400,
    roundTrip: () => sleep(roundTripMs),
    async carry(bytes: number) {
      freeAt = Math.max(freeAt, performance.now()) + (bytes * 8) / kbps;
      await sleep(freeAt - performance.now());
    },
  };
}
