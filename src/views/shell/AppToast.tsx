import { useCallback, useEffect } from 'react';
import { Toast } from '../../components/Toast';
import { undoDeletions } from '../../store/downloads/thunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { undoPlanEdit } from '../../store/plan/thunks';
import {
  screenChanged,
  toastDismissed,
  type Toast as Raised,
  type ToastKind,
} from '../../store/session/slice';
import type { Thunk } from '../../store/thunk';
import { describeSideEffects } from '../plan/words';
import { useUnits } from '../useUnits';

const MESSAGES: Record<ToastKind, string> = {
  planEdited: 'Plan changed',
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
  return `Deleted ${first?.name}`;
}

const UNDOS: Partial<Record<Raised['kind'], () => Thunk>> = {
  deleted: undoDeletions,
  planEdited: undoPlanEdit,
};

/** Only a change to the plan follows the user to the next screen, which is where its outcome shows. */
export function AppToast({ isVisible }: { isVisible: boolean }) {
  const dispatch = useAppDispatch();
  const units = useUnits();
  const today = useAppSelector(state => state.session.today);
  const sideEffects = useAppSelector(state => state.lastEdit?.sideEffects) ?? [];
  const toast = useAppSelector(state => state.session.toast);
  // Renewed with each toast, so that each has its full time.
  const dismiss = useCallback(() => toast && dispatch(toastDismissed()), [dispatch, toast]);
  useEffect(() => {
    if (!isVisible) return;
    return () => {
      dispatch(screenChanged());
    };
  }, [dispatch, isVisible]);
  if (!toast || !isVisible) return null;
  const undo = UNDOS[toast.kind];
  return (
    <Toast
      message={
        (toast.kind === 'planEdited' && describeSideEffects(sideEffects, today, units)) ||
        messageOf(toast)
      }
      onUndo={undo && (() => dispatch(undo()))}
      onDismiss={dismiss}
    />
  );
}
