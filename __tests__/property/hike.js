import assert from 'node:assert/strict';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { stretchesOf } from '../../src/store/downloads/segment';
import { placeShown } from '../../src/store/downloads/slice';
import {
  clearOfflineData,
  deleteSegments,
  leaveScreen,
  returnToApp,
  updateRange,
} from '../../src/store/downloads/thunks';
import { appLeft, toastDismissed } from '../../src/store/session/slice';
import { tick } from '../../src/store/session/thunks';
import { settingsChanged } from '../../src/store/settings/slice';
import { noteEdited, shelterUnstarred } from '../../src/store/stars/slice';
import { starShelter } from '../../src/store/stars/thunks';
import { rangeAhead } from '../../src/store/trail/range';
import { MOUNTAINEER, siteOf } from '../support/sites';
import { START } from '../support/world';
import { checkSavedRows, checkStatusLine, placesAhead } from './claims';
import { forecastsOn } from './disk';

const GOOD_REPLIES = ['healthy', 'nullFields'];
const plain = value => JSON.parse(JSON.stringify(value));
const same = (actual, expected, promise) =>
  assert.deepEqual(plain(actual), plain(expected), promise);
const nameOf = ({ openedId, direction }) => `${openedId} ${direction}`;

/**
 * Drives the real store one step at a time, and checks its promises after each.
 * Every request is held at the stand-in until a step answers it, so a seed replays exactly.
 */
