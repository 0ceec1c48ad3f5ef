import { readFileSync } from 'node:fs';
import { expect, test } from './fixtures';

const SAMPLES = [
  ['v1', '2027-03-12T20:00Z', /Where do you start/, 15],
  ['v2', '2027-05-10T18:00Z', /From Hawk Mountain Shelter[^]+Thunder/, 15],
  ['v3', '2027-05-10T11:00Z', /From Carl A. Newhall[^]+Thunder 1–5 PM[^]+Zero/, 4],
  ['v4', '2027-05-10T16:30Z', /From Logan Brook[^]+Zero[^]+Thunder 1–5 PM/, 15],
  ['v5', '2027-05-10T16:24Z', /From Logan Brook[^]+recent snow[^]+Antlers[^]+Thunder 1–5 PM/, 15],
];

for (const [version, time, week, dayCount] of SAMPLES) {
  test(`the storage sample ${version} opens whole`, async ({ phone }) => {
    const stored = JSON.parse(readFileSync(`__tests__/fixtures/storage-${version}.json`, 'utf8'));
    // This bundle is pointed at the stand-in, and so reads a sample build's keys.
    for (const [key, value] of Object.entries(stored)) {
      phone.world.disk.set(key.replace('trail:', 'sample:'), value);
    }
    phone.world.hasSignal = false;
    await phone.launch(Date.parse(time));
    expect(phone.has({ id: 'toast' })).toBe(false);
    await phone.tap('Ahead');
    expect(phone.text()).toMatch(week);
    await phone.tap('Settings');
    const forecasts = Object.keys(stored).filter(key => key.includes(':forecast:'));
    expect(phone.text()).toContain(`${forecasts.length} forecasts on this phone.`);
    await phone.tap('Saved');
    expect(phone.text()).toMatch(/Resupply 🥾[^]+Complete/);
    await phone.tap({ id: 'shelter-row' });
    expect(phone.labels({ id: 'day-row' })).toHaveLength(dayCount);
  });
}
