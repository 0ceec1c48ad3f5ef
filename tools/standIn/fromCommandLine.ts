import { parseArgs } from 'node:util';
import * as v from 'valibot';
import { FAULTS } from './faults';
import { createLink } from './link';
import { startStandIn } from './server';

const whole = (least: number) => v.pipe(v.string(), v.toNumber(), v.integer(), v.minValue(least));

/** NAME, or SERVICE:NAME. */
const FaultFlag = v.pipe(
  v.string(),
  v.transform((flag): unknown => ({
    fault: flag.split(':').at(-1),
    service: flag.split(':').at(-2),
  })),
  v.object({
    fault: v.picklist(FAULTS),
    service: v.optional(v.picklist(['visualcrossing', 'noaa', 'rain', 'snow', 'alerts'])),
  }),
);

const Flags = v.object({
  port: v.optional(whole(0)),
  fault: v.optional(v.array(FaultFlag), []),
  'one-at-a-time': v.optional(v.boolean()),
  delay: v.optional(whole(0)),
  kbps: v.optional(whole(1)),
});

/** Starts a stand-in that behaves as this process's flags say. */
export async function startFromCommandLine(defaultPort: number) {
  const { values } = parseArgs({
    options: {
      port: { type: 'string' },
      fault: { type: 'string', multiple: true },
      'one-at-a-time': { type: 'boolean' },
      delay: { type: 'string' },
      kbps: { type: 'string' },
    },
  });
  const parsed = v.safeParse(Flags, values);
  if (!parsed.success) {
    console.error(v.summarize(parsed.issues));
    process.exit(2);
  }
  const flags = parsed.output;
  const standIn = await startStandIn({ port: flags.port ?? defaultPort });
  standIn.reset({
    delayMs: flags.delay,
    link: flags.kbps ? createLink({ kbps: flags.kbps, roundTripMs: 0 }) : undefined,
  });
  standIn.behaviour.oneAtATime = flags['one-at-a-time'];
  const services = {
    visualcrossing: standIn,
    noaa: standIn.noaa,
    rain: standIn.rain,
    snow: standIn.snow,
    alerts: standIn.alerts,
  };
  for (const { fault, service } of flags.fault) {
    (service ? [services[service]] : Object.values(services)).forEach(
      ({ behaviour }) => (behaviour.fault = fault),
    );
  }
  const variables = Object.entries(standIn.variables).map(pair => pair.join('='));
  console.log(`Serving sample weather. ${variables.join(' ')}`);
  return standIn;
}
