import type { Language } from '../core/language';

/** Stored in an erased detail's place, in the company's language, so that every reader shows it. */
export const ERASED: Record<Language, string> = {
  en: '[erased]',
  pt: '[apagado]',
  es: '[borrado]',
};

export const isErased = (value: unknown): boolean => Object.values<unknown>(ERASED).includes(value);
