import { useEffect, useEffectEvent, useRef } from 'react';
import {
  NavigationType,
  useLocation,
  useNavigate,
  useNavigationType,
  type Path,
} from 'react-router';
import { topDialog, useHasOpenDialog } from '../shared/leaving/dialog-stack.hook';

const SPARE = 'spare';

const IN_PLACE = { replace: true, preventScrollReset: true };

const stepsIntoVisit = (): number | undefined => history.state?.idx;

/**
 * The router can stop only a Back that stays within the Tower. So a dialog on the first page of a
 * visit puts a spare step behind that page, which a Back with no dialog open passes straight over.
 */
export const useSpareStep = (): void => {
  const navigate = useNavigate();
  const { key, state, pathname, search, hash } = useLocation();
  const here = { pathname, search, hash };
  const isOnSpareStep = useNavigationType() === NavigationType.Pop && state === SPARE;
  const needsSpareStep = useHasOpenDialog() && !isOnSpareStep;
  const pageAfterSpareStep = useRef<Path>(null);

  const addSpareStep = useEffectEvent(async () => {
    await navigate(here, { ...IN_PLACE, state: SPARE });
    await navigate(here, { preventScrollReset: true });
  });
  useEffect(() => {
    // The dialog may have gone in this very render.
    if (needsSpareStep && topDialog() && stepsIntoVisit() === 0) addSpareStep();
  }, [needsSpareStep]);

  // A new tab has nothing further back and stays here, so an old filter or dialog must not return.
  const passOver = async (page: Path | null): Promise<void> => {
    await navigate(page ?? here, IN_PLACE);
    if (page) history.back();
  };
  const arrive = useEffectEvent(() => {
    if (isOnSpareStep) passOver(pageAfterSpareStep.current);
    else if (stepsIntoVisit() === 1) pageAfterSpareStep.current = here;
  });
  useEffect(() => arrive(), [key]);
};
