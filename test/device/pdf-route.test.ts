import { once } from 'node:events';

import express from 'express';

import { createPdfRoutes } from '../../dev/server/pdf';

test('the PDF stand-in makes A4, runs no script and loads nothing', async () => {
  const pdf = createPdfRoutes();
  const loaded = jest.fn((_request, response) => response.end());
  const server = express().use(pdf.routes).use(loaded).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const origin = `http://127.0.0.1:${server.address().port}`;

  try {
    const body = `<title>Plain</title><script>document.title = 'Scripted'</script>
      <img src="${origin}/logo.png">`;
    const text = await (await fetch(`${origin}/dev/pdf`, { method: 'POST', body })).text();
    expect(text).toMatch(/^%PDF[^]*\/MediaBox \[0 0 59[45]\S* 84[12]\S*\]/);
    expect(text).toContain('/Title (Plain)');
    expect(loaded).not.toHaveBeenCalled();
  } finally {
    server.close();
    await pdf.close();
  }
});
