import { AppShell, Button } from '@mantine/core';
import { useLayoutEffect, useRef, type MouseEvent, type ReactNode } from 'react';
import { Outlet, useLocation } from 'react-router';
import { commonText } from '../shared/i18n/common.locales';
import { useText } from '../shared/i18n/text.hook';
import { palette } from '../shared/theme';

const PAGE_ID = 'page';

const focusPage = (): void => document.getElementById(PAGE_ID)?.focus({ preventScroll: true });

export const SkipLink = (): ReactNode => {
  // Following the link would add a step to the history.
  const skip = (event: MouseEvent): void => {
    event.preventDefault();
    focusPage();
  };
  return (
    <Button component="a" href={`#${PAGE_ID}`} className="skip-link" onClick={skip}>
      {useText(commonText)('skipToPage')}
    </Button>
  );
};

/** A page that was just opened takes the focus from the link that led to it. */
export const PageArea = (): ReactNode => {
  const { pathname } = useLocation();
  const shownPath = useRef(pathname);
  useLayoutEffect(() => {
    const isNewPage = shownPath.current !== pathname;
    shownPath.current = pathname;
    if (isNewPage && document.activeElement?.matches('body, .side-bar a')) focusPage();
  }, [pathname]);
  return (
    <AppShell.Main id={PAGE_ID} tabIndex={-1} bg={palette.page}>
      <Outlet />
    </AppShell.Main>
  );
};
