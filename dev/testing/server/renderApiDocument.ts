import { format, resolveConfig } from 'prettier';
import { ORGANIZATION_PATTERN } from './apiRoutes';
import { ROLE_LABELS, type RouteAccess } from './routeAccess';

const ROUTES_HEADING = '## Routes';

function describeAccess({ statuses, forbiddenActors }: RouteAccess): string {
  if (statuses.guest !== 401) {
    return 'public';
  }
  if (statuses.otherSchoolAdmin !== 403) {
    return 'signed in';
  }
  return Object.entries(ROLE_LABELS)
    .filter(([actor]) => !forbiddenActors.includes(actor))
    .map(([, label]) => label)
    .join(', ');
}

/** Methods with the same path and access share a row. */
function renderTable(routes: RouteAccess[], omittedPrefix = ''): string {
  const methodsByRow = new Map<string, string[]>();
  for (const route of routes) {
    const row = `\`${route.pattern.slice(omittedPrefix.length)}\` | ${describeAccess(route)}`;
    methodsByRow.set(row, [...(methodsByRow.get(row) ?? []), route.method.toUpperCase()]);
  }
  const rows = [...methodsByRow].map(([row, methods]) => `| ${methods.join(', ')} | ${row} |`);
  return ['| Methods | Path | Access |', '|-|-|-|', ...rows].join('\n');
}

/** Replaces the Routes section, which is the last one of `document`. */
export async function renderApiDocument(document: string, routes: RouteAccess[]): Promise<string> {
  const organizationRoutes = routes.filter(route =>
    route.pattern.startsWith(`${ORGANIZATION_PATTERN}/`),
  );
  const markdown = [
    document.slice(0, document.indexOf(ROUTES_HEADING)),
    ROUTES_HEADING,
    '### General',
    renderTable(routes.filter(route => !organizationRoutes.includes(route))),
    `### Under \`${ORGANIZATION_PATTERN}\``,
    renderTable(organizationRoutes, ORGANIZATION_PATTERN),
  ].join('\n\n');
  return format(markdown, { ...(await resolveConfig('docs/api.md')), parser: 'markdown' });
}
