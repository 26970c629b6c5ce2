import type { Response } from 'express';

/** `fileName` has no extension. */
export function sendPdf(response: Response, fileName: string, pdf: Buffer): void {
  response
    .type('pdf')
    .set('Content-Disposition', `inline; filename="${encodeURIComponent(fileName)}.pdf"`)
    .send(pdf);
}
