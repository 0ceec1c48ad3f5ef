import { test as base, expect } from '@playwright/test';
import { readBundle } from '../../tools/phone/bundles';
import { USUAL_HANDSET } from '../../tools/phone/handset';
import { createPhone } from '../../tools/phone/phone';
import { startStandIn } from '../../tools/standIn/server';
import { site } from '../support/sites';

export { expect };

export const HOUR = 3_600_000;
/** Long enough for any stretch to be saved. */
export const SAVE_MS = 15_000;

/** Hours from the midnight that begins Monday 12 July 2027. */
export const at = hours => Date.parse('2027-07-12T04:00:00Z') + hours * HOUR;

export const test = base.extend({
  os: ['android', { option: true }],
  handset: [{}, { option: true }],
  /** Changes to the bundle's text, from what to what, for a test that needs a fault in it. */
  patch: [{}, { option: true }],
  expectedProblem: [undefined, { option: true }],

  async rig({ os, handset, patch }, provide) {
    const standIn = await startStandIn({ now: () => phone.world.now() });
    const source = Object.entries(patch).reduce((text, [old, changed]) => {
      expect(text.includes(old), `the bundle has ${old}`).toBe(true);
      return text.replace(old, changed);
    }, readBundle(os));
    const phone = createPhone(
      source,
      { ...USUAL_HANDSET, os, ...handset },
      {
        disk: new Map(),
        hasSignal: true,
        standInPort: Number(new URL(standIn.url).port),
        position: site('Liberty Springs Campsite'),
      },
    );
    await provide({ phone, standIn });
    await standIn.stop();
  },
  standIn: ({ rig }, provide) => provide(rig.standIn),

  /** Any error, warning or unknown native call fails the test. */
  async phone({ rig: { phone }, expectedProblem }, provide) {
    await provide(phone);
    expect(phone.problems().filter(problem => !expectedProblem?.test(problem))).toEqual([]);
  },

  /** Checks the screen's text and layout, and leaves its picture in build/phone. */
  async look({ phone, page, os }, provide) {
    const { width, height, fontScale, scheme } = phone.handset;
    await page.setViewportSize({ width, height });
    await provide(async (name, text) => {
      await page.setContent(phone.picture());
      const folder = `build/phone/${os}-${width}-${fontScale * 100}-${scheme}`;
      await page.screenshot({ path: `${folder}/${name}.png` });
      expect.soft(phone.layoutFaults(), name).toEqual([]);
      expect(phone.text(), name).toMatch(text);
    });
  },
});

/** From a tab, with no plan yet. */
export async function startAt(phone, name) {
  await phone.tap('Ahead');
  await phone.type('Name or mile', name);
  await phone.tap('Start');
  await phone.wait(SAVE_MS);
}
