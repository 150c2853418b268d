/** Cuts by length and not by lines, so that large text shows the same words as small text. */
export const shorten = (text: string, length: number): string => {
  if (text.length <= length) return text;
  const lastSpace = text.lastIndexOf(' ', length - 1);
  return `${text.slice(0, lastSpace > 0 ? lastSpace : length - 1)}…`;
};
