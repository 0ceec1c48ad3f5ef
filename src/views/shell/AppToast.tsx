import { useCallback, useEffect } from 'react';
import { Toast } from '../../components/Toast';
import { restoreSegments } from '../../store/downloads/thunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { toastDismissed, type Problem } from '../../store/session/slice';

const MESSAGES: Record<Problem | 'segmentsDeleted', string> = {
  segmentsDeleted: 'Segment deleted',
  updateFailed: "Couldn't update forecast",
  nothingToUpdate: 'No forecast is over 15 minutes old',
  clearFailed: "Couldn't clear offline data. Try again.",
  unreadable: "Couldn't read this phone's storage, so changes won't be kept. Restart the app.",
  damaged: "Some saved data was damaged and couldn't be opened.",
  newer: "Some saved data is from a newer version, so changes won't be kept. Update the app.",
  unwritten: "Couldn't save your change yet. This phone may be out of space.",
};

/** It does not follow the user to the next screen. */
export function AppToast({ isVisible }: { isVisible: boolean }) {
  const dispatch = useAppDispatch();
  const toast = useAppSelector(state => state.session.toast);
  // Renewed with each toast, so that each has its full time.
  const dismiss = useCallback(() => toast && dispatch(toastDismissed()), [dispatch, toast]);
  useEffect(() => {
    if (!isVisible) return;
    return () => {
      dispatch(toastDismissed());
    };
  }, [dispatch, isVisible]);
  if (!toast || !isVisible) return null;
  const undo = 'segments' in toast ? () => dispatch(restoreSegments(toast.segments)) : undefined;
  return <Toast message={MESSAGES[toast.kind]} onUndo={undo} onDismiss={dismiss} />;
}
