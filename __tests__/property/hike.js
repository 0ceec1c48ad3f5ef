import assert from 'node:assert/strict';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { overlaps, segmentProgress } from '../../src/store/downloads/segment';
import { DEFAULT_SETTINGS } from '../../src/store/settings/settings';
import { noteEdited, shelterUnstarred } from '../../src/store/stars/slice';
import { toastDismissed } from '../../src/store/session/slice';
import { settingsChanged } from '../../src/store/settings/slice';
import {
  clearOfflineData,
  deleteSegment,
  openShelter,
  starShelter,
  tick,
} from '../../src/store/downloads/thunks';
import { siteOf } from '../support/sites';
import { START } from '../support/world';

const GOOD_REPLIES = ['healthy', 'nullFields'];
const plain = value => JSON.parse(JSON.stringify(value));
const same = (actual, expected, promise) =>
  assert.deepEqual(plain(actual), plain(expected), promise);

/**
 * Drives the real store one step at a time, and checks its promises after each.
 * Every request is held at the stand-in until a step answers it, so a seed replays exactly.
 */
export async function startHike(world, { apiKey, cacheCap }) {
  const { device, standIn } = world;
  const state = () => world.store.getState();
  const dispatch = action => world.store.dispatch(action);

  const inFlight = new Map();
  const broken = [];
  let width;

  // Each reply carries its own number as the day's high.
  let lastSerial = 0;
  const goodSerials = new Map();
  const serialsOnDisk = () =>
    Object.fromEntries(
      device
        .forecastIds()
        .map(id => [id, JSON.parse(device.disk.get(`sample:forecast:${id}`)).days[0][1]]),
    );

  // What the user has done, and how much of that the disk has had the chance to take.
  let user = { notes: {}, settings: { ...DEFAULT_SETTINGS }, deleted: [], cleared: false };
  let durable = plain(user);
  let diskMode = 'healthy';
  let stalledWrites = [];
  let clearsUnderway = 0;
  let clearedThrough = 0;

  function watch(shelter, request) {
    if (inFlight.has(shelter.id)) broken.push(`${shelter.name} is in flight twice`);
    inFlight.set(shelter.id, undefined);
    if (inFlight.size > width) broken.push(`${inFlight.size} in flight, over a width of ${width}`);
    request.then(({ kind }) => {
      inFlight.delete(shelter.id);
      if (kind === 'busy') width = 1;
    });
  }

  function checkRemoval(keys) {
    if (clearsUnderway > 0) return;
    const kept = device.forecastIds().filter(id => !keys.some(key => key.endsWith(id)));
    if (kept.length < cacheCap) broken.push('a forecast was removed from a cache with room');
  }

  device.beforeWrite = async key => {
    if (diskMode === 'stalled') await new Promise(resume => stalledWrites.push(resume));
    if (diskMode === 'failing') throw new Error('disk failure');
    if (Array.isArray(key)) {
      checkRemoval(key);
      key.forEach(removed => delete known[removed.split(':')[2]]);
    }
  };
  standIn.requests.length = 0;
  standIn.behaviour = {
    dayCount: 1,
    fault: request => new Promise(answer => inFlight.set(siteOf(request).id, answer)),
    edit: ({ days }) => (days[0].tempmax = lastSerial),
  };

  let known = {};

  function checkForecasts() {
    const onDisk = serialsOnDisk();
    for (const [id, serial] of Object.entries(known)) {
      assert(onDisk[id] >= serial, 'a good forecast went, or gave way to an older one');
    }
    for (const [id, serial] of Object.entries(onDisk)) {
      assert.equal(goodSerials.get(serial), id, 'a bad reply was stored');
      assert(serial > clearedThrough, 'a cleared forecast came back');
    }
    const shown = Object.values(state().forecasts).map(({ shelterId, days }) => [
      shelterId,
      days[0].highF,
    ]);
    same(Object.fromEntries(shown), onDisk, 'the screen and the disk disagree');
    known = onDisk;
  }

  function checkSegments() {
    const segments = state().segments.items;
    assert(!user.cleared || segments.length === 0, 'a cleared segment came back');
    for (const segment of segments) {
      assert(!user.deleted.some(gone => overlaps(gone, segment)), 'a deleted segment came back');
      assert(
        !segments.some(other => other !== segment && overlaps(other, segment)),
        'segments overlap',
      );
      if (segmentProgress(segment, state().forecasts).status === 'complete') {
        assert(
          segment.siteIds.every(id => id in known),
          'complete, but not all on disk',
        );
      }
      if (inFlight.size === 0 && diskMode !== 'stalled') {
        assert(['ended', 'refused'].includes(segment.run), 'running with nothing to wait for');
      }
    }
  }

  async function settle() {
    do await nextTurn();
    while ([...inFlight.values()].includes(undefined));
    // redux-persist writes one field per timer.
    await jest.advanceTimersByTimeAsync(10);
    while ([...inFlight.values()].includes(undefined)) await nextTurn();

    if (diskMode === 'healthy') durable = plain(user);
    same(broken, []);
    checkForecasts();
    checkSegments();
    const notes = state().stars.items.map(({ shelterId, note }) => [shelterId, note]);
    same(Object.fromEntries(notes), user.notes, 'a star or a note was lost');
    same({ ...state().settings, _persist: undefined }, user.settings, 'a setting was lost');
  }

  const steps = {
    open(shelter) {
      Object.assign(user, { deleted: [], cleared: false });
      dispatch(openShelter(shelter));
    },
    async answer([which, faults]) {
      for (const fault of faults) {
        const [id, send] = [...inFlight][which % inFlight.size] ?? [];
        if (!send) return;
        lastSerial += 1;
        if (GOOD_REPLIES.includes(fault)) goodSerials.set(lastSerial, id);
        inFlight.set(id, undefined);
        send(fault);
        await settle();
      }
    },
    timeOut: () => world.pass(15_000),
    change(settings) {
      Object.assign(user.settings, settings);
      dispatch(settingsChanged(settings));
    },
    async star([{ id }, note]) {
      const isNews = user.notes[id] !== note.trim();
      user.notes[id] = note.trim();
      dispatch(toastDismissed());
      dispatch(starShelter(id));
      dispatch(noteEdited({ shelterId: id, note }));
      await settle();
      if (diskMode === 'failing' && isNews && durable.notes[id] !== note.trim()) {
        assert.equal(state().session.toast, 'unwritten', 'a failed save went unmentioned');
      }
    },
    unstar({ id }) {
      delete user.notes[id];
      dispatch(shelterUnstarred(id));
    },
    deleteSegment(which) {
      const segments = state().segments.items;
      const segment = segments[which % segments.length];
      if (!segment) return;
      user.deleted.push(segment);
      dispatch(deleteSegment(segment));
    },
    clear() {
      const through = lastSerial;
      user.cleared = true;
      clearsUnderway += 1;
      dispatch(clearOfflineData()).then(() => {
        clearsUnderway -= 1;
        if (diskMode === 'healthy') clearedThrough = through;
      });
      inFlight.forEach((_, id) => inFlight.set(id, undefined));
    },
    jumpClock(ms) {
      jest.setSystemTime(Date.now() + ms);
      dispatch(tick());
    },
    async setDisk(mode) {
      diskMode = mode;
      stalledWrites
        .splice(0)
        .forEach(resume => (mode === 'stalled' ? stalledWrites.push(resume) : resume()));
      await nextTurn();
      if (mode === 'healthy') await world.pass(2000);
    },
    async restart() {
      world.quit();
      const now = Date.now();
      jest.clearAllTimers(); // which also resets the clock
      jest.setSystemTime(now);
      while (inFlight.size > 0) await nextTurn();
      stalledWrites = [];
      clearsUnderway = 0;
      width = apiKey ? 4 : 1;
      user = plain(durable);
      world.start({ apiKey, cacheCap, watch });
      await world.until(() => assert(state().session.ready));
    },
  };

  const hike = {
    async take(name, argument) {
      await steps[name](argument);
      await settle();
    },
    async drain() {
      await hike.take('setDisk', 'healthy');
      while (inFlight.size > 0) await hike.take('answer', [0, ['healthy']]);
    },
    async makeRoom() {
      cacheCap = Infinity;
      await hike.take('restart');
    },
    statuses: () =>
      state().segments.items.map(segment => segmentProgress(segment, state().forecasts).status),
    async end() {
      world.quit();
      while (inFlight.size > 0) await nextTurn();
    },
  };

  device.disk.clear();
  jest.setSystemTime(START);
  await hike.take('restart');
  return hike;
}
