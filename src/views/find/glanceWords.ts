import compact from 'lodash/compact';
import minBy from 'lodash/minBy';
import { levelOf, LEVELS, type Notice } from '../../store/alerts/notices';
import type { Glance } from '../../store/forecasts/glance';
import { isOfSum, type Hazard } from '../../store/forecasts/hazards';
import type { Units } from '../../store/settings/settings';
import { onceEachKey } from '../../store/trail/remember';
import { officialPillOf } from '../alerts/words';
import { nameNight } from '../forecast/headlineWords';
import {
  describeHazard,
  formatChance,
  nameHazard,
  pillOf,
  SKY_NAMES,
  type PillWords,
} from '../forecast/words';
import { joined } from '../format';
import { formatMoment } from '../formatTime';

/** Only an amount is given: any other figure is one tap away. */
const nameWithAmount = (hazard: Hazard, units: Units) =>
  isOfSum(hazard) || hazard.kind === 'ice'
    ? describeHazard(hazard, units)
    : nameHazard(hazard.kind);

/** The worst of today and of tonight, and whatever else falls tonight. */
export function glancePillsOf(
  { worstToday, worstTonight, fallTonight, isNightEnding }: Glance,
  units: Units,
) {
  const night = nameNight(isNightEnding);
  const comingNight = isNightEnding && worstToday?.night ? ` ${nameNight(false)}` : '';
  return compact<PillWords>([
    worstToday && pillOf(worstToday, nameWithAmount(worstToday, units) + comingNight),
    worstTonight && pillOf(worstTonight, `${nameWithAmount(worstTonight, units)} ${night}`),
    fallTonight && {
      text: joined(`${SKY_NAMES[fallTonight.kind]} ${night}`, formatChance(fallTonight)),
      tone: 'rain',
    },
  ]);
}

/** One that is in force if there is one, a warning before a watch; any other says when. */
export const alertPillOf = onceEachKey((notices: Notice[], now: number): PillWords | undefined => {
  const inForce = notices.filter(({ onset, mayHaveEnded }) => onset <= now && !mayHaveEnded);
  const notice = minBy(inForce, one => LEVELS.indexOf(levelOf(one))) ?? notices[0];
  if (!notice) return undefined;
  const pill = officialPillOf(notice);
  const begins = notice.onset > now ? ` from ${formatMoment(notice.onset, now)}` : '';
  const more = notices.length > 1 ? `, and ${notices.length - 1}\u00A0more` : '';
  return { ...pill, text: pill.text + (notice.mayHaveEnded ? ' may have ended' : begins) + more };
});
