// Invented weather: smooth in time and along the trail, and the same for the same place and hour.

export const HOUR_MS = 3_600_000;

function hash(step: number, channel: number) {
  const wave = Math.sin(step * 12.9898 + channel * 78.233) * 43758.5453;
  return wave - Math.floor(wave);
}

/** Between 0 and 1, with one new value for each whole step of `position`. */
export function noise(position: number, channel: number) {
  const step = Math.floor(position);
  const blend = (1 - Math.cos((position - step) * Math.PI)) / 2;
  return hash(step, channel) * (1 - blend) + hash(step + 1, channel) * blend;
}

export const tenth = (value: number) => Math.round(value * 10) / 10;

export interface Air {
  temp: number;
  windspeed: number;
  windgust: number;
  winddir: number;
  /** Both from 0 to 1. */
  cloud: number;
  wet: number;
}

export function airAt(lat: number, lon: number, time: number, localHour: number): Air {
  // Fronts travel up the trail from the south-west.
  const hours = time / HOUR_MS - (lat + lon) * 2;
  const yearAngle = ((time / HOUR_MS / 24 - 18) / 365.25) * 2 * Math.PI;
  const seasonal = 55 - (lat - 35) * 1.5 - 19 * Math.cos(yearAngle);
  const cloud = noise(hours / 22, 1) * 0.85 + noise(hours / 3, 2) * 0.15;
  const sun = Math.cos(((localHour - 15) / 12) * Math.PI) * (11 - 7 * cloud);
  const windspeed = 1 + 24 * noise(hours / 17, 3) ** 2 + 4 * noise(hours / 2, 4);
  return {
    temp: tenth(seasonal + sun + 28 * (noise(hours / 55, 5) - 0.5) + noise(hours, 6)),
    windspeed: tenth(windspeed),
    windgust: tenth(windspeed * (1.4 + 0.5 * noise(hours / 4, 7))),
    winddir: Math.round((140 + 260 * noise(hours / 26, 8) + 14 * noise(hours, 9)) % 360),
    cloud,
    wet: cloud > 0.62 ? noise(hours / 9, 10) : 0,
  };
}

function iconOf({ temp, windspeed, cloud, wet }: Air, light: string, icons2: boolean) {
  if (wet > 0.4) {
    const steady = !icons2 || cloud > 0.76;
    if (temp <= 32) return steady ? 'snow' : `snow-showers-${light}`;
    if (icons2 && temp > 50 && wet > 0.7) {
      return steady ? 'thunder-rain' : `thunder-showers-${light}`;
    }
    return steady ? 'rain' : `showers-${light}`;
  }
  if (windspeed > 22) return 'wind';
  if (cloud > 0.62) return windspeed < 5 ? 'fog' : 'cloudy';
  return cloud > 0.32 ? `partly-cloudy-${light}` : `clear-${light}`;
}

export function skyOf(air: Air, localHour: number, icons2: boolean) {
  const cover = air.cloud > 0.7 ? 'Overcast' : air.cloud > 0.32 ? 'Partially cloudy' : 'Clear';
  const falling = air.temp <= 32 ? 'Snow' : 'Rain';
  return {
    conditions: air.wet > 0.4 ? `${falling}, ${cover}` : cover,
    icon: iconOf(air, localHour >= 7 && localHour < 19 ? 'day' : 'night', icons2),
  };
}
