import { ok, type Answer } from './service';

/** Faults that look the same from any service. */
export const COMMON_FAULTS = {
  loginPage: (): Answer => ({
    status: 200,
    type: 'text/html',
    body: '<!doctype html><title>Hostel Wi-Fi</title><h1>Sign in to continue</h1>',
  }),
  cutOff(reply: unknown): Answer {
    const { body } = ok(reply);
    return { status: 200, body: body.slice(0, body.length / 2) };
  },
  oversized: (reply: unknown): Answer => ({
    status: 200,
    body: ok(reply).body + ' '.repeat(2_100_000),
  }),
};
