/** An hour of which everything is known, and nothing is amiss. */
export const FAIR_HOUR = {
  tempF: 60,
  cover: 'clear',
  chance: 0,
  amountIn: 0,
  snowIn: 0,
  windMph: 2,
  gustMph: 9,
  humidity: 30,
  saysIce: false,
  saysThunder: false,
};
