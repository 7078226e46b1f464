import { findWebPage, localeSchema, WEB_PAGE_PATHS, type WebConfig } from '@nearlight/common';
import compression from 'compression';
import express, { type Express, type Request } from 'express';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { renderPage } from './renderPage';
import { createSecurityHeaders } from './securityHeaders';

export interface WebsiteOptions {
  /** The output of admin's build. */
  directory: string;
  publicUrl: string;
  config: WebConfig;
  serviceOrigins: string[];
}

function getQueryString({ url }: Request): string {
  return url.includes('?') ? url.slice(url.indexOf('?')) : '';
}

/** Returns the request handler of the moderator screen and the public pages. */
export function createWebsite({ directory, publicUrl, config, serviceOrigins }: WebsiteOptions): Express {
  const indexHtml = readFileSync(path.join(directory, 'index.html'), 'utf8');
  const securityHeaders = createSecurityHeaders(serviceOrigins);
  const website = express().disable('x-powered-by');

  website.use(compression(), (_request, response, next) => {
    response.set(securityHeaders);
    next();
  });
  // The build puts a hash of its content into each asset's name.
  website.use(
    '/assets',
    express.static(path.join(directory, 'assets'), { immutable: true, maxAge: '1y', redirect: false }),
  );
  website.get('/', (request, response) =>
    response.redirect(`${publicUrl}/${WEB_PAGE_PATHS.support}${getQueryString(request)}`),
  );

  website.get('/:pagePath', (request, response) => {
    const page = findWebPage(request.params.pagePath);
    // The page's relative links would not resolve under a trailing slash.
    if (request.path.endsWith('/'))
      return response.redirect(`../${page ? WEB_PAGE_PATHS[page] : ''}${getQueryString(request)}`);

    const locale = localeSchema.catch('en').parse(request.query.lang ?? request.acceptsLanguages(localeSchema.options));
    if (page === 'admin') response.set('X-Robots-Tag', 'noindex');
    response
      .status(page ? 200 : 404)
      .set('Cache-Control', 'no-cache')
      .vary('Accept-Language');
    response.send(renderPage(indexHtml, page, locale, config));
  });
  website.use((_request, response) => response.sendStatus(404));
  return website;
}
