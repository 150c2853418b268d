import { palette, tones } from '@haulnote/presentation/look/palette';

const TONE_CLASSES = Object.entries(tones)
  .map(
    ([name, { ink, tint, edge }]) =>
      `.${name} { color: ${ink}; background: ${tint}; border: 1px solid ${edge} }`,
  )
  .join('\n');

export const PAGE_STYLE = `
* { box-sizing: border-box; margin: 0 }
body { display: flex; flex-direction: column; min-height: 100dvh; font: 15px/1.4 system-ui, sans-serif;
  color: ${palette.text}; background: ${palette.page}; overflow-wrap: anywhere }
header, main, form, footer { padding: 16px max(16px, 50% - 240px) }
header { font-size: 17px; font-weight: 700; background: ${palette.card}; border-bottom: 1px solid ${palette.border} }
main { display: grid; flex: 1; gap: 12px; align-content: start }
h1 { font-size: 22px; font-weight: 800; letter-spacing: -0.3px }
h2 { font-size: 15.5px }
p, dt { color: ${palette.secondary} }
section { display: grid; gap: 8px; padding: 16px; background: ${palette.card};
  border: 1px solid ${palette.border}; border-radius: 14px }
.verdict { display: grid; gap: 8px; justify-items: center; padding: 24px 8px 12px }
.verdict, form p { text-align: center; text-wrap: balance }
.verdict:only-child, .verdict:has(+ .links) { margin-top: 14vh }
.verdict svg { width: 72px; height: 72px; margin-bottom: 4px; padding: 18px; border-radius: 50%; fill: none;
  stroke: currentColor; stroke-width: 2; stroke-linecap: round; stroke-linejoin: round }
.row { display: flex; gap: 12px; align-items: baseline; justify-content: space-between }
.pill { flex: none; padding: 2px 10px; font-size: 12px; font-weight: 700; border-radius: 99px }
dl.row { padding-top: 8px; border-top: 1px solid ${palette.well} }
dd { flex: none; max-width: 60%; font-weight: 600; text-align: right }
.short { color: ${tones.occurrence.ink} }
form { position: sticky; bottom: 0; display: grid; grid-template-columns: 2fr 3fr; gap: 10px 12px;
  padding-top: 10px; background: ${palette.card}; border-top: 1px solid ${palette.border} }
form p { grid-column: span 2; font-size: 12.5px }
button { min-height: 54px; font: 700 16.5px system-ui, sans-serif; color: ${tones.failed.ink};
  background: ${palette.card}; border: 1px solid ${palette.fieldBorder}; border-radius: 14px; cursor: pointer }
button[value=accepted] { color: ${palette.onFill}; background: ${palette.action}; border: 0 }
button:active, a:active { opacity: 0.65 }
.estimate { gap: 2px; text-align: center }
.estimate strong { font-size: 24px; font-weight: 800; letter-spacing: -0.3px }
.estimate small, .updated { font-size: 12.5px; color: ${palette.secondary}; text-align: center }
.updated a { display: inline-block; padding: 0 10px; font-size: 15px; font-weight: 700; line-height: 48px; color: ${palette.link} }
.links { text-align: center }
.links a { display: inline-block; padding: 0 10px; font-size: 13.5px; line-height: 48px; color: ${palette.link} }
footer { position: sticky; bottom: 0; padding-block: 10px; background: ${palette.card};
  border-top: 1px solid ${palette.border} }
footer a { display: grid; place-content: center; min-height: 54px; font-size: 13px; line-height: 1.25;
  color: ${palette.onFill}; text-align: center; text-decoration: none; background: ${palette.action}; border-radius: 14px }
footer b { font-size: 16.5px }
${TONE_CLASSES}
`;
