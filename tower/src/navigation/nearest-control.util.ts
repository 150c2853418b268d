/** The way from the document's root down to an element: each ancestor, and which of its children to take. */
export type Place = { parent: Element; index: number }[];

const CONTROLS = 'a[href], button, input, select, textarea, [tabindex]';

export const placeOf = (element: Element): Place => {
  const parent = element.parentElement;
  if (!parent) return [];
  return [...placeOf(parent), { parent, index: [...parent.children].indexOf(element) }];
};

export const isUsable = (element: Element): boolean =>
  element.isConnected && !element.matches(':disabled, [inert] *');

const controlsIn = (area: Element): HTMLElement[] =>
  [...area.querySelectorAll<HTMLElement>(CONTROLS)].filter(
    control => control.tabIndex >= 0 && isUsable(control) && control.checkVisibility(),
  );

/** What stands at a place today, such as the same cell of the row that moved up. */
const occupantOf = (place: Place): Element => {
  const rest = place.slice(place.findLastIndex(({ parent }) => parent.isConnected));
  let occupant = rest[0]?.parent ?? document.body;
  for (const { index } of rest)
    occupant = occupant.children[index] ?? occupant.lastElementChild ?? occupant;
  return occupant;
};

/** The control at or after a place, or else before it, within the smallest area that has any. */
export const controlNear = (place: Place): HTMLElement | undefined => {
  const occupant = occupantOf(place);
  const onwards = new Range();
  onwards.selectNodeContents(document.body);
  onwards.setStart(occupant, 0);
  const isAtOrAfter = (control: Element): boolean => onwards.intersectsNode(control);

  for (let area: Element | null = occupant; area; area = area.parentElement) {
    const controls = controlsIn(area);
    if (controls.length > 0) return controls.find(isAtOrAfter) ?? controls.at(-1);
    if (area.matches('main, [role=dialog]')) return area as HTMLElement;
  }
  return undefined;
};
