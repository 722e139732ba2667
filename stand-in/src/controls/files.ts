import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import express, { Router } from 'express';

const PAGE_POLICY =
  "default-src 'self'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'";

function folder(fromPackage: string): string {
  return fileURLToPath(new URL(`../../${fromPackage}`, import.meta.url));
}

/** The stand-in's own page. It borrows the app's fonts where the app is beside it. */
export function pageFiles(): Router {
  return Router()
    .get('/', (_request, response) => {
      response.set('content-security-policy', PAGE_POLICY);
      response.sendFile('index.html', { root: folder('public') });
    })
    .use(express.static(folder('public'), { index: false }))
    .use('/page', express.static(folder('dist/page')))
    .use('/fonts', express.static(folder('../app/src/assets/fonts')));
}

/** The app's web export, which only the stand-in's page may put in a frame. */
export function previewFiles(previewDir: string): Router {
  // Their names hold a hash of their content, so opening the app again need not ask for them.
  const unchanging = (name: string) =>
    express.static(join(previewDir, name), { immutable: true, maxAge: '1y' });
  return Router()
    .use('/_expo', unchanging('_expo'))
    .use('/assets', unchanging('assets'))
    .use(
      express.static(previewDir, {
        setHeaders: response => response.set('content-security-policy', "frame-ancestors 'self'"),
      }),
    );
}
