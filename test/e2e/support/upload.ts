export const upload = (tower, ...files) =>
  tower.page.locator('input[type=file]').setInputFiles(
    files.map(({ name, bytes }) => ({
      name,
      buffer: bytes,
      mimeType: 'application/octet-stream',
    })),
  );
