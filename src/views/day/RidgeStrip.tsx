import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Box } from '../../components/layout';
import { Caption } from '../../components/Text';
import type { RidgeWaypoint } from '../../store/plan/weather/waypoints';
import { instantOf } from '../../store/trail/calendar';
import type { Span } from '../../store/trail/spans';
import { BAR_TEXT, space } from '../../styles/theme';
import { HAZARDS } from '../forecast/words';
import { formatHour } from '../formatTime';

const TICK_HOURS = [6, 12, 18];
const LANE_HEIGHT = 7;

/** The ridge's whole day, with a bar for each hazard and a frame around the hiker's time on it. */
export function RidgeStrip({ waypoint, date }: { waypoint: RidgeWaypoint; date: string }) {
  const { crossing, day, allDay } = waypoint;
  const share = (ms: number) => `${(100 * ms) / (day.to - day.from)}%` as const;
  const extent = ({ from, to }: Span) => ({
    left: share(from - day.from),
    width: share(Math.min(to, day.to) - from),
  });
  const { colors } = useTheme();
  const onRidge = extent({ from: crossing.onAt, to: crossing.offAt });
  const height = Math.max(allDay.hazards.length, 2) * LANE_HEIGHT + space.sm;
  return (
    <View aria-hidden testID="ridge-strip" style={styles.strip}>
      <View style={styles.ticks}>
        <Caption
          tone="text"
          heavy
          style={[styles.tick, { left: share((crossing.onAt + crossing.offAt) / 2 - day.from) }]}
          {...BAR_TEXT}
        >
          You
        </Caption>
      </View>
      <Box ground="raised" style={[styles.track, { height }]}>
        {allDay.hazards.flatMap(({ kind, spans }, lane) =>
          (spans.length > 0 ? spans : [day]).map(span => (
            <Box
              key={`${kind} ${span.from}`}
              ground={HAZARDS[kind].tone}
              style={[styles.bar, extent(span), { top: space.xs + lane * LANE_HEIGHT }]}
            />
          )),
        )}
        <View style={[styles.hiker, onRidge, { borderColor: colors.text }]} />
      </Box>
      <View style={styles.ticks}>
        {TICK_HOURS.map(hour => instantOf(date, hour)).map(time => (
          <Caption key={time} style={[styles.tick, { left: share(time - day.from) }]} {...BAR_TEXT}>
            {formatHour(time)}
          </Caption>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: 2, marginRight: space.sm },
  track: { borderRadius: 4 },
  bar: { position: 'absolute', height: LANE_HEIGHT - 1 },
  hiker: {
    position: 'absolute',
    top: -2,
    bottom: -2,
    minWidth: 6,
    borderWidth: 2,
    borderRadius: 4,
  },
  ticks: { height: 18 },
  tick: { position: 'absolute', width: 60, marginLeft: -30, textAlign: 'center' },
});
