import { Hono } from 'hono';
import { html } from 'hono/html';

import { coverageRequestSchema, REQUEST_STATUSES, type CoverageRequest } from '../../domain/content/coverage';
import { ID_PARAM } from '../content/collection';
import { moveRequest, requestFacts, requestsPage } from '../content/coverageRequests';
import { notFound } from '../errors';
import {
  adminPage,
  pageAsked,
  pagerView,
  sectionPath,
  SECTIONS,
  successView,
  typedIn,
  utcText,
  type AdminEnv,
} from './layout';

const PATH = sectionPath('requests');
const STATUS_NAMES = { submitted: 'Submitted', contacted: 'Contacted', closed: 'Closed' };

function requestView({ mailed, ...request }: CoverageRequest & { mailed: boolean }, hasMail: boolean) {
  const facts = [...requestFacts(request), ['Received', utcText(request.createdAt)]];
  const moves = REQUEST_STATUSES.filter((status) => status !== request.status);
  return html`<form class="card" method="post" action="${PATH}/${request.id}" aria-labelledby="name-${request.id}">
    <div class="row">
      <h2 class="grow" id="name-${request.id}">${request.contactName}</h2>
      <strong>${STATUS_NAMES[request.status]}</strong>
    </div>
    <dl class="facts">
      ${facts.map(
        ([label, value]) =>
          html`<div>
            <dt>${label}</dt>
            <dd>${value}</dd>
          </div>`,
      )}
    </dl>
    ${hasMail && !mailed && request.status === 'submitted' && html`<p class="error">Not mailed to the experts yet. The server tries again every hour.</p>`}
    <p class="row">
      ${moves.map((status) => html`<button name="status" value="${status}">Mark as ${status}</button>`)}
    </p>
  </form>`;
}

export const requestRoutes = new Hono<AdminEnv>()
  .get('/', async (c) => {
    const found = await requestsPage(c.var.db, pageAsked(c));
    const hasMail = c.var.config.smtpUrl !== undefined;
    const content = html`<h1>Coverage requests</h1>
      ${!hasMail && html`<p class="muted">This server has no mail service, so requests appear only here.</p>`}
      ${c.req.query('done') && successView('The status was changed. The sender sees it in the app.')}
      ${found.total > 0 ? found.items.map((request) => requestView(request, hasMail)) : html`<p class="card">No request has come in yet.</p>`}
      ${pagerView(c, found)}`;
    return adminPage(c, SECTIONS.requests, content);
  })
  .post(`/${ID_PARAM}`, async (c) => {
    const { data: status } = coverageRequestSchema.shape.status.safeParse((await typedIn(c)).status);
    if (!status) throw notFound('status');
    if (!(await moveRequest(c.var.db, c.req.param('id') ?? '', status))) throw notFound('request');
    return c.redirect(`${PATH}?done=moved`, 303);
  });
