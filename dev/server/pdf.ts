import { chromium, type Browser } from '@playwright/test';
import express, { type Router } from 'express';

import { findChromium } from '../node/chromium';

/** Like expo-print, the page can load nothing, and prints only the backgrounds that its CSS asks for. */
async function printToPdf(browser: Browser, html: string): Promise<Buffer> {
  const page = await browser.newPage({ javaScriptEnabled: false });
  try {
    await page.route('**', (route) => route.abort());
    await page.setContent(html, { timeout: 0 });
    return await page.pdf({ format: 'A4' });
  } finally {
    await page.close();
  }
}

/** `POST /dev/pdf` takes HTML as text and answers with an A4 PDF. Chromium starts on first use. */
export function createPdfRoutes(): { routes: Router; close(): Promise<void> } {
  let browser: Promise<Browser> | undefined;

  const routes = express.Router();
  routes.post('/dev/pdf', express.text({ limit: '64mb' }), async (request, response) => {
    try {
      // Playwright's own Ctrl-C handler would exit before the server has shut down.
      browser ??= chromium.launch({ executablePath: findChromium(), handleSIGINT: false });
      const pdf = await printToPdf(await browser, request.body);
      response.type('pdf').send(pdf);
    } catch (error) {
      response.status(500).type('text').send(String(error));
    }
  });

  return { routes, close: async () => (await browser)?.close() };
}
