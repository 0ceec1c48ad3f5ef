export type Meter = ReturnType<typeof createMeter>;

function cpuMs() {
  const { user, system } = process.cpuUsage();
  return (user + system) / 1000;
}

/** The CPU time of the app's own JavaScript, without the host's layout and bookkeeping. */
export function createMeter() {
  let totalMs = 0;
  let since: number | undefined;
  const meter = {
    read: () => totalMs,
    start: () => (since = cpuMs()),
    stop() {
      if (since !== undefined) totalMs += cpuMs() - since;
      since = undefined;
    },
    /** Told of each frame, with the meter stopped. */
    onFrame() {},
    leavingOut(layOut: () => void) {
      const wasRunning = since !== undefined;
      meter.stop();
      layOut();
      meter.onFrame();
      if (wasRunning) meter.start();
    },
  };
  return meter;
}
