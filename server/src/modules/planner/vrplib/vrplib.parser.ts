/** A fault in a VRPLIB file, worded for the person who gave it. */
export class VrplibError extends Error {}

export interface Row {
  line: number;
  numbers: number[];
}

/** A file's `NAME : value` lines, and the rows of numbers under each `…_SECTION` title. */
export interface VrplibFile {
  fields: Map<string, string>;
  sections: Map<string, Row[]>;
}

export const parseVrplib = (text: string): VrplibFile => {
  const file: VrplibFile = { fields: new Map(), sections: new Map() };
  let rows: Row[] | undefined;
  for (const [index, untrimmed] of text.split(/\r\n?|\n/).entries()) {
    const line = index + 1;
    const content = untrimmed.trim().toUpperCase();
    if (content === 'EOF') break;
    if (content === '') continue;

    const [, name, value = ''] = /^([A-Z_]+)\s*(?::(.*)|(?<=_SECTION))$/.exec(content) ?? [];
    if (name) {
      if (name !== 'COMMENT' && (file.fields.has(name) || file.sections.has(name)))
        throw new VrplibError(`Line ${line} gives ${name} a second time.`);
      rows = name.endsWith('_SECTION') ? [] : undefined;
      if (rows) file.sections.set(name, rows);
      else file.fields.set(name, value.trim());
      continue;
    }
    if (!rows)
      throw new VrplibError(
        `Line ${line} is not VRPLIB: expected "NAME : value" or a section title.`,
      );
    const numbers = content.split(/\s+/).map(Number);
    if (!numbers.every(Number.isFinite))
      throw new VrplibError(`Line ${line} holds something other than numbers.`);
    rows.push({ line, numbers });
  }
  return file;
};
