import { SOURCES } from '../catalogue';
import type { Http } from '../http';
import { refusalOf, type Source } from '../source';
import { parseTimeline } from './parser';

export const VISUAL_CROSSING_URL =
  'https://weather.visualcrossing.com/VisualCrossingWebServices/rest/services/timeline';

// `elements` cuts a reply to under half; `icons2` is the only icon set with thunder.
const QUERY =
  'unitGroup=us&include=days,hours&iconSet=icons2' +
  '&elements=datetime,tempmax,tempmin,temp,conditions,icon,windspeed,winddir,windgust' +
  ',precipprob,precip,preciptype,snow,severerisk,dew,source';

export const createVisualCrossing = (http: Http, baseUrl: string, apiKey?: string): Source => ({
  id: 'visualcrossing',
  ...SOURCES.visualcrossing,
  async fetch([place], askedAt, watch) {
    const key = apiKey ? `&key=${encodeURIComponent(apiKey)}` : '';
    const response = await http(`${baseUrl}/${place?.lat},${place?.lon}?${QUERY}${key}`, watch);
    if (response.kind !== 'answered') return response;
    // An error's body can repeat the key, so none of it leaves this file.
    const { status, body } = response;
    if (status !== 200) return refusalOf(status, /daily result records/i.test(body));
    return { kind: 'ok', weather: [parseTimeline(body, askedAt)] };
  },
});
