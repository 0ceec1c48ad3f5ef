// Each page writes whole documents from its own memory, so only one page at a time may write. The
// page in use takes the browser's lock from the last, and reads the disk afresh.
import AsyncStorage from '@react-native-async-storage/async-storage';

const LOCK = 'trail-weather-data';
// News of a stolen lock comes late to a page that was asleep, so each write also checks this key.
const OWNER_KEY = 'owner';

const never = () => new Promise(() => {});

function pending() {
  let resolve;
  const promise = new Promise(done => (resolve = done));
  return { promise, resolve };
}

/** A full disk leaves no mark at all, which still fences the last owner out. */
function markOwner(id) {
  try {
    localStorage.setItem(OWNER_KEY, id);
    return id;
  } catch {
    localStorage.removeItem(OWNER_KEY);
    return null;
  }
}

/** Storage that does nothing more once its page has lost the data. */
function storageWhile(isOwner) {
  const guarded =
    method =>
    (...parts) =>
      isOwner() ? AsyncStorage[method](...parts) : never();
  return { ...AsyncStorage, setItem: guarded('setItem'), multiRemove: guarded('multiRemove') };
}

/**
 * Calls `open(storage)` whenever this page comes to own the data. That gives `ready`, a promise
 * that the page shows what is on the disk, and `close`.
 */
export function ownDataWhileInUse(open) {
  let tenure;

  function giveUp() {
    tenure?.end();
    tenure = undefined;
  }

  function take() {
    if (document.hidden || tenure?.isHeld()) return;
    giveUp();
    const granted = pending();
    const released = pending();
    let mark;
    let app;
    const own = {
      isReady: false,
      isHeld: () => tenure === own && (!app || localStorage.getItem(OWNER_KEY) === mark),
      end() {
        app?.close();
        released.resolve();
      },
      ready: granted.promise.then(async () => {
        if (tenure !== own) return;
        mark = markOwner(Math.random().toFixed(12));
        app = open(storageWhile(own.isHeld));
        await app.ready;
        own.isReady = true;
      }),
    };
    tenure = own;
    navigator.locks
      .request(LOCK, { steal: true }, () => {
        granted.resolve();
        return released.promise;
      })
      .catch(() => tenure === own && giveUp());
  }

  /** A press on a page that does not yet show the disk waits until it does. */
  function holdPress(event) {
    take();
    if (!tenure || tenure.isReady) return;
    event.stopImmediatePropagation();
    event.preventDefault();
    if (event.type === 'click')
      tenure.ready.then(() => event.target.closest('button, div')?.click());
  }

  // A sleeping page hears nothing, and one that holds a lock cannot be kept for Back.
  window.addEventListener('pagehide', giveUp);
  document.addEventListener('freeze', giveUp);
  // The last owner's final write can arrive after this page has read the disk.
  window.addEventListener('storage', ({ key }) => {
    if (key === OWNER_KEY || !tenure?.isHeld()) return;
    giveUp();
    take();
  });
  for (const type of ['pageshow', 'focus', 'visibilitychange', 'resume', 'pointerdown']) {
    window.addEventListener(type, take, { capture: true });
  }
  window.addEventListener('click', holdPress, { capture: true });
  window.addEventListener('keydown', event => event.key === 'Enter' && holdPress(event), {
    capture: true,
  });
  take();
}
