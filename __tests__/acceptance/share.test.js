import { Share } from 'react-native';
import { goToTab, press, see, setSetting } from '../support/app';
import {
  begin,
  everywhere,
  offlineAt,
  setFinish,
  setPlan,
  stampAt,
  withAlerts,
} from '../support/plan';
import { SNOW, THUNDER } from '../support/weather';

const FONTANA = 'Fontana Dam Shelter';

async function shared() {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await press('Share');
  return share.mock.calls.at(-1)[0].message;
}

test('gives the week as one text message, in the units chosen', async () => {
  everywhere(
    [1, 5, 6, { temp: 37 }],
    [1, 11, 16, THUNDER],
    [1, 19, 23, { ...SNOW, snow: 1 }],
    [5, 12, 13, { windgust: 55 }],
  );
  const build = withAlerts(['Russell Field Shelter', { onset: stampAt(33), ends: stampAt(35) }]);
  await begin(FONTANA, { miles: 15, build });
  await offlineAt(7);
  expect(await shared()).toMatch(
    /^SAMPLE May10 6a fcst from Fontana Dam thru Sa\. Wind Adv Tu\. Mo lo37F\. Tu thunder 11a-4p snow 4in, lo25F\. We-Fr 4in recent snow\. Sa gusts 55mph\.$/,
  );
  await setSetting('°C');
  await goToTab('Ahead');
  expect(await shared()).toMatch(/snow 10(.2)?cm.+gusts 8[89]kmh/);
});

test("a weekend's text has its own days, and its last day's storm", async () => {
  everywhere([4, 9, 11, { ...THUNDER, windgust: 70 }]);
  await begin('Woody Gap', { hour: 2 * 24 + 19 });
  await setFinish('Unicoi Gap');
  await press('Done');
  await setPlan('First day', 'Fri, May 14');
  expect(await shared()).toMatch(/thru Su\. Fr .+ Sa .+ Su thunder 9a-11a gusts 70mph/);
});

test('says when the share sheet fails', async () => {
  await begin(FONTANA);
  jest.spyOn(Share, 'share').mockRejectedValue(new Error('No app'));
  await press('Share');
  await see("Couldn't share");
});
