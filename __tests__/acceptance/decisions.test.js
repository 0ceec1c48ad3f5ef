import { fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { featureFor } from '../../tools/standIn/weatherService';
import {
  goToTab,
  labelsOf,
  launch,
  press,
  rows,
  see,
  setSetting,
  textOf,
  world,
} from '../support/app';
import {
  at,
  begin,
  dayText,
  everywhere,
  expectNoAllClear,
  offlineAt,
  onlyAt,
  openDay,
  planLine,
  setPlan,
  stopNames,
  stops,
  typeStart,
} from '../support/plan';
import { SNOW, THUNDER, weather } from '../support/weather';

const GALE = { windgust: 55 };
const isSummit = ({ kind }) => kind === 'highPoint';
const advice = () => rows('ridge-advice').map(textOf)[0];

describe('ridges', () => {
  afterEach(expectNoAllClear);

  async function dayFrom(start, miles, ...spells) {
    onlyAt(isSummit, ...spells);
    await begin(start, { hour: 2, miles });
    await offlineAt(4);
  }

  test('Liberty Springs: leave by 7:30, in one tap', async () => {
    await dayFrom('Liberty Springs', 10, [0, 12, 17, THUNDER]);
    expect(dayText(0)).toContain('Leave by 7:30 AM');
    await openDay(0);
    expect(advice()).toMatch(
      /^Leave by 7:30 AM to be off Franconia Ridge before the thunder\..+updated 2 h ago$/,
    );
    expect(labelsOf('plan-ridge')).toEqual([
      expect.stringMatching(
        /^Franconia Ridge, On 9:29 AM, off 11:10 AM, .+2.5 mi in the open, On the ridge that day, Thunderstorms 12 to 5 PM/,
      ),
    ]);
    expect(screen.getByTestId('ridge-strip', { includeHiddenElements: true })).toBeOnTheScreen();
    expect(screen.getByRole('link', { name: /Observatory/ })).toBeOnTheScreen();
    await press('Leave at 7:30 AM');
    expect(advice()).toBeUndefined();
    expect(textOf(rows('plan-ridge')[0])).toContain('On 8:59 AM, off 10:40 AM');
  });

  test('Lakes of the Clouds to Madison: gusts until 7 and thunder from noon', async () => {
    await dayFrom('Lakes of the Clouds', 7, [0, 0, 7, GALE], [0, 12, 24, THUNDER]);
    await openDay(0);
    expect(textOf(rows('plan-stop')[0])).toContain('Madison Spring Hut');
    expect(advice()).toMatch(
      /^Leave by 5:30 AM to be off the Presidential Range before the thunder\. Strong gusts remain\./,
    );
    expect(textOf(rows('plan-ridge')[0]).match(/Thunderstorms|Strong gusts/g)).toHaveLength(2);
  });

  test.each([
    [
      'Leave after 10 AM to reach Franconia Ridge after the ice.',
      [[0, 0, 10, { ...SNOW, snow: 0, precip: 0, preciptype: ['ice'] }]],
    ],
    [
      'Leave between 10 AM and 10:30 AM to miss the gusts on Franconia Ridge.',
      [
        [0, 0, 10, GALE],
        [0, 15, 24, GALE],
      ],
    ],
  ])('%s', async (words, spells) => {
    await dayFrom('Liberty Springs', 10, ...spells);
    await openDay(0);
    expect(advice()).toContain(words);
  });

  test('when no start avoids it, a zero is on offer', async () => {
    await dayFrom('Lakes of the Clouds', 7, [0, 8, 20, THUNDER]);
    await openDay(0);
    expect(advice()).toContain('No start avoids the thunder on the Presidential Range.');
    await press('Take a zero');
    await press('Back');
    expect(stops()[0]).toBe('Lakes of the Clouds Hut, Zero');
  });

  test('Katahdin counts the way down', async () => {
    await dayFrom('The Birches', undefined, [0, 14, 18, THUNDER]);
    await openDay(0);
    expect(advice()).toContain('Leave by 6 AM to be off Katahdin before the thunder.');
  });

  test('a forecast with no hours, or that is less certain, gives its hazard but no advice', async () => {
    world.standIn.behaviour.edit = reply => {
      weather([7, 8, 17, THUNDER])(reply);
      Object.assign(reply.days[0], THUNDER, { hours: undefined });
    };
    await begin('Liberty Springs', { miles: 10 });
    expect(dayText(0)).toContain('Thunderstorms');
    expect(dayText(0)).not.toMatch(/Leave|No start/);
    await setPlan('First day', 'Mon, May 17');
    expect(dayText(7)).toMatch(/Galehead.+Thunderstorms/s);
    expect(dayText(7)).not.toMatch(/Leave|No start/);
  });

  test('a ridge whose ends are a guess has no length', async () => {
    await begin('Russell Field', { miles: 15 });
    await openDay(0);
    expect(textOf(rows('plan-ridge')[0])).not.toMatch(/ mi\b/);
  });
});

describe('roads and the finish', () => {
  async function setFinish(typed) {
    await press(/^Change plan/);
    await press(/^Finish:/);
    await fireEvent.changeText(screen.getByLabelText('Name or mile'), typed);
    await press('Finish');
  }

  test('a weekend between two roads, planned on Wednesday, has a coldest night of its own', async () => {
    // Thursday's night, spent at home, and Sunday's are the coldest of all.
    everywhere(
      [2, 5, 6, { temp: 10 }],
      [3, 5, 6, { temp: 40 }],
      [4, 5, 6, { temp: 30 }],
      [5, 5, 6, { temp: 12 }],
    );
    await begin('Newfound Gap', { hour: 2 * 24 + 19, miles: 10 });
    await setFinish('Davenport Gap (TN');
    await press('Done');
    await setPlan('First day', 'Fri, May 14');
    await offlineAt(2 * 24 + 20);
    expect(planLine()).toMatch(/^From Newfound Gap.+ to Davenport Gap/);
    expect(stopNames()).toEqual([
      expect.stringMatching(/^Newfound/),
      expect.stringMatching(/^Newfound/),
      'Pecks Corner Shelter',
      'Cosby Knob Shelter',
      expect.stringMatching(/^Davenport Gap \(/),
    ]);
    expect(labelsOf('plan-day').filter(label => label.includes('coldest'))).toEqual([
      expect.stringMatching(/^Saturday.+low 30°/),
    ]);
    expect(textOf(screen.root)).not.toContain('camping may not');
  });

  test('a finish that lies behind is refused, and one that is set can be removed', async () => {
    await begin('Newfound Gap');
    await setFinish('Fontana Dam Shelter');
    expect(screen.getByRole('alert')).toHaveTextContent(/not ahead of you, going northbound/);
    await fireEvent.changeText(screen.getByLabelText('Name or mile'), '215');
    await press('Finish');
    expect(stopNames()).toEqual(['Mile 215.0']);
    await press(/^Finish:/);
    await press('No finish');
    expect(stopNames().length).toBeGreaterThan(5);
  });

  test("roads stand in a day's list, in walking order", async () => {
    await begin('Double Spring Gap', { miles: 14 });
    await openDay(0);
    expect(labelsOf('plan-road').at(-1)).toMatch(
      /^Newfound Gap.+, road, 10\.\d mi, \d+:\d\d PM, to Gatlinburg/,
    );
    expect(textOf(screen.root)).toMatch(
      /Mt. Collins Shelter.+Newfound Gap.+Icewater Spring Shelter/,
    );
  });
});

describe('Share', () => {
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
      [2, 12, 13, GALE],
    );
    await begin('Fontana Dam Shelter', { miles: 15 });
    await offlineAt(7);
    expect(await shared()).toBe(
      'SAMPLE, not a forecast. May10 6a fcst. Mo Russell Field lo37F. Tu thunder 11a-4p snow 4in rain, Silers Bald lo25F. We gusts 55mph, Icewater Spring lo60F.',
    );
    await setSetting('°C');
    await goToTab('Ahead');
    expect(await shared()).toContain('snow 10.2cm rain, Silers Bald lo-4C. We gusts 88kmh');
  });

  test('begins with any warning in force', async () => {
    world.standIn.alerts.behaviour.edit = (reply, { query }) =>
      (reply.features = [
        featureFor(query.get('zone').split(','), at(6), {
          event: 'Winter Storm Warning',
          severity: 'Severe',
        }),
      ]);
    await begin('Fontana Dam Shelter', { build: { alertsUrl: world.standIn.alerts.url } });
    expect(await shared()).toContain('May10 6a fcst. Winter Storm Warning. Mo ');
  });

  test('says when the share sheet fails', async () => {
    jest.setSystemTime(at(6));
    await launch();
    await typeStart('Fontana Dam Shelter');
    jest.spyOn(Share, 'share').mockRejectedValue(new Error('No app'));
    await press('Share');
    await see("Couldn't share");
  });
});
