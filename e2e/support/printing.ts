import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';

/** Replaces the print dialog in every frame. The returned function resolves with the next printed document. */
export async function interceptPrinting(page: Page) {
  const printedDocuments: string[] = [];
  await page.exposeFunction('recordPrintedDocument', (html: string) => printedDocuments.push(html));
  await page.addInitScript(`window.print = () => {
    top.recordPrintedDocument('<!doctype html>' + document.documentElement.outerHTML);
    dispatchEvent(new Event('afterprint'));
  }`);

  return async function takePrintedDocument() {
    await expect.poll(() => printedDocuments.length).toBe(1);
    return printedDocuments.pop()!;
  };
}

/** Returns the text of each element that extends past its page, tile or row, or past its own box. */
function findOverflowingText(page: Page) {
  return page.locator('.fitted, .badge, .tile, .column, footer, h2').evaluateAll((elements) =>
    elements
      .filter((element) => {
        const container = element.parentElement!.closest('b, .tile, .row, .entry, h2, .page')!;
        const inner = element.getBoundingClientRect();
        const outer = container.getBoundingClientRect();
        return (
          inner.left < outer.left - 1 ||
          inner.right > outer.right + 1 ||
          inner.bottom > outer.bottom + 1 ||
          element.scrollWidth > element.clientWidth + 1
        );
      })
      .map((element) => element.textContent),
  );
}

/** Prints `html` with Chromium, and keeps the PDF in the test's output directory as `<name>.pdf`. */
export async function renderPdf(page: Page, html: string, name: string) {
  const printPage = await page.context().newPage();
  await printPage.setContent(html);
  await printPage.evaluate(() => document.fonts.ready);
  const pageTexts = await printPage.locator('.page').allInnerTexts();
  const overflowingText = await findOverflowingText(printPage);
  const pdf = await printPage.pdf({ preferCSSPageSize: true, path: test.info().outputPath(`${name}.pdf`) });
  await printPage.close();

  const source = pdf.toString('latin1');
  const [, width, height] = /\/MediaBox \[0 0 ([\d.]+) ([\d.]+)\]/.exec(source)!;
  return {
    pageCount: source.match(/\/Type \/Page\b/g)!.length,
    pageSize: { width: Math.round(Number(width)), height: Math.round(Number(height)) },
    pageTexts,
    overflowingText,
  };
}
