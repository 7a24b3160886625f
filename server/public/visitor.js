const TIMEOUT_MS = 15_000;
const RECONNECT_MS = 3000;
const TOKEN_REFUSED = 4401;

export const billId = document.getElementById('table').dataset.bill;

/** A value that outlasts the trip to the card page. */
function kept(name) {
  const key = `samobranka:${billId}:${name}`;
  return {
    read: () => localStorage.getItem(key),
    write: (value) => localStorage.setItem(key, value),
    forget: () => localStorage.removeItem(key),
  };
}

export const token = kept('token');
export const paymentId = kept('payment');
export const lastChoices = kept('choices');

/** The server's "no", in words that can be shown. */
export class Refusal extends Error {}

function startAfresh() {
  token.forget();
  paymentId.forget();
  location.reload();
}

export async function call(method, path, body) {
  const response = await fetch(path, {
    method,
    headers: {
      authorization: `Bearer ${token.read()}`,
      ...(body && { 'content-type': 'application/json' }),
    },
    body: body && JSON.stringify(body),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  if (response.status === 401) startAfresh();
  if (!response.ok) throw new Refusal((await response.json()).message, { cause: response.status });
  return response.headers.get('content-type').includes('json') ? response.json() : response.text();
}

/** Calls back whenever the bill may have changed, and every few seconds while the socket is down. */
export function listen(onChange) {
  const socket = new WebSocket(`${location.origin.replace(/^http/, 'ws')}/live`);
  socket.onopen = () => socket.send(JSON.stringify({ token: token.read() }));
  socket.onmessage = onChange;
  socket.onclose = ({ code }) => {
    if (code === TOKEN_REFUSED) return startAfresh();
    onChange();
    setTimeout(listen, RECONNECT_MS, onChange);
  };
}
