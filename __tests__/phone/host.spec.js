import { at, expect, test } from './fixtures';

// The tours mean something only if the phone notices these.

const LAUNCH = 'function createStore(services) {';
const FAULTS = {
  'Uncaught: Error: late': "setTimeout(() => { throw new Error('late'); }, 10);",
  'Logged: careful': "console.warn('careful');",
  'Unknown native call: AppState.sleep': 'nativeModuleProxy.AppState.sleep();',
  'Unknown native module: Camera': 'nativeModuleProxy.Camera;',
};

for (const [problem, code] of Object.entries(FAULTS)) {
  test.describe(problem, () => {
    test.use({ patch: { [LAUNCH]: LAUNCH + code }, expectedProblem: new RegExp(`^${problem}`) });

    test('is noticed', async ({ phone }) => {
      await phone.launch(at(6));
      expect(phone.problems()).toHaveLength(1);
    });
  });
}

const TITLE = 'fontSize: 22,';
const LAYOUTS = {
  'is cut': 'height: 9,',
  'breaks the word': 'width: 20,',
  'sticks out': 'width: 900,',
};

for (const [fault, style] of Object.entries(LAYOUTS)) {
  test.describe(`text that ${fault}`, () => {
    test.use({ patch: { [TITLE]: TITLE + style } });

    test('is noticed', async ({ phone }) => {
      await phone.launch(at(6));
      expect(phone.layoutFaults().join()).toContain(`"Find a shelter" ${fault}`);
    });
  });
}
