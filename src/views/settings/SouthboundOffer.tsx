import { useAppSelector } from '../../store/hooks';
import { TurnOffer } from '../status/DirectionOffer';

/** Most who count from Katahdin walk from it, and would otherwise save the miles behind them. */
export const SouthboundOffer = () =>
  useAppSelector(
    ({ settings }) => settings.origin === 'katahdin' && settings.direction === 'NOBO',
  ) && <TurnOffer reason="The app saves the miles north of you." to="SOBO" />;
