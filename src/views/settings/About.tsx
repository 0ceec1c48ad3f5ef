import { WebLink } from '../../components/buttons';
import { Block } from '../../components/layout';
import { Caption, Heading } from '../../components/Text';
import { SOURCES } from '../../store/sources/catalogue';

export const About = () => (
  <Block>
    <Heading>Credits</Heading>
    <Caption>
      Sites, high points and mileage: National Park Service and Appalachian Trail Conservancy.
      States: US Census Bureau. Some locations, roads, streams and elevations: © OpenStreetMap
      contributors, USGS and Wikipedia. Alerts and their areas: National Weather Service. Icons:
      Material Design Icons, by Pictogrammers. For general reference, not navigation.
    </Caption>
    {Object.values(SOURCES).map(({ name, credit }) => (
      <WebLink key={name} {...credit} />
    ))}
    <WebLink
      url="https://creativecommons.org/licenses/by/4.0/"
      text="Open-Meteo's licence: CC BY 4.0"
    />
    <Caption>
      The app derives its own summaries and hazards from these sources' hourly figures.
    </Caption>
  </Block>
);
