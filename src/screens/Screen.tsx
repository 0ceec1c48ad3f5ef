import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { Fill } from '../components/layout';
import { Page, type PageProps } from '../components/Page';
import { useAppDispatch } from '../store/hooks';
import { toastDismissed } from '../store/session/slice';
import { AppToast } from '../views/shell/AppToast';

function OwnToast() {
  const dispatch = useAppDispatch();
  useFocusEffect(
    useCallback(
      () => () => {
        dispatch(toastDismissed());
      },
      [dispatch],
    ),
  );
  return useIsFocused() && <AppToast />;
}

/** What every route shares: a page, and a toast that does not follow the user to the next. */
export const Screen = ({ children, footer, ...page }: PageProps & { footer?: ReactNode }) => (
  <Page {...page}>
    <Fill>
      {children}
      <OwnToast />
    </Fill>
    {footer}
  </Page>
);
