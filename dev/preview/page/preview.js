const PHONE_WIDTH = 600;
const POLL_MS = 1000;

const readState = async () => (await fetch('state')).json();

function element(tag, ...children) {
  const node = document.createElement(tag);
  node.append(...children);
  return node;
}

async function waitUntilReachable(url) {
  while (!(await fetch(url, { mode: 'no-cors' }).catch(() => null))) {
    await new Promise((resolve) => setTimeout(resolve, POLL_MS));
  }
}

async function loadApp(appUrl) {
  // Metro starts listening after this page is served, and a frame does not retry a failed load.
  await waitUntilReachable(`${appUrl}/status`);
  if (innerWidth < PHONE_WIDTH) return location.replace(appUrl);
  for (const figure of document.querySelectorAll('figure')) {
    figure.querySelector('iframe').src = `${appUrl}/?phone=${figure.dataset.phone}`;
  }
}

const { appUrl, logins, outcomes, outcome } = await readState();
if (appUrl) void loadApp(appUrl);
else document.querySelectorAll('figure').forEach((figure) => figure.remove());

for (const { phone, name, role } of logins) {
  const login = element('li', element('b', phone), element('small', `${name}, ${role}`));
  document.querySelector('#logins').append(login);
}

const outcomeChoice = document.querySelector('#outcome');
for (const [value, label] of Object.entries(outcomes)) {
  outcomeChoice.append(new Option(label, value, false, value === outcome));
}
outcomeChoice.onchange = () => fetch(`outcome/${outcomeChoice.value}`, { method: 'PUT' });

function linkButtons(link) {
  return [...document.querySelectorAll('figure')].map((figure) => {
    const button = element('button', `Open as ${figure.dataset.phone}`);
    button.onclick = () =>
      figure.querySelector('iframe').contentWindow.postMessage({ link }, appUrl);
    return button;
  });
}

function messageCard({ channel, to, text }) {
  const [link] = /https?:\S+/.exec(text) ?? [];
  const words = text
    .split(/\b(\d{6})\b/)
    .map((part, index) => (index % 2 ? element('b', part) : part));
  const card = element('li', element('small', `${channel} to ${to}`), element('p', ...words));
  card.className = 'card';
  if (link) card.append(...linkButtons(link));
  return card;
}

const messageList = document.querySelector('#messages');
setInterval(async () => {
  const { messages } = await readState();
  // Redrawing would drop a selection that is being copied.
  if (messages.length !== messageList.children.length) {
    messageList.replaceChildren(...messages.map(messageCard).reverse());
  }
}, POLL_MS);
