import { getPathFromState, getStateFromPath } from '@react-navigation/native';
import { isCalendarDate } from '../src/store/trail/calendar';
import { findPlace, STATES } from '../src/store/trail/places';

const config = {
  initialRouteName: 'Tabs',
  screens: {
    Tabs: { screens: { Ahead: 'ahead', Find: 'find', Saved: 'saved', Settings: 'settings' } },
    Day: 'ahead/:date',
    State: 'state/:state',
    ShelterDetail: 'place/:placeId',
    Hourly: 'place/:placeId/:date',
  },
};

const isKnown = ({ params: { state, placeId, date } = {} }) =>
  (!state || STATES.includes(state)) &&
  (!placeId || findPlace(placeId)) &&
  (!date || isCalendarDate(date));

/** A day's hours lie over their place's Detail, which is what fetches them. */
const withDetail = route =>
  route.name === 'Hourly'
    ? [{ name: 'ShelterDetail', params: { placeId: route.params.placeId } }, route]
    : [route];

/** The page is in the query, as `?go=place/3ff3f750`, so any folder of any static host serves it. */
export const createLinking = onBroken => ({
  prefixes: [],
  getPathFromState(state) {
    const [page] = getPathFromState(state, config).slice(1).split('?');
    return `${window.location.pathname}?go=${page}`;
  },
  getStateFromPath(path) {
    const page = new URL(path, window.location.href).searchParams.get('go') ?? '';
    const state = /^[\w/-]+$/.test(page) ? getStateFromPath(page, config) : undefined;
    if (state?.routes.every(isKnown)) return { routes: state.routes.flatMap(withDetail) };
    if (page) onBroken();
    return undefined;
  },
});
