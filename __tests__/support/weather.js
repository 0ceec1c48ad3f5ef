// Exact weather for the stand-in's Visual Crossing replies.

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

/**
 * Fair weather, but for spells of [day, first hour, hour after the last, fields].
 * The daily figures follow from the hours, as the provider's do.
 */
export const weather =
  (...spells) =>
  ({ days }) =>
    days.forEach((day, at) => {
      for (const hour of day.hours) {
        const clock = parseInt(hour.datetime, 10);
        const during = spells.filter(([on, from, to]) => on === at && clock >= from && clock < to);
        Object.assign(hour, FAIR, ...during.map(spell => spell[3]));
      }
      const all = field => day.hours.map(hour => hour[field]);
      Object.assign(day, FAIR, {
        tempmax: Math.max(...all('temp')),
        tempmin: Math.min(...all('temp')),
        windspeed: Math.max(...all('windspeed')),
        windgust: Math.max(...all('windgust')),
      });
    });
