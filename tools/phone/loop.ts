import { setImmediate as afterMicrotasks } from 'node:timers/promises';
import minBy from 'lodash/minBy';
import type { Meter } from './meter';

/** Among tasks that are due together, the lowest runs first. React's own are from 1 to 5. */
export const PRIORITY = { event: 0, usual: 3, timer: 4 };

const MOST_TASKS_AT_ONCE = 20_000;

interface Task {
  work(): unknown;
  dueAt: number;
  priority: number;
}

export type Loop = ReturnType<typeof createLoop>;

/** The JavaScript thread, on a clock that moves only when it is told to. */
export function createLoop(complain: (problem: string) => void, meter: Meter) {
  const tasks = new Map<number, Task>();
  let uptime = 0;
  let lastId = 0;

  function later(work: Task['work'], delayMs = 0, priority = PRIORITY.usual, id = ++lastId) {
    tasks.set(id, { work, dueAt: uptime + delayMs, priority });
    return id;
  }

  function takeNext(until: number) {
    const due = [...tasks].filter(([, { dueAt }]) => dueAt <= until);
    const soonest = Math.min(...due.map(([, { dueAt }]) => dueAt));
    const first = due.filter(([, { dueAt }]) => dueAt === soonest);
    const [id, task] = minBy(first, ([, { priority }]) => priority) ?? [];
    if (id !== undefined) tasks.delete(id);
    return task;
  }

  /** The clock stands still for a task that waits on the outside world. */
  async function perform(work: Task['work']) {
    meter.start();
    try {
      await work();
    } catch (error) {
      complain(`Uncaught: ${(error as Error).stack ?? error}`);
    }
    await afterMicrotasks();
    meter.stop();
  }

  async function run(ms: number) {
    const until = uptime + ms;
    let atOnce = 0;
    for (let task = takeNext(until); task; task = takeNext(until)) {
      atOnce = task.dueAt > uptime ? 0 : atOnce + 1;
      if (atOnce > MOST_TASKS_AT_ONCE) throw new Error('The app never comes to rest');
      uptime = task.dueAt;
      await perform(task.work);
    }
    uptime = until;
  }

  return { later, perform, run, cancel: (id: number) => tasks.delete(id), uptime: () => uptime };
}
