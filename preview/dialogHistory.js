const hasDialog = () => document.querySelector('[data-testid="dialog"]') !== null;

/** An open dialog has a history entry of its own, so that Back closes it as it does on Android. */
export function closeDialogsOnBack() {
  let hasEntry = false;
  let address = window.location.href;
  // A reload keeps the entry, but not its dialog.
  let isLeavingEntry = window.history.state?.isDialog === true;
  if (isLeavingEntry) window.history.back();

  function matchHistory() {
    if (isLeavingEntry || hasDialog() === hasEntry) return;
    hasEntry = !hasEntry;
    isLeavingEntry = !hasEntry;
    address = window.location.href;
    if (hasEntry) window.history.pushState({ ...window.history.state, isDialog: true }, '');
    else window.history.back();
  }

  // Added before the navigator's own listener, which must hear only of a move to another page.
  window.addEventListener('popstate', event => {
    if (!hasEntry && !isLeavingEntry) return;
    if (window.location.href === address) event.stopImmediatePropagation();
    if (hasEntry) document.dispatchEvent(new window.KeyboardEvent('keydown', { key: 'Escape' }));
    hasEntry = false;
    isLeavingEntry = false;
    // A dialog may refuse to close, or only turn a page.
    setTimeout(matchHistory, 100);
  });
  new window.MutationObserver(matchHistory).observe(document.body, { childList: true });
}
