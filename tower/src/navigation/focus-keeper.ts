import { controlNear, isUsable, placeOf, type Place } from './nearest-control.util';

interface Mark {
  element: HTMLElement;
  /** The dialog or menu that holds it, or else the body. */
  layer: Element;
  place: Place;
}

/** Where the focus last was on the page, and in each dialog or menu above it. */
let marks: Mark[] = [];
let isLost = false;

const mark = ({ target: element }: Event): void => {
  if (!(element instanceof HTMLElement) || element === document.body) return;
  const layer = element.closest('[role=dialog], [role=menu]') ?? document.body;
  const others = marks.filter(other => other.layer !== layer && other.layer.isConnected);
  marks = [...others, { element, layer, place: placeOf(element) }];
  isLost = false;
};

const moveFocusOn = (): void => {
  const latest = marks.at(-1);
  if (latest && !isUsable(latest.element)) isLost = true;
  if (!isLost || document.activeElement !== document.body) return;
  const last = marks.findLast(({ layer }) => layer.isConnected);
  if (!last) return;
  // A busy button refuses the focus, and takes it at the change that enables it again.
  const next = last.element.isConnected ? last.element : controlNear(last.place);
  // After signing in, the skip link is nearest. Following it starts on the page itself.
  if (next?.matches('.skip-link')) next.click();
  else next?.focus();
};

/** For someone at the keyboard, passes the focus on when its holder leaves the page or is busy for a while. */
export const keepKeyboardFocus = (): void => {
  const changes = new MutationObserver(moveFocusOn);
  const watch = (): void =>
    changes.observe(document.body, {
      subtree: true,
      childList: true,
      attributeFilter: ['disabled', 'inert'],
    });
  addEventListener('focusin', mark);
  addEventListener('keydown', watch, { capture: true });
  addEventListener('pointerdown', () => changes.disconnect(), { capture: true });
};
