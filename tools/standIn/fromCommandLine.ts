import { parseArgs } from 'node:util';
import * as v from 'valibot';
import { FAULTS } from './faults';
import { createLink } from './link';
import { startStandIn } from './server';

const whole = (least: number) => v.pipe(v.string(), v.toNumber(), v.integer(), v.minValue(least));

const Flags = v.object({
  port: v.optional(whole(0)),
  fault: v.optional(v.picklist(FAULTS)),
  'one-at-a-time': v.optional(v.boolean()),
  delay: v.optional(whole(0)),
  kbps: v.optional(whole(1)),
});

/** Starts a stand-in that behaves as this process's flags say. */
export async function startFromCommandLine(defaultPort: number) {
  const { values } = parseArgs({
    options: {
      port: { type: 'string' },
      fault: { type: 'string' },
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
  standIn.behaviour = {
    fault: flags.fault,
    oneAtATime: flags['one-at-a-time'],
    delayMs: flags.delay,
    link: flags.kbps ? createLink({ kbps: flags.kbps, roundTripMs: 0 }) : undefined,
  };
  console.log(`Serving sample weather. FORECAST_URL=${standIn.url}`);
  return standIn;
}
