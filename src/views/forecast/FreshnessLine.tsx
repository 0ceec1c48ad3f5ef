import { Notice } from '../../components/Notice';
import { useAppSelector } from '../../store/hooks';
import { ageMs, freshnessOf, type Forecast } from '../../store/forecasts/forecast';
import { formatAge } from '../format';

const LOOKS = {
  fresh: { icon: 'clock-check-outline', look: 'raised' },
  aging: { icon: 'clock-alert-outline', look: 'warning' },
  stale: { icon: 'alert-outline', look: 'error' },
} as const;

export function FreshnessLine({ forecast }: { forecast: Forecast }) {
  const now = useAppSelector(state => state.session.now);
  const age = ageMs(forecast, now);
  const freshness = freshnessOf(age);
  return (
    <Notice {...LOOKS[freshness]}>
      {freshness === 'stale' && 'Stale · '}
      Updated {formatAge(age)}
      {age < 0 && ". Check this phone's clock."}
    </Notice>
  );
}
