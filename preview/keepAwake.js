// The phone's library does nothing in a browser, so the web build has this in its place.

let isNeeded = false;
let lock;
let wasRefused = false;

// A browser that has no wake lock, or is saving its battery, lets the screen sleep.
function acquire() {
  wasRefused = false;
  lock = navigator.wakeLock?.request('screen').catch(() => {
    wasRefused = true;
  });
}

export function activateKeepAwake() {
  isNeeded = true;
  acquire();
}

export async function deactivateKeepAwake() {
  isNeeded = false;
  (await lock)?.release();
}

// A page loses its lock whenever it is hidden.
document.addEventListener('visibilitychange', () => {
  if (isNeeded && !document.hidden) acquire();
});

// Safari gives its first lock only after a tap.
document.addEventListener('click', () => isNeeded && wasRefused && acquire(), { capture: true });
