import { SOURCES } from '../catalogue';
import type { Http } from '../http';
import type { Source } from '../source';
import { parseTimeline } from './parser';

export const VISUAL_CROSSING_URL =
  'https://weather.visualcrossing.com/VisualCrossingWebServices/rest/services/timeline';

// `elements` cuts a reply to under half; `icons2` is the only icon set with thunder.
const QUERY =
  'unitGroup=us&include=days,hours&iconSet=icons2' +
  '&elements=datetime,tempmax,tempmin,temp,conditions,icon,windspeed,winddir,windgust' +
  ',precipprob,precip,preciptype,snow,source';

export function createVisualCrossing(http: Http, baseUrl: string, apiKey?: string): Source {
  const query = apiKey ? `${QUERY}&key=${encodeURIComponent(apiKey)}` : QUERY;
  return {
    ...SOURCES.visualcrossing,
    async fetch([place], cancel) {
      const response = await http(`${baseUrl}/${place?.lat},${place?.lon}?${query}`, cancel);
      if (response.kind !== 'answered') return response;
      // An error's body can repeat the key, so none of it leaves this file.
      const { status, body } = response;
      if (status === 429) return { kind: 'limited', isQuota: /daily result records/i.test(body) };
      if (status === 401) return { kind: 'unauthorized' };
      if (status !== 200) return { kind: 'rejected' };
      return { kind: 'ok', weather: [parseTimeline(body)] };
    },
  };
}
