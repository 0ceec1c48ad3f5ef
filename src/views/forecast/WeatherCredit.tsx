import { Link } from '../../components/buttons';

/** The provider's terms want this beside its data, and linked. */
export const WeatherCredit = () => (
  <Link url="https://www.visualcrossing.com/">Weather data provided by Visual Crossing</Link>
);
