import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { encodeExtract, UNENDED_TAGS_BLOCK } from '../../../../../../test/support/osm-extract';
import { readElements } from '../source/osm-file';

test('a block that the parser would never finish is refused as damaged', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'haulnote-extract-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const path = join(folder, 'city.osm.pbf');
  writeFileSync(
    path,
    Buffer.concat([encodeExtract({ bounds: null, ways: [] }), UNENDED_TAGS_BLOCK]),
  );

  await expect(readElements(path, { blockDeadlineMs: 100 }, () => {})).rejects.toMatchObject({
    code: 'extract_damaged',
    cause: { code: 'ERR_SCRIPT_EXECUTION_TIMEOUT' },
  });
});
