import { useIsFocused } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { Fill } from '../components/layout';
import { Page, type PageProps } from '../components/Page';
import { OpenPlace } from '../views/OpenPlace';
import { AppToast } from '../views/shell/AppToast';
import { useStack } from './routes';

const OwnToast = () => <AppToast isVisible={useIsFocused()} />;

/** What every route shares: a page, a way to open a place, and a toast of its own. */
export function Screen({ children, footer, ...page }: PageProps & { footer?: ReactNode }) {
  const { navigate } = useStack();
  const open = useCallback((placeId: string) => navigate('ShelterDetail', { placeId }), [navigate]);
  return (
    <Page {...page}>
      <Fill>
        <OpenPlace value={open}>{children}</OpenPlace>
        <OwnToast />
      </Fill>
      {footer}
    </Page>
  );
}
