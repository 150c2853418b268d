import { plainWords } from '@haulnote/contract/core/plain-words.util';
import { isOptionsGroup, type ComboboxItem, type OptionsFilter } from '@mantine/core';

/** The options that hold every typed word, whatever their case, accents, spaces and punctuation. */
export const matchingOptions: OptionsFilter = ({ options, search, limit }) => {
  const words = plainWords(search).split(' ');
  const isMatch = ({ label }: ComboboxItem): boolean => {
    const letters = plainWords(label).replaceAll(' ', '');
    return words.every(word => letters.includes(word));
  };
  return options
    .map(option =>
      isOptionsGroup(option) ? { ...option, items: option.items.filter(isMatch) } : option,
    )
    .filter(option => (isOptionsGroup(option) ? option.items.length > 0 : isMatch(option)))
    .slice(0, limit);
};
