import { findChromium } from './chromium.ts';

export interface PdfRenderer {
  render(html: string): Promise<Buffer>;
}

export function createPdfRenderer(chromiumPath: string | undefined): PdfRenderer | null {
  const executablePath = findChromium(chromiumPath);
  if (!executablePath) {
    return null;
  }

  return {
    async render(html) {
      // Imported on first use: the module adds tens of megabytes to the resident size.
      const { chromium } = await import('playwright-core');
      const browser = await chromium.launch({
        executablePath,
        handleSIGINT: false,
        handleSIGTERM: false,
      });
      try {
        const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
        await page.setContent(html);
        return await page.pdf({ format: 'A4', preferCSSPageSize: true, printBackground: true });
      } finally {
        await browser.close();
      }
    },
  };
}
