import {
  MILLISECONDS_PER_MINUTE,
  OUTLET_PAGE_PATHS,
  outletPageQuerySchema,
  outletParamsSchema,
  translateUnnamedMosque,
  type OrganizationType,
  type OutletPageQuery,
} from '@riwaq/core';
import type { ErrorRequestHandler, Request, RequestHandler, Router } from 'express';
import { toHttpError } from '../../http/errorHandler';
import { NotFoundError } from '../../http/httpErrors';
import { createPageSecurityHeaders } from '../../http/securityHeaders';
import type { ServerContext } from '../../serverContext';
import { createDocumentCache, sendCachedDocument } from './documentCache';
import { loadOutletContent, type OutletContent } from './outletContent';
import { findListedOrganizationBySlug, type ListedOrganization } from './outletQueries';
import {
  INLINE_STYLESHEET,
  LINKED_STYLESHEET,
  LINKED_STYLESHEET_PATH,
} from './pages/pageStylesheets';
import { renderEmbedPage } from './pages/renderEmbedPage';
import { renderErrorPage } from './pages/renderErrorPage';
import { renderPublicPage } from './pages/renderPublicPage';
import { renderCalendarFeed } from './renderCalendarFeed';
import { shareConcurrentCalls } from './shareConcurrentCalls';

interface OutletDocument {
  contentType: string;
  organizationTypes: OrganizationType[];
  render: (content: OutletContent, query: OutletPageQuery) => string;
}

export function registerOutletPageRoutes(router: Router, context: ServerContext): void {
  const pageHeaders = createPageSecurityHeaders(INLINE_STYLESHEET, { isFrameable: false });
  const embedHeaders = createPageSecurityHeaders(INLINE_STYLESHEET, { isFrameable: true });
  const findOrganization = shareConcurrentCalls(slug =>
    findListedOrganizationBySlug(context.pool, slug),
  );

  async function requireListedOrganization(
    request: Request,
    organizationTypes: OrganizationType[],
  ): Promise<ListedOrganization> {
    const { slug } = outletParamsSchema.parse(request.params);
    const organization = await findOrganization(slug);
    if (!organization || !organizationTypes.includes(organization.type)) {
      throw new NotFoundError('listed organization');
    }
    return organization;
  }

  function serveDocument({
    contentType,
    organizationTypes,
    render,
  }: OutletDocument): RequestHandler {
    const getCachedDocument = createDocumentCache();
    return async (request, response) => {
      const { id, rowVersion } = await requireListedOrganization(request, organizationTypes);
      const query = outletPageQuerySchema.parse(request.query);
      const epochMinute = Math.floor(context.clock.getNow().getTime() / MILLISECONDS_PER_MINUTE);
      const document = await getCachedDocument(
        JSON.stringify([id, rowVersion, epochMinute, query]),
        async () => {
          const content = await loadOutletContent(context, id);
          const organization = translateUnnamedMosque(content.organization, query.language);
          return render({ ...content, organization }, query);
        },
      );
      sendCachedDocument(request, response.type(contentType), document);
    };
  }

  const sendErrorPage: ErrorRequestHandler = (error, request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    const { status } = toHttpError(error);
    if (status >= 500) {
      context.logger.error({ error }, 'Outlet request failed');
    }
    const language = request.query.language === 'ar' ? 'ar' : 'en';
    response
      .status(status)
      .send(renderErrorPage(status >= 500 ? 'unavailable' : 'notFound', language));
  };

  router.get(LINKED_STYLESHEET_PATH, (_request, response) => {
    response
      .type('css')
      .set('Cache-Control', 'public, max-age=31536000, immutable')
      .send(LINKED_STYLESHEET);
  });
  router.get(
    OUTLET_PAGE_PATHS.publicPage,
    pageHeaders,
    serveDocument({
      contentType: 'html',
      organizationTypes: ['mosque', 'school'],
      render: renderPublicPage,
    }),
  );
  router.get(
    OUTLET_PAGE_PATHS.embed,
    embedHeaders,
    serveDocument({ contentType: 'html', organizationTypes: ['mosque'], render: renderEmbedPage }),
  );
  router.get(
    OUTLET_PAGE_PATHS.calendar,
    pageHeaders,
    serveDocument({
      contentType: 'ics',
      organizationTypes: ['mosque'],
      render: renderCalendarFeed,
    }),
  );
  router.get(OUTLET_PAGE_PATHS.display, async (request, _response, next) => {
    await requireListedOrganization(request, ['mosque']);
    // The display is a page of the web build, so that the service worker can serve it offline.
    request.url = '/display.html';
    next();
  });
  router.use('/m', sendErrorPage);
}
