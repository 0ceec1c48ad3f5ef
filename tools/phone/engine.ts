import { PRIORITY, type Loop } from './loop';

const FRAME_MS = 16;
const WARNING_LEVEL = 2;

type Callback = (...values: unknown[]) => unknown;

function createScheduler(loop: Loop) {
  type Scheduled = { id: number; isCancelled?: boolean };
  return {
    unstable_ImmediatePriority: 1,
    unstable_UserBlockingPriority: 2,
    unstable_NormalPriority: 3,
    unstable_LowPriority: 4,
    unstable_IdlePriority: 5,
    unstable_scheduleCallback(priority: number, first: Callback) {
      const scheduled: Scheduled = { id: 0 };
      // A task that returns a function goes on with it.
      function queue(work: Callback) {
        const step = () => {
          const rest = work(false);
          if (typeof rest === 'function' && !scheduled.isCancelled) queue(rest as Callback);
        };
        scheduled.id = loop.later(step, 0, priority);
      }
      queue(first);
      return scheduled;
    },
    unstable_cancelCallback(scheduled: Scheduled) {
      scheduled.isCancelled = true;
      loop.cancel(scheduled.id);
    },
    unstable_shouldYield: () => false,
    unstable_requestPaint() {},
    unstable_getCurrentPriorityLevel: () => PRIORITY.usual,
    unstable_now: loop.uptime,
  };
}

function createTimers(loop: Loop) {
  function timer(work: Callback, ms: number, id?: number) {
    // The loop must not wait for a promise of the app's, which may need the loop to settle.
    const fire = () => {
      work();
    };
    return loop.later(fire, Math.max(ms, 1), PRIORITY.timer, id);
  }
  return {
    setTimeout: (work: Callback, ms = 0, ...values: unknown[]) => timer(() => work(...values), ms),
    setInterval(work: Callback, ms: number) {
      const id = timer(function repeat() {
        timer(repeat, ms, id);
        work();
      }, ms);
      return id;
    },
    requestAnimationFrame: (work: Callback) => timer(() => work(loop.uptime()), FRAME_MS),
    clearTimeout: loop.cancel,
    clearInterval: loop.cancel,
    cancelAnimationFrame: loop.cancel,
  };
}

/** The globals that React Native's bridgeless runtime gives a bundle, and the way to call into it. */
export function createEngine(loop: Loop, complain: (problem: string) => void) {
  const callable = new Map<string, () => Record<string, Callback>>();
  return {
    globals: {
      ...createTimers(loop),
      RN$Bridgeless: true,
      RN$registerCallableModule: callable.set.bind(callable),
      nativeRuntimeScheduler: createScheduler(loop),
      nativePerformanceNow: loop.uptime,
      nativeLoggingHook(text: string, level: number) {
        if (level >= WARNING_LEVEL) complain(`Logged: ${text}`);
      },
      // React Native takes this as the sign of an engine that has promises of its own.
      HermesInternal: {
        hasPromise: () => true,
        useEngineQueue: () => true,
        enablePromiseRejectionTracker() {},
        getRuntimeProperties: () => ({}),
      },
    },
    /** A native module's event. */
    emit(name: string, detail?: unknown) {
      loop.later(() => callable.get('RCTDeviceEventEmitter')?.().emit?.(name, detail));
    },
  };
}
