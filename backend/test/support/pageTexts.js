import { getDocument } from '../../../dev/demo/library/pdfjs.mjs';

export async function pageTextsOf(bytes) {
  const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise;
  const pages = [];
  for (let page = 1; page <= pdf.numPages; page += 1) {
    const { items } = await (await pdf.getPage(page)).getTextContent();
    pages.push(items.map(({ str }) => str).join(' '));
  }
  return pages;
}
