import babel, { type NodePath } from '@babel/core';
import type { Source } from './bundles';

const words = (list: string): Set<string> => new Set(list.trim().split(/\s+/));

/** What Hermes, React Native or the polyfills in index.js define, as far as we have looked it up. */
const GLOBALS = words(`
  undefined NaN Infinity globalThis require process __DEV__ console performance navigator
  Object Function Array String Number Boolean Symbol BigInt Math Date RegExp JSON Intl Promise
  Map Set WeakMap WeakSet WeakRef Proxy Reflect Error TypeError RangeError SyntaxError
  ArrayBuffer DataView Uint8Array Uint16Array Uint32Array Int32Array Float32Array Float64Array
  parseInt parseFloat isNaN isFinite encodeURI encodeURIComponent decodeURI decodeURIComponent
  atob btoa TextEncoder AbortController fetch FormData XMLHttpRequest WebSocket queueMicrotask
  setTimeout clearTimeout setInterval clearInterval requestAnimationFrame cancelAnimationFrame
`);

const INTL = words('Collator DateTimeFormat NumberFormat PluralRules getCanonicalLocales');

/** Missing or wrong on at least one platform, though the types offer them. */
const UNSOUND_INTL = words(`
  formatToParts formatRange formatRangeToParts notation compactDisplay signDisplay unitDisplay
  numberingSystem formatMatcher dayPeriod fractionalSecondDigits
`);

/**
 * Globals and Intl features that a browser has and a phone lacks. Two other checks cover the rest:
 * the phone's type check knows only Hermes's methods, and its compiler reads every regular expression.
 */
export const findHermesGaps = ({ path, text }: Source): string[] => {
  const gaps: string[] = [];
  const flag = ({ node }: NodePath, name: string): void => {
    gaps.push(`${path}:${node.loc?.start.line} uses ${name}.`);
  };
  const tree = babel.parseSync(text, {
    configFile: false,
    parserOpts: { plugins: path.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
  });

  babel.traverse(tree as babel.Node, {
    'TSType|TSTypeAliasDeclaration|TSInterfaceDeclaration': (type: NodePath) => type.skip(),
    Identifier: identifier => {
      const { node, parent, parentPath, scope } = identifier;
      const { name } = node;
      if (babel.types.matchesPattern(parent, ['Intl', name]) && !INTL.has(name)) {
        flag(identifier, `Intl.${name}`);
      }
      const isGlobal =
        babel.types.isReferenced(node, parent, parentPath.parent) && !scope.getBinding(name);
      if (UNSOUND_INTL.has(name) || (isGlobal && !GLOBALS.has(name))) flag(identifier, name);
    },
  });
  return gaps;
};
