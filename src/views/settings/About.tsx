import { Link } from '../../components/buttons';
import { Block, Caption, Heading } from '../../components/layout';
import { SOURCE_IDS } from '../../store/sources/catalogue';
import { Credit } from '../forecast/Credits';

export const About = () => (
  <Block>
    <Heading>Credits</Heading>
    <Caption>
      Sites, high points and mileage: National Park Service and Appalachian Trail Conservancy.
      States: US Census Bureau. Some locations and elevations: © OpenStreetMap contributors, USGS
      and Wikipedia. Alerts and their areas: National Weather Service. For general reference, not
      navigation.
    </Caption>
    {SOURCE_IDS.map(id => (
      <Credit key={id} sourceId={id} />
    ))}
    <Link url="https://creativecommons.org/licenses/by/4.0/">Open-Meteo's licence: CC BY 4.0</Link>
    <Caption>
      The app derives its own summaries and hazards from these sources' hourly figures.
    </Caption>
  </Block>
);
