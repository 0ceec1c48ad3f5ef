import { Link } from '../../components/buttons';
import { Inset } from '../../components/layout';

export const HigherSummits = () => (
  <Inset>
    <Link url="https://mountwashington.org/weather/higher-summits-forecast/">
      Wind here runs above this forecast: see the Mount Washington Observatory's Higher Summits
      forecast
    </Link>
  </Inset>
);
