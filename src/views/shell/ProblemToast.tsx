import { Snackbar } from 'react-native-paper';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { toastDismissed, type Problem } from '../../store/session/slice';
import { TAB_BAR_HEIGHT } from '../../styles/theme';

const MESSAGES: Record<Problem, string> = {
  updateFailed: "Couldn't update forecast",
  clearFailed: "Couldn't clear offline data. Try again.",
  unreadable: "Couldn't read this phone's storage, so changes won't be kept. Restart the app.",
  damaged: "Some saved data was damaged and couldn't be opened.",
  unwritten: "Couldn't save your change yet. This phone may be out of space.",
};

const ABOVE_TABS = { bottom: TAB_BAR_HEIGHT };

export function ProblemToast() {
  const dispatch = useAppDispatch();
  const problem = useAppSelector(state => state.session.toast);
  return (
    problem && (
      <Snackbar
        key={problem}
        visible
        duration={5000}
        wrapperStyle={ABOVE_TABS}
        onDismiss={() => dispatch(toastDismissed())}
      >
        {MESSAGES[problem]}
      </Snackbar>
    )
  );
}
