// Exact weather for the stand-in's replies.

const FAIR = {
  temp: 60,
  conditions: 'Clear',
  icon: 'clear-day',
  windspeed: 2,
  winddir: 270,
  windgust: 9,
  precipprob: 0,
  precip: 0,
  preciptype: null,
  snow: 0,
  severerisk: 10,
  dew: 40,
  source: 'fcst',
};

export const RAIN = {
  conditions: 'Rain, Overcast',
  icon: 'rain',
  preciptype: ['rain'],
  precipprob: 80,
  precip: 0.05,
};
export const THUNDER = { ...RAIN, conditions: 'Rain, Partially cloudy', icon: 'thunder-rain' };
export const SNOW = {
  conditions: 'Snow, Overcast',
  icon: 'snow',
  preciptype: ['snow'],
  precipprob: 90,
  precip: 0.03,
  snow: 0.3,
  temp: 25,
};

/** The provider gives these for the hour that ends at their stamp. */
const FALLING = ['conditions', 'icon', 'precipprob', 'precip', 'preciptype', 'snow', 'severerisk'];

/**
 * Fair weather, but for spells of [day, first hour, hour after the last, fields].
 * The daily figures follow from the hours, as the provider's do.
 */
export const weather =
  (...spells) =>
  ({ days }) => {
    let before = FAIR;
    days.forEach((day, at) => {
      for (const hour of day.hours) {
        const clock = parseInt(hour.datetime, 10);
        const during = spells.filter(([on, from, to]) => on === at && clock >= from && clock < to);
        const air = Object.assign({}, FAIR, ...during.map(spell => spell[3]));
        Object.assign(hour, air);
        for (const field of FALLING) hour[field] = before[field];
        before = air;
      }
      const all = field => day.hours.map(hour => hour[field]);
      Object.assign(day, FAIR, {
        tempmax: Math.max(...all('temp')),
        tempmin: Math.min(...all('temp')),
        windspeed: Math.max(...all('windspeed')),
        windgust: Math.max(...all('windgust')),
      });
    });
  };

/** The same for Open-Meteo: calm and clear, but for spells of [first entry, entry after the last, variables]. */
export const noaaWeather =
  (...spells) =>
  places =>
    places.forEach(({ hourly }) => {
      for (const name of Object.keys(hourly).filter(key => key !== 'time')) {
        hourly[name].fill(name === 'temperature_2m' ? 60 : 0);
      }
      for (const [from, to, variables] of spells) {
        Object.entries(variables).forEach(([name, value]) => hourly[name].fill(value, from, to));
      }
    });
