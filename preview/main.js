import { createElement } from 'react';
import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { App } from '../App';
import { openStore } from '../openStore';
import { openRange, stopSaving } from '../src/store/downloads/thunks';
import { toastRaised } from '../src/store/session/slice';
import { closeDialogsOnBack } from './dialogHistory';
import { adviseHomeScreen } from './homeScreen';
import { createLinking } from './linking';
import { ownDataWhileInUse } from './ownership';

// Otherwise a browser that is short of space may throw the forecasts away.
navigator.storage?.persist?.();
// On by default only on phones; without it, a tab that was left is still laid out and painted.
enableScreens();
adviseHomeScreen();
closeDialogsOnBack();

const root = createRoot(document.getElementById('root'));
let shownStore;
// An address is read while the app is being drawn, which is no time to change the store.
const linking = createLinking(() =>
  setTimeout(() => shownStore.dispatch(toastRaised('brokenLink'))),
);

// A browser with no share sheet uses the clipboard.
navigator.share ??= async ({ text }) => {
  await navigator.clipboard.writeText(text);
  shownStore.dispatch(toastRaised('copied'));
};

const whenReady = store =>
  new Promise(done => {
    const stopWatching = store.subscribe(
      () => store.getState().session.ready && done(stopWatching()),
    );
  });

// The screens stay as they are, half-typed text included, while the store behind them is replaced.
ownDataWhileInUse(storage => {
  const store = openStore(storage);
  let isOpen = true;
  function show() {
    if (!isOpen) return;
    // An open is on the disk only once it has been answered.
    const unanswered = shownStore?.getState().run.awaited[0];
    shownStore = store;
    flushSync(() => root.render(createElement(App, { store, linking })));
    if (unanswered) store.dispatch(openRange(unanswered));
  }
  function close() {
    isOpen = false;
    store.dispatch(stopSaving());
  }
  return { ready: whenReady(store).then(show), close };
});
