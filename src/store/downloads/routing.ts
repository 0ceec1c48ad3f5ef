import sortBy from 'lodash/sortBy';
import type { Forecast } from '../forecasts/forecast';
import { isThin } from '../forecasts/hours';
import type { SourceId } from '../session/sourceIds';
import { SOURCES } from '../sources/catalogue';
import { findPlace } from '../trail/places';
import type { ServiceId } from './health';
import { isWeak } from './linkSpeed';
import type { Run } from './run';

/** A place that has had this many from one source is asked of the other. A timeout is worth them all. */
export const STRIKES_A_TURN = 3;

/** The chosen source, but for a high point the one that gives a chance of thunder. */
export function usualSources({ sourceIds }: Pick<Run, 'sourceIds'>, placeId: string) {
  const isHighPoint = findPlace(placeId)?.kind === 'highPoint';
  return isHighPoint ? sortBy(sourceIds, id => !SOURCES[id].givesThunderChance) : sourceIds;
}

/** It is held from the backup, or is thin, and an Update on a good link asks for better. */
export const isSecondBest = (forecast: Forecast | undefined, sourceIds: SourceId[]) =>
  !!forecast &&
  (isThin(forecast) || forecast.sourceId !== usualSources({ sourceIds }, forecast.placeId)[0]);

export function preferredSources(run: Run, placeId: string) {
  const usual = usualSources(run, placeId);
  const isOfTheRest = isWeak(run) && placeId !== run.latest?.openedId;
  return isOfTheRest ? sortBy(usual, id => !SOURCES[id].hasSmallReplies) : usual;
}

/** It is not answering, and another service has answered since it last did. */
export function isSilent(run: Run, serviceId: ServiceId) {
  const { isDown, timeouts, answeredAt } = run.health[serviceId];
  const othersAnswer = run.answeredAt !== null && run.answeredAt > (answeredAt ?? -Infinity);
  return (isDown || timeouts > 0) && othersAnswer && !run.offline;
}

/** The sources that may still be asked for a place, in order of preference. */
export const sourcesLeft = (run: Run, placeId: string) =>
  preferredSources(run, placeId).filter(
    id => !run.health[id].stoppedBy && !run.jobs[placeId]?.refusals[id],
  );

export const turnsTaken = (run: Run, placeId: string, sourceId: SourceId) =>
  Math.floor((run.jobs[placeId]?.strikes[sourceId] ?? 0) / STRIKES_A_TURN);

/** The source to ask for a place now. There is none if all that are left are down. */
export function sourceFor(run: Run, placeId: string) {
  const isAiling = (id: SourceId) => !!run.health[id].failingBy || isSilent(run, id);
  const live = sourcesLeft(run, placeId).filter(id => !run.health[id].isDown);
  if (live.length < 2) return live[0];
  return sortBy(live, [id => turnsTaken(run, placeId, id) + Number(isAiling(id)), isAiling])[0];
}
