// Each page writes whole documents from its own memory, so only one page at a time may write. The
// page in use puts its mark on the data, and reads the disk afresh.
import AsyncStorage from '@react-native-async-storage/async-storage';

// News of another owner comes late to a page that was asleep, so each write checks this key.
const OWNER_KEY = 'owner';

const never = () => new Promise(() => {});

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
    tenure?.app.close();
    tenure = undefined;
  }

  function take() {
    if (document.hidden || tenure?.isHeld()) return;
    giveUp();
    const mark = markOwner(Math.random().toFixed(12));
    const own = { isHeld: () => tenure === own && localStorage.getItem(OWNER_KEY) === mark };
    tenure = own;
    own.app = open(storageWhile(own.isHeld));
    own.ready = own.app.ready.then(() => (own.isReady = true));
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

  // A sleeping page hears nothing.
  window.addEventListener('pagehide', giveUp);
  document.addEventListener('freeze', giveUp);
  window.addEventListener('storage', ({ key }) => {
    if (!tenure?.isHeld()) return giveUp();
    if (key === OWNER_KEY) return;
    // The last owner's final write has arrived after this page read the disk.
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
