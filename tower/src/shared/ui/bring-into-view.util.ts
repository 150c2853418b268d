/** A ref that scrolls to its element, after the router and a form's focus have done their own scrolling. */
export const bringIntoView = (element: HTMLElement | null): void => {
  requestAnimationFrame(() => element?.scrollIntoView({ block: 'nearest' }));
};
