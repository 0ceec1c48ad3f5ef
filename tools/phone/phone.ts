import { find, findAll, labelOf, textsUnder, windowInFront, type Target } from './eyes';
import { createFingers } from './fingers';
import type { Handset } from './handset';
import { createHost, type World } from './host';
import { launch, type Launch } from './launch';
import { layoutFaultsOf } from './layout/faults';
import { pictureOf } from './layout/picture';
import { createMeter } from './meter';
import { rectOf } from './tree';

const LONGEST_PROBLEM = 400;

export type Phone = ReturnType<typeof createPhone>;

/** A phone with no SDK: a release bundle, run in Node on a stand-in for the native side. */
export function createPhone(source: string, handset: Handset, given: Omit<World, 'now' | 'meter'>) {
  const problems = new Set<string>();
  let current: Launch | undefined;
  let uptime = () => 0;
  let bootedAt = 0;
  const world: World = { ...given, meter: createMeter(), now: () => bootedAt + uptime() };

  function running() {
    if (!current) throw new Error('The app has not been launched');
    return current;
  }
  const root = () => running().fabric.root.node;
  const fingers = createFingers(running);

  return {
    ...fingers,
    handset,
    world,
    /** Every error, warning and unknown native call so far. */
    problems: () => [...problems],
    isRunning: () => current !== undefined,
    seen: () => running().host.seen,
    /** Kills the app if it is running, and starts it on the same disk. */
    async launch(time = world.now()) {
      const host = createHost(handset, world, problem =>
        problems.add(problem.slice(0, LONGEST_PROBLEM)),
      );
      bootedAt = time;
      uptime = host.loop.uptime;
      current = await launch(source, host);
      await fingers.wait();
    },
    /** Locks the screen, and unlocks it at this time. */
    async returnAt(time: number) {
      running().host.emit('appStateDidChange', { app_state: 'background' });
      await fingers.wait(0);
      bootedAt += time - world.now();
      running().host.emit('appStateDidChange', { app_state: 'active' });
      await fingers.wait();
    },
    has: (target: Target) => findAll(root(), target).length > 0,
    text: (target?: Target) =>
      textsUnder(target ? find(root(), target) : windowInFront(root())).join('\n'),
    labels: (target: Target) => findAll(root(), target).map(labelOf),
    rectOf: (target: Target) => rectOf(find(root(), target).view),
    layoutFaults: () => layoutFaultsOf(root(), handset),
    picture: () => pictureOf(root(), handset, running().views.hasKeyboard()),
  };
}
