import { useDidUpdate } from '@mantine/hooks';
import { useEffect, useEffectEvent } from 'react';
import { NavigationType, useLocation, useNavigate, useNavigationType } from 'react-router';
import { useHasOpenDialog } from '../shared/leaving/dialog-stack.hook';

const SPARE = 'spare';

const wouldBackLeaveTower = (): boolean => history.state?.idx === 0 && history.length > 1;

/**
 * The router can stop only a Back that stays within the Tower. So a dialog on the first page of a
 * visit puts a spare step behind that page, which a Back with no dialog open passes straight over.
 */
export const useSpareStep = (): void => {
  const navigate = useNavigate();
  const { key, state, pathname, search, hash } = useLocation();
  const cameByHistory = useNavigationType() === NavigationType.Pop;
  const hasOpenDialog = useHasOpenDialog();

  const addSpareStep = useEffectEvent(async () => {
    const here = { pathname, search, hash };
    await navigate(here, { state: SPARE, replace: true, preventScrollReset: true });
    await navigate(here, { preventScrollReset: true });
  });
  useEffect(() => {
    if (hasOpenDialog && wouldBackLeaveTower()) addSpareStep();
  }, [hasOpenDialog]);

  useDidUpdate(() => {
    if (state === SPARE && cameByHistory) history.back();
  }, [key]);
};
