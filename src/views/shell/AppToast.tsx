import { useCallback } from 'react';
import { Toast } from '../../components/Toast';
import { restoreSegments } from '../../store/downloads/thunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { toastDismissed, type Problem } from '../../store/session/slice';

const MESSAGES: Record<Problem, string> = {
  updateFailed: "Couldn't update forecast",
  clearFailed: "Couldn't clear offline data. Try again.",
  unreadable: "Couldn't read this phone's storage, so changes won't be kept. Restart the app.",
  damaged: "Some saved data was damaged and couldn't be opened.",
  newer: "Some saved data is from a newer version, so changes won't be kept. Update the app.",
  unwritten: "Couldn't save your change yet. This phone may be out of space.",
};

export function AppToast() {
  const dispatch = useAppDispatch();
  const toast = useAppSelector(state => state.session.toast);
  // Renewed with each toast, so that each has its full time.
  const dismiss = useCallback(() => toast && dispatch(toastDismissed()), [dispatch, toast]);
  if (!toast) return null;
  if (toast.kind !== 'segmentsDeleted') {
    return <Toast message={MESSAGES[toast.kind]} onDismiss={dismiss} />;
  }
  const undo = { label: 'Undo', onPress: () => dispatch(restoreSegments(toast.segments)) };
  return <Toast message="Segment deleted" action={undo} onDismiss={dismiss} />;
}
