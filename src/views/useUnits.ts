import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../store/hooks';
import { unitsOf } from '../store/settings/settings';

export const useUnits = () => useAppSelector(state => unitsOf(state.settings), shallowEqual);
