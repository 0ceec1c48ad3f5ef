export function guardStorage() {
  // Otherwise a browser that is short of space may throw the forecasts away.
  navigator.storage?.persist?.();

  // A shared link opens a second tab. The first must read the disk again before it is next used,
  // or it would write its older stars and notes over the second's.
  window.addEventListener('storage', () => {
    const reload = () => document.hidden || window.location.reload();
    window.onfocus = reload;
    document.onvisibilitychange = reload;
  });
}
