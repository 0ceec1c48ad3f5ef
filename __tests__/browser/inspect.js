// These run in the page.

/** Browsers have no font scale, so this doubles each text, and its least width, as a phone would. */
export function doubleText() {
  for (const element of document.querySelectorAll('div:not([data-widened])')) {
    const least = /^(\d+)px$/.exec(getComputedStyle(element).flexBasis)?.[1];
    element.dataset.widened = 'yes';
    if (least) element.style.setProperty('flex-basis', `${least * 2}px`, 'important');
  }
  const texts = [
    ...document.querySelectorAll('[dir="auto"], [dir="auto"] > span, input, textarea'),
  ].filter(element => !element.dataset.doubled);
  for (const element of texts) {
    const { fontSize, lineHeight } = getComputedStyle(element);
    // The bars that do not scroll limit their text's growth.
    const scale = element.closest('[data-testid="fixed-bar"], [role="tablist"]') ? 1.2 : 2;
    element.dataset.doubled = 'yes';
    element.style.setProperty('font-size', `${parseFloat(fontSize) * scale}px`, 'important');
    element.style.setProperty('line-height', `${parseFloat(lineHeight) * scale}px`, 'important');
  }
}

export function findFaults({ night }) {
  const faults = [];
  for (const element of document.querySelectorAll('body, body *')) {
    const box = element.getBoundingClientRect();
    if (!element.checkVisibility({ opacityProperty: true }) || box.width * box.height === 0)
      continue;
    if (element.closest('[aria-hidden="true"]')) continue;
    const name = (element.ariaLabel ?? element.textContent).slice(0, 40);

    if (element.matches('[dir="auto"]')) {
      const isSwiped =
        element.closest('[data-testid="shelter-row"]')?.getBoundingClientRect().left < 0;
      const isOffPage = !isSwiped && (box.left < 0 || box.right > window.innerWidth);
      const isClipped =
        getComputedStyle(element).textOverflow !== 'ellipsis' &&
        element.scrollWidth > element.clientWidth + 1;
      if (isOffPage || isClipped) faults.push(`cut off: ${name}`);
    }
    if (element.matches('button, input, textarea, [role="radio"], [role="tab"], [role="link"]')) {
      if (Math.min(box.width, box.height) < 47.5) faults.push(`small target: ${name}`);
    }
    const [red, green, blue, alpha = 1] =
      getComputedStyle(element).backgroundColor.match(/[\d.]+/g);
    const isSurface = Math.min(box.width, box.height) > 10;
    if (night && isSurface && Math.max(red, green, blue) * alpha > 80)
      faults.push(`light surface: ${name}`);
  }
  return faults;
}
