import { createContext, use, type PropsWithChildren } from 'react';
import { shallowEqual } from 'react-redux';
import { useAfterDrawing } from '../components/useAfterDrawing';
import { useAppSelector } from '../store/hooks';
import { DEFAULT_SETTINGS, unitsOf } from '../store/settings/settings';

const ShownUnits = createContext(unitsOf(DEFAULT_SETTINGS));

/** Units change only in Settings, which need not wait for every row behind it to be redrawn. */
export function UnitsProvider({ children }: PropsWithChildren) {
  const units = useAppSelector(state => unitsOf(state.settings), shallowEqual);
  return <ShownUnits value={useAfterDrawing(units) ?? units}>{children}</ShownUnits>;
}

export const useUnits = () => use(ShownUnits);
