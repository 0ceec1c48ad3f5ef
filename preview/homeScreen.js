const READ_KEY = 'homeScreenAdviceRead';

/** On iOS an app on the Home Screen starts with empty storage, and a tab's can be deleted after 7 days. */
export function adviseHomeScreen() {
  const { userAgent, maxTouchPoints, standalone } = navigator;
  // An iPad calls itself a Mac.
  const isIos =
    /iPhone|iPad/.test(userAgent) || (/Macintosh/.test(userAgent) && maxTouchPoints > 1);
  const advice = document.getElementById('home-screen');
  advice.hidden = !isIos || standalone === true;
  advice.classList.toggle('read', READ_KEY in localStorage);
  advice.querySelector('button').onclick = () => {
    advice.classList.add('read');
    localStorage.setItem(READ_KEY, 'yes');
  };
}