export async function startHike(world, { cacheCap, ...build }) {
  const { device, standIn } = world;
  const state = () => world.store.getState();
  const dispatch = action => world.store.dispatch(action);

  const held = new Map();
  const openRequests = () => [...device.network.open].map(({ id }) => held.get(id));
  const broken = [];

  // Each reply carries its own number, in hundredths, as the day's high.
  let lastSerial = 0;
  const goodSerials = new Map();
  let known = {};

  // What the user has done, and how much of that the disk has had the chance to take.
  let user = { notes: {}, settings: { direction: 'NOBO' }, opens: [] };
  let durable = plain(user);
  let viewed = MOUNTAINEER;
  let diskMode = 'healthy';
  let stalledWrites = [];
  let clearsUnderway = 0;
  let clearedThrough = 0;

  device.beforeWrite = async key => {
    if (diskMode === 'stalled') await new Promise(resume => stalledWrites.push(resume));
    if (diskMode === 'failing') throw new Error('disk failure');
    if (!Array.isArray(key)) return;
    const kept = device.forecastIds().filter(id => !key.some(removed => removed.endsWith(id)));
    if (clearsUnderway === 0 && kept.length < cacheCap) broken.push('evicted with room to spare');
    key.forEach(removed => delete known[removed.split(':')[2]]);
  };
  standIn.requests.length = 0;
  standIn.behaviour = {
    dayCount: 1,
    fault: request =>
      new Promise(answer =>
        held.set(request.headers['x-request'], { ids: [siteOf(request).id], request, answer }),
      ),
    edit: ({ days }) => Object.assign(days[0], { tempmax: lastSerial / 100, tempmin: -1 }),
  };

  function checkForecasts() {
    const onDisk = forecastsOn(device);
    for (const [id, { serial }] of Object.entries(known)) {
      assert(onDisk[id]?.serial >= serial, 'a good forecast went, or gave way to an older one');
    }
    for (const [id, { serial }] of Object.entries(onDisk)) {
      assert(goodSerials.get(serial)?.includes(id), 'a bad reply was stored');
      assert(serial > clearedThrough, 'a cleared forecast came back');
      assert.equal(state().forecasts.stored[id]?.days[0].highF, serial / 100, 'not as on disk');
    }
    same(Object.keys(state().forecasts.stored).sort(), Object.keys(onDisk).sort());
    known = onDisk;
  }

  function checkRequests() {
    const ids = openRequests().flatMap(request => request.ids);
    assert.equal(new Set(ids).size, ids.length, 'a site is in flight twice');
    assert(openRequests().length <= 4, 'over four at once');
    assert(state().run.queue.length <= 30 + 25, 'the queue is too long');
  }

  async function settle() {
    do await nextTurn();
    while (openRequests().includes(undefined));
    await jest.advanceTimersByTimeAsync(0);
    while (openRequests().includes(undefined)) await nextTurn();
    dispatch(tick());

    if (diskMode === 'healthy') durable = plain(user);
    same(broken, []);
    checkRequests();
    checkForecasts();
    checkStatusLine(state(), viewed, known);
    checkSavedRows(state(), known);
    for (const segment of state().segments.items) {
      assert(user.opens.includes(nameOf(segment)), 'a deleted or cleared segment came back');
    }
    const notes = state().stars.items.map(({ shelterId, note }) => [shelterId, note]);
    same(Object.fromEntries(notes), user.notes, 'a star or a note was lost');
    same({ ...state().settings, ...user.settings }, state().settings, 'a setting was lost');
  }

  const steps = {
    open(shelter) {
      const { direction } = user.settings;
      viewed = shelter;
      user.opens.push(nameOf({ openedId: shelter.id, direction }));
      dispatch(placeShown({ placeId: shelter.id, screen: 'Detail' }));
      dispatch(updateRange(rangeAhead(shelter, direction)));
    },
    goBack: () => dispatch(leaveScreen('Detail')),
    leave: () => dispatch(appLeft()),
    comeBack: () => dispatch(returnToApp()),
    async answer([which, faults]) {
      for (const fault of faults) {
        const waiting = openRequests();
        const { ids, request, answer } = waiting[which % waiting.length] ?? {};
        if (!answer) return;
        lastSerial += 1;
        if (GOOD_REPLIES.includes(fault)) goodSerials.set(lastSerial, ids);
        held.delete(request.headers['x-request']);
        answer(fault);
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
        assert.equal(state().session.toast.kind, 'unwritten', 'a failed save went unmentioned');
      }
    },
    unstar({ id }) {
      delete user.notes[id];
      dispatch(shelterUnstarred(id));
    },
    deleteSegment(which) {
      const rows = stretchesOf(state().segments.items);
      const { segments } = rows[which % rows.length] ?? {};
      if (!segments) return;
      user.opens = user.opens.filter(open => !segments.map(nameOf).includes(open));
      dispatch(deleteSegments(segments));
    },
    clear() {
      const through = lastSerial;
      user.opens = [];
      clearsUnderway += 1;
      dispatch(clearOfflineData()).then(() => {
        clearsUnderway -= 1;
        if (diskMode === 'healthy') clearedThrough = through;
      });
    },
    jumpClock(ms) {
      jest.setSystemTime(Date.now() + ms);
      dispatch(tick());
    },
    async setDisk(mode) {
      diskMode = mode;
      if (mode !== 'stalled') stalledWrites.splice(0).forEach(resume => resume());
      await nextTurn();
      if (mode === 'healthy') await world.pass(2000);
    },
    async restart() {
      world.quit();
      const now = Date.now();
      jest.clearAllTimers(); // which also resets the clock
      jest.setSystemTime(now);
      stalledWrites = [];
      clearsUnderway = 0;
      user = plain(durable);
      world.start({ ...build, cacheCap });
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
      while (device.network.open.size > 0) await hike.take('answer', [0, ['healthy']]);
    },
    async makeRoom() {
      cacheCap = Infinity;
      await hike.take('restart');
    },
    /** The sites with no forecast, of `last`'s range and of every segment of the last 7 days. */
    holes(last) {
      const recent = state().segments.items.filter(
        ({ openedAt }) => Date.now() - openedAt <= 7 * 86_400_000,
      );
      const asked = [last, ...placesAhead(last, user.settings.direction)].map(({ id }) => id);
      asked.push(...recent.flatMap(({ openedId, siteIds }) => [openedId, ...siteIds]));
      return [...new Set(asked)].filter(id => !known[id]?.isUsable);
    },
  };

  device.disk.clear();
  jest.setSystemTime(START);
  await hike.take('restart');
  return hike;
}
