import { useCallback, useEffect } from 'react';
import { Toast } from '../../components/Toast';
import { undoDeletions } from '../../store/downloads/thunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { toastDismissed, type ToastKind, type Toast as Raised } from '../../store/session/slice';

const MESSAGES: Record<ToastKind, string> = {
  brokenLink: "That link doesn't lead to a page of this app.",
  updateFailed: "Couldn't update forecast",
  nothingToUpdate: 'No forecast is over 15 minutes old',
  shareFailed: "Couldn't share",
  copied: 'Copied. Paste it into a message.',
  clearFailed: "Couldn't clear offline data. Try again.",
  unreadable: "Couldn't read this phone's storage, so changes won't be kept. Restart the app.",
  damaged: "Some saved data was damaged and couldn't be opened.",
  newer: "Some saved data is from a newer version, so changes won't be kept. Update the app.",
  unwritten: "Couldn't save your change yet. This phone may be out of space.",
};

function messageOf(toast: Raised) {
  if (toast.kind !== 'deleted') return MESSAGES[toast.kind];
  const [first, second] = toast.deletions;
  if (second) return `${toast.deletions.length} deleted`;
  return first?.what === 'star' ? 'Star deleted' : 'Segment deleted';
}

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
  const undo = toast.kind === 'deleted' ? () => dispatch(undoDeletions()) : undefined;
  return <Toast message={messageOf(toast)} onUndo={undo} onDismiss={dismiss} />;
}
