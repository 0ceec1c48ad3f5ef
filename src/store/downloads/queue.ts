import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import type { Outcome, Reply } from '../sources/source';
import type { Place } from '../trail/places';
import type { Provider } from '../sources/visualCrossing/client';

const STOPS_QUEUE: Outcome[] = ['offline', 'busy', 'quota', 'unauthorized'];
const TIMEOUTS_THAT_STOP = 2;

interface Job {
  shelter: Place;
  opened: boolean;
  sent: boolean;
  cancel: AbortController;
  outcome: Promise<Outcome>;
  resolve(outcome: Outcome): void;
}

function createJob(shelter: Place): Job {
  let resolve!: Job['resolve'];
  const outcome = new Promise<Outcome>(settle => (resolve = settle));
  const cancel = new AbortController();
  return { shelter, opened: false, sent: false, cancel, outcome, resolve };
}

/**
 * The app's one sliding pool of requests. A site has at most one job, which
 * lasts until `keep` has dealt with its reply.
 */
export function createRequestQueue(provider: Provider, keep: (reply: Reply) => Promise<Outcome>) {
  let jobs: Job[] = []; // most urgent first
  let width = provider.width;
  let inFlight = 0;
  let timeoutsInARow = 0;
  let stoppedBy: Outcome | undefined;

  const waitingPrefetches = () => jobs.filter(job => !job.sent && !job.opened);

  const jobFor = (shelter: Place) =>
    jobs.find(job => job.shelter.id === shelter.id) ?? createJob(shelter);

  function finish(finished: Job[], outcome: Outcome) {
    jobs = jobs.filter(job => !finished.includes(job));
    finished.forEach(job => job.resolve(outcome));
  }

  function advance() {
    if (stoppedBy) finish(waitingPrefetches(), stoppedBy);
    const waiting = jobs.filter(job => !job.sent);
    waiting.slice(0, Math.max(width - inFlight, 0)).forEach(send);
  }

  function putFirst(urgent: Job[]) {
    jobs = sortBy(union(urgent, jobs), job => !job.opened);
    advance();
  }

  /** A stopped queue sends only opened shelters, and one of those restarts it. */
  function stopOrRestart(job: Job, outcome: Outcome) {
    timeoutsInARow = outcome === 'timeout' ? timeoutsInARow + 1 : 0;
    if (STOPS_QUEUE.includes(outcome) || timeoutsInARow >= TIMEOUTS_THAT_STOP) {
      stoppedBy = outcome;
    } else if (job.opened) {
      stoppedBy = undefined;
    }
  }

  async function send(job: Job) {
    // Judged at sending: refusals of the same burst still arrive after narrowing.
    const sentWide = width > 1;
    job.sent = true;
    inFlight += 1;
    const reply = await provider.fetchForecast(job.shelter, job.cancel.signal);
    inFlight -= 1;

    if (job.cancel.signal.aborted) return advance();
    if (reply.kind === 'busy' && sentWide) {
      width = 1;
      job.sent = false;
      return advance();
    }
    stopOrRestart(job, reply.kind);
    advance(); // the link need not wait for the disk
    finish([job], await keep(reply));
  }

  return {
    open(shelter: Place) {
      const job = jobFor(shelter);
      job.opened = true;
      putFirst([job]);
      return job.outcome;
    },
    /** Each site's outcome; one dropped by a stop gets the outcome that stopped it. */
    prefetch(shelters: Place[]) {
      const wanted = shelters.map(jobFor);
      putFirst(wanted);
      return new Map(wanted.map(job => [job.shelter.id, job.outcome]));
    },
    drop(shelterIds: string[]) {
      const unwanted = waitingPrefetches().filter(job => shelterIds.includes(job.shelter.id));
      finish(unwanted, 'cancelled');
    },
    cancelAll() {
      jobs.forEach(job => job.cancel.abort());
      finish(jobs, 'cancelled');
    },
  };
}
