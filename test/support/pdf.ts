import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** A PDF's words in the order drawn, its pictures and its size. */
export const openPdf = async response => {
  const bytes = Buffer.from(await response.arrayBuffer());
  const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise;
  const pages = await Promise.all(
    Array.from({ length: pdf.numPages }, async (_, index) =>
      (await pdf.getPage(index + 1)).getTextContent(),
    ),
  );
  return {
    size: bytes.length,
    text: pages
      .flatMap(({ items }) => items.map(({ str }) => str))
      .join(' ')
      .replace(/\s+/g, ' '),
    jpegs: [...bytes.toString('latin1').matchAll(/(?<=stream\n)\xff\xd8/g)].map(({ index }) =>
      bytes.subarray(index),
    ),
  };
};
