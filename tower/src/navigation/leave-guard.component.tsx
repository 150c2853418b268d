import { useState, type ReactNode } from 'react';
import { NavigationType, useBlocker } from 'react-router';
import { topDialog } from '../shared/leaving/dialog-stack.hook';
import { DiscardQuestion } from '../shared/leaving/discard-question.component';
import { wouldLoseWork } from '../shared/leaving/unsaved-work.hook';
import { useSpareStep } from './spare-step.hook';

/** Turns Back into closing the top dialog, and asks before a page with unsaved work is left. */
export const LeaveGuard = (): ReactNode => {
  const [isForDialog, setIsForDialog] = useState(false);
  const blocker = useBlocker(({ historyAction, currentLocation, nextLocation }) => {
    const dialog = historyAction === NavigationType.Pop && topDialog();
    setIsForDialog(Boolean(dialog));
    if (!dialog) return wouldLoseWork(currentLocation, nextLocation);
    // Once the router has undone the step, since closing a dialog may rewrite the address.
    addEventListener('popstate', dialog.dismiss, { once: true });
    return true;
  });
  useSpareStep();

  if (blocker.state !== 'blocked' || isForDialog) return null;
  return <DiscardQuestion onKeep={blocker.reset} onDiscard={blocker.proceed} />;
};
