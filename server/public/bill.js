import { billId, call, lastChoices, listen, paymentId, Refusal, token } from './visitor.js';

const POLL_MS = 2000;

const doorstep = document.getElementById('doorstep');
const table = document.getElementById('table');
const problem = document.getElementById('problem');

const drawn = new Map();
let viewsAsked = 0;
let viewDrawn = 0;
let queue = Promise.resolve();
let isPaying = false;

function tell(message) {
  problem.textContent = message ?? '';
  problem.hidden = !message;
}

function explain(error) {
  tell(error instanceof Refusal ? error.message : problem.dataset.offline);
}

function draw(html) {
  const focusedId = document.activeElement.id;
  const openId = table.querySelector('details[open]')?.id;
  for (const region of [...document.createRange().createContextualFragment(html).children]) {
    if (drawn.get(region.id) === region.outerHTML) continue;
    const old = table.children.namedItem(region.id);
    drawn.set(region.id, region.outerHTML);
    if (old) old.replaceWith(region);
    else table.append(region);
  }
  if (openId) document.getElementById(openId)?.setAttribute('open', '');
  if (focusedId) document.getElementById(focusedId)?.focus({ preventScroll: true });
}

/** Without the contact, which belongs in no address and no storage. */
function readChoices() {
  const choices = new URLSearchParams(new FormData(table));
  choices.delete('contact');
  return choices;
}

/** After a failed payment, the tip and the way of paying are as the visitor left them. */
function restoreChoices() {
  for (const [name, value] of new URLSearchParams(lastChoices.read())) {
    table.elements[name].value = value;
  }
}

async function refresh() {
  const view = ++viewsAsked;
  const html = await call('GET', `/table/${billId}/view?${readChoices()}`);
  if (view < viewDrawn) return;
  viewDrawn = view;
  draw(html);
}

const refreshQuietly = () => refresh().catch(() => undefined);

/** Does what the visitor asked for, in the order of asking, and shows the bill as it then is. */
function act(work) {
  tell(null);
  queue = queue.then(work).catch(explain).then(refresh).catch(explain);
  return queue;
}

/** Coming back from the card page proves nothing, so the server is asked until it knows. */
async function watchPayment() {
  const id = paymentId.read();
  if (!id || isPaying) return;
  try {
    const { state, failureMessage } = await call('GET', `/payments/${id}`);
    if (state === 'created' || state === 'authorised' || id !== paymentId.read()) return;
    paymentId.forget();
    if (state === 'failed') restoreChoices();
    tell(failureMessage);
    await refresh();
  } catch (error) {
    if (error.cause === 404) paymentId.forget();
  }
}

function openCardPage({ confirmationUrl }) {
  if (confirmationUrl) location.assign(confirmationUrl);
}

async function pay(request) {
  const { payWith = 'card', contact } = Object.fromEntries(new FormData(table));
  const id = crypto.randomUUID();
  paymentId.write(id);
  lastChoices.write(readChoices());
  openCardPage(
    await call('POST', '/payments', { ...request, id, contact, method: { type: payWith } }),
  );
}

async function sitDown() {
  await act();
  doorstep.remove();
  listen(refreshQuietly);
  setInterval(watchPayment, POLL_MS);
  await watchPayment();
}

table.addEventListener('input', () => act());

table.addEventListener('click', ({ target }) => {
  const { claim, wish, resume, abandon } = target.closest('button')?.dataset ?? {};
  if (claim) {
    target.closest('details')?.removeAttribute('open');
    act(() => (wish ? call('PUT', claim, JSON.parse(wish)) : call('DELETE', claim)));
  }
  if (resume) act(() => call('GET', `/payments/${resume}`).then(openCardPage));
  if (abandon) act(() => call('POST', `/payments/${abandon}/abandon`).then(paymentId.forget));
});

table.addEventListener('submit', async (event) => {
  event.preventDefault();
  const { request, question } = event.submitter.dataset;
  if (isPaying || (question && !confirm(question))) return;
  isPaying = true;
  table.ariaBusy = 'true';
  // A dish or a tip chosen a moment ago changes the sum, and the visitor must see that first.
  await act(
    () => document.getElementById('pay')?.dataset.request === request && pay(JSON.parse(request)),
  );
  isPaying = false;
  table.ariaBusy = 'false';
});

doorstep.addEventListener('submit', async (event) => {
  event.preventDefault();
  event.submitter.disabled = true;
  try {
    const visitor = await call('POST', '/visitors', Object.fromEntries(new FormData(event.target)));
    token.write(visitor.token);
    await sitDown();
  } catch (error) {
    explain(error);
    event.submitter.disabled = false;
  }
});

problem.addEventListener('click', () => tell(null));

if (token.read()) sitDown();
else doorstep.hidden = false;
