import { extractText } from 'unpdf';

/** The text of each page of a PDF. */
export async function extractPdfPages(pdf) {
  const { text } = await extractText(new Uint8Array(pdf));
  return text;
}
