import union from 'lodash/union';
import uniqBy from 'lodash/uniqBy';
import { memo } from 'react';
import { Box, Grow, Wrap } from '../../components/layout';
import { Row } from '../../components/Row';
import { Caption, Label, Text, Title } from '../../components/Text';
import { isInForceDuring } from '../../store/alerts/notices';
import { selectNoticesAt } from '../../store/alerts/selectors';
import { iceInchesOf, rainInchesOf } from '../../store/forecasts/falls';
import { notableFeelF } from '../../store/forecasts/feelsLike';
import type { Forecast, Hour } from '../../store/forecasts/forecast';
import { mergeHazards, type Hazard } from '../../store/forecasts/hazards';
import { isWet, outlookOf, spellsBeside, type Outlook } from '../../store/forecasts/outlook';
import { hazardsAt } from '../../store/forecasts/sums';
import { isDaylight, type Sun } from '../../store/forecasts/sun';
import { factsAt } from '../../store/forecasts/unknowns';
import { useAppSelector } from '../../store/hooks';
import { MINUTE_MS, startOfHour } from '../../store/trail/calendar';
import type { Place } from '../../store/trail/places';
import { spanOfHour } from '../../store/trail/spans';
import { stylesForText } from '../../styles/forText';
import { space } from '../../styles/theme';
import { nameNotice, officialPillOf } from '../alerts/words';
import { Pills } from '../forecast/Pills';
import { SkyGlyph } from '../forecast/SkyGlyph';
import {
  describeGusts,
  describeUnknown,
  describeWet,
  HAZARD_TONES,
  isTagged,
  nameHazard,
  SKY_NAMES,
} from '../forecast/words';
import { DASH, formatTemp, formatWind, joined, sentence, speakWind, spoken } from '../format';
import { formatClock, formatRowHour } from '../formatTime';
import { useUnits } from '../useUnits';

const toMinute = (time: number) => formatClock(time + MINUTE_MS / 2);

function sunEventIn({ time }: Hour, { rise, set, dark }: Sun) {
  if (startOfHour(rise) === time) return `Sunrise ${toMinute(rise)}`;
  return startOfHour(set) === time && joined(`Sunset ${toMinute(set)}`, `Dark ${toMinute(dark)}`);
}

/** "Heavy" is for a total, or for an hour with this much by itself. */
const HEAVY_HOUR_IN = 0.3;

function outlookAt(forecast: Forecast, hour: Hour) {
  const facts = factsAt(forecast, hour);
  const hazards = mergeHazards(hazardsAt(forecast, hour));
  const isLight = ({ kind }: Hazard) => kind === 'heavyRain' && rainInchesOf(hour) < HEAVY_HOUR_IN;
  const falls = hazards.some(isLight) ? union(facts.falls, ['rain' as const]) : facts.falls;
  const named = hazards.filter(hazard => !isLight(hazard));
  return outlookOf([{ ...facts, falls }], named, facts.cover);
}

/** Each hazard and each kind that falls; gusts that have a figure are named by it. */
function nameWeather(outlook: Outlook, { gustMph }: Hour) {
  const hazards = outlook.hazards.filter(({ kind }) => kind !== 'gusts' || gustMph === null);
  const names = [
    ...hazards.map(({ kind }) => nameHazard(kind)),
    ...spellsBeside(outlook).map(({ kind }) => SKY_NAMES[kind]),
  ];
  const cover = !isWet(outlook) && outlook.sky && SKY_NAMES[outlook.sky];
  return { sky: joined(cover, ...names), worst: hazards[0] && HAZARD_TONES[hazards[0].kind] };
}

type Props = { place: Place; forecast: Forecast; hour: Hour; isNow: boolean; sun: Sun };

/** An hour, and under it a sunrise or sunset that falls in it. */
export const HourRow = memo(({ place, forecast, hour, isNow, sun }: Props) => {
  const units = useUnits();
  const styles = useStyles();
  const outlook = outlookAt(forecast, hour);
  // One that may have ended stands above the hours, but marks none.
  const alerts = useAppSelector(state => selectNoticesAt(state, place)).filter(
    notice => !notice.mayHaveEnded && isInForceDuring(notice, spanOfHour(hour)),
  );
  const unknown = !hour.isObserved && describeUnknown(outlook);
  const isGale = isTagged(outlook, 'gusts');
  const { sky, worst } = nameWeather(outlook, hour);
  const tone = hour.isObserved ? 'mutedText' : 'text';

  const time = formatRowHour(hour.time);
  const temp = formatTemp(hour.tempF, units);
  const feelF = notableFeelF(hour);
  const feel = feelF !== null && `Feels ${formatTemp(feelF, units)}`;
  const amounts = { ...hour, rainIn: rainInchesOf(hour), iceIn: iceInchesOf(hour) };
  const detail = joined(hour.isObserved && 'Observed nearby', describeWet(amounts, [], units));
  const gusts = describeGusts(hour, units);
  const label = sentence(
    [isNow && 'Now', time, spoken(temp), sky || 'conditions unknown', detail, feel, unknown],
    [speakWind(hour, units), gusts && `${isGale ? 'strong ' : ''}${gusts.toLowerCase()}`],
    alerts.map(notice => `official alert: ${nameNotice(notice)}`),
  );
  const sunEvent = sunEventIn(hour, sun);
  return (
    <>
      <Row testID="hour-row" accessible role="group" aria-label={label} style={styles.row}>
        {isNow && <Box ground="blaze" style={styles.now} />}
        <Label tone={isNow ? 'accent' : tone} heavy={isNow} style={styles.time}>
          {isNow ? `Now\n${time}` : time}
        </Label>
        <SkyGlyph sky={outlook.sky} isNight={!isDaylight(hour.time, sun)} size={24} />
        <Title tone={tone} heavy={!hour.isObserved} style={styles.temp}>
          {temp}
        </Title>
        <Grow>
          <Wrap style={styles.sky}>
            <Text tone={worst ?? tone} heavy={!!worst}>
              {sky || DASH}
            </Text>
            <Caption style={styles.wind}>{formatWind(hour, units)}</Caption>
          </Wrap>
          <Wrap>
            <Pills pills={uniqBy(alerts, nameNotice).map(officialPillOf)} />
            <Caption>{detail}</Caption>
            <Caption>{feel}</Caption>
            <Caption tone={isGale ? 'warning' : 'mutedText'} heavy={isGale} style={styles.wind}>
              {gusts}
            </Caption>
          </Wrap>
          <Caption tone="warning">{unknown}</Caption>
        </Grow>
      </Row>
      {sunEvent && (
        <Box ground="raised" style={styles.sunEvent}>
          <Caption tone="text">{sunEvent}</Caption>
        </Box>
      )}
    </>
  );
});

const useStyles = stylesForText(forText => ({
  row: { alignItems: 'flex-start', columnGap: space.xs, paddingVertical: space.sm },
  sky: { paddingTop: 2 },
  now: { position: 'absolute', left: 0, top: 0, bottom: 0, width: 4 },
  time: { flexBasis: forText(44), flexShrink: 0, paddingTop: 2 },
  temp: { minWidth: forText(36), marginRight: space.xs, textAlign: 'right' },
  wind: { marginLeft: 'auto' },
  sunEvent: { alignItems: 'center', padding: space.xs },
}));
