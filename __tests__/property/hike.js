import assert from 'node:assert/strict';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { savedRowsOf } from '../../src/store/downloads/segments/savedRows';
import { runEvents } from '../../src/store/downloads/slice';
import {
  clearOfflineData,
  deleteSavedRow,
  leaveScreen,
  returnToApp,
  openRange,
} from '../../src/store/downloads/thunks';
import { changeUsualDay } from '../../src/store/plan/route/edits';
import { editPlan, sayHere } from '../../src/store/plan/thunks';
import { appLeft, toastDismissed } from '../../src/store/session/slice';
import { tick } from '../../src/store/session/thunks';
import { settingsChanged } from '../../src/store/settings/slice';
import { noteEdited, shelterUnstarred } from '../../src/store/stars/slice';
import { starShelter } from '../../src/store/stars/thunks';
import { rangeAhead } from '../../src/store/trail/range';
import { featureFor } from '../../tools/standIn/weatherService';
import { MOUNTAINEER, siteAt } from '../support/sites';
import { DAY, MINUTE, START } from '../support/world';
import { checkSavedRows, checkStatusLine, placesAhead } from './claims';
import { forecastsOn } from './disk';

/** The places that each reply may save. A fault of one service is a healthy reply from another. */
function savedBy(fault, { places, query }, ids) {
  const harmless = ['healthy', 'nullFields', 'specFields'];
  if (places.length === 0) harmless.push('nullTemperatures', 'badLocation');
  if (!query.has('models')) harmless.push('minutely', 'streamError', 'wrongLength', 'onePlaceBad');
  if (harmless.includes(fault)) return ids;
  return fault === 'onePlaceBad' ? ids.slice(1) : undefined;
}

const plain = value => JSON.parse(JSON.stringify(value));
const same = (actual, expected, promise) =>
  assert.deepEqual(plain(actual), plain(expected), promise);
const nameOf = ({ openedId, direction }) => `${openedId} ${direction}`;

/**
 * Drives the real store one step at a time, and checks its promises after each.
 * Every request is held at the stand-in until a step answers it, so a seed replays exactly.
 */
export async function startHike(world, { cacheCap, apiKey, services }) {
  const { device, standIn } = world;
  const urls = { openMeteoUrl: standIn.noaa.url, alertsUrl: standIn.alerts.url };
  const build = { apiKey, ...(services === 'all' && urls) };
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
  let user = {
    notes: {},
    settings: { direction: 'NOBO' },
    opens: [],
    alertsClearedThrough: 0,
    plan: { pace: 12 },
  };
  let hasClockJumped = false;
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
  standIn.reset({
    dayCount: 1,
    fault: request =>
      new Promise(answer => {
        const places = request.query.has('daily') ? [] : request.places;
        const ids = places.flatMap(place => siteAt(place)?.id ?? []);
        held.set(request.headers['x-request'], { ids, request, answer });
      }),
  });
  standIn.behaviour.edit = ({ days }) =>
    Object.assign(days[0], { tempmax: lastSerial / 100, tempmin: -1 });
  standIn.noaa.behaviour.edit = places =>
    places.forEach(({ hourly }) => hourly.temperature_2m.fill(lastSerial / 100));
  standIn.alerts.behaviour.edit = (reply, { query }) =>
    (reply.features = [
      featureFor(query.get('zone').split(','), Date.now(), { id: String(lastSerial) }),
    ]);

  function checkAlerts() {
    const { items, checkedAt } = state().alerts;
    for (const { id } of items) {
      assert(goodSerials.has(Number(id)), 'a bad reply became an alert');
      assert(Number(id) > user.alertsClearedThrough, 'a cleared alert came back');
    }
    // Each good reply has an alert for every code asked, and counties are in every request.
    for (const code of Object.keys(checkedAt).filter(
      one => one[2] === 'C' && Math.abs(Date.now() - checkedAt[one]) < DAY,
    )) {
      assert(
        items.some(({ codes }) => codes.includes(code)) || hasClockJumped,
        'an alert was lost',
      );
    }
  }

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
    const toTimeline = openRequests().filter(({ request }) => request.query.has('elements'));
    assert(toTimeline.length <= 4, 'over four at once');
    // The stand-in's own limits have their own test.
    standIn.noaa.requests.length = 0;
    standIn.rain.requests.length = 0;
    standIn.snow.requests.length = 0;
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
    checkAlerts();
    const { told, pace } = state().plan;
    same({ toldAt: told?.at, pace }, user.plan, 'the plan was lost');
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
      dispatch(runEvents.placeShown({ placeId: shelter.id, screen: 'Detail' }));
      dispatch(openRange(rangeAhead(shelter, direction)));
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
        const saved = savedBy(fault, request, ids);
        if (saved) goodSerials.set(lastSerial, saved);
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
      const { latest, older } = savedRowsOf(state().segments.items);
      const rows = [latest, ...older];
      const row = rows[which % rows.length];
      if (!row) return;
      user.opens = user.opens.filter(open => !row.segments.map(nameOf).includes(open));
      dispatch(deleteSavedRow(row, 'A row'));
      const left = state().segments.items;
      assert(
        left.every(({ fromMile, toMile }) => toMile <= row.fromMile || fromMile >= row.toMile),
        'deleted miles are still listed',
      );
      // What is left of a segment can begin at another place, and an open of other miles goes on.
      user.opens.push(...[...left, ...state().run.awaited].map(nameOf));
    },
    clear() {
      const through = lastSerial;
      Object.assign(user, { opens: [], alertsClearedThrough: through });
      clearsUnderway += 1;
      dispatch(clearOfflineData()).then(() => {
        clearsUnderway -= 1;
        if (diskMode === 'healthy') clearedThrough = through;
      });
    },
    startHere({ id, mile }) {
      user.plan.toldAt = Math.floor(Date.now() / MINUTE) * MINUTE;
      dispatch(sayHere({ mile, siteId: id }));
    },
    stepPace(step) {
      if (!state().plan.start) return;
      user.plan.pace = Math.min(Math.max(user.plan.pace + step, 4), 30);
      dispatch(editPlan(changeUsualDay({ pace: user.plan.pace })));
    },
    jumpClock(ms) {
      hasClockJumped ||= Math.abs(ms) > 29 * DAY;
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
      for (let answered = 0; device.network.open.size > 0; answered += 1) {
        assert(answered < 200, 'the run does not end');
        await hike.take('answer', [0, ['healthy']]);
      }
    },
    async makeRoom() {
      cacheCap = Infinity;
      await hike.take('restart');
    },
    savedCount: () => Object.values(known).filter(({ isUsable }) => isUsable).length,
    /** The sites with no forecast, of `last`'s range and of every segment of the last 7 days. */
    holes(last) {
      const recent = state().segments.items.filter(
        ({ openedAt }) => Date.now() - openedAt <= 7 * DAY,
      );
      const asked = [last, ...placesAhead(last, user.settings.direction)].map(({ id }) => id);
      asked.push(...recent.flatMap(({ openedId, aheadIds }) => [openedId, ...aheadIds]));
      return [...new Set(asked)].filter(id => !known[id]?.isUsable);
    },
  };

  device.disk.clear();
  jest.setSystemTime(START);
  await hike.take('restart');
  return hike;
}
