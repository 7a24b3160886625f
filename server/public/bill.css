:root {
  --side: max(20px, 50vw - 220px);
  --link: #a85a1c;
  --chosen: var(--header);
}

@media (prefers-color-scheme: dark) {
  :root {
    --link: var(--accent);
    --chosen: var(--main);
  }
}

[hidden],
#table:has(#purchase[hidden]) #extras,
#extras:not(:has([value='own']:checked)) .own-tip {
  display: none !important;
}

html {
  scroll-padding-bottom: 140px;
}

body {
  overflow-x: clip;
}

/* The table's name stands in for the page's title. */
h1 {
  position: absolute;
  clip-path: inset(50%);
}

body > header {
  padding-block: 14px;
}

main {
  padding-bottom: 200px;
}

#doorstep {
  display: grid;
  gap: 12px;
}

#receipts,
#choosing {
  display: contents;
}

button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

:is(button, summary, label):active {
  opacity: 0.7;
}

.button:disabled,
.counter :disabled,
[aria-busy='true'] #pay {
  opacity: 0.45;
}

.deep {
  display: grid;
  gap: 8px;
  margin: -20px calc(-1 * var(--side)) 0;
  padding: 0 var(--side) 20px;
  background: var(--header);
  color: var(--on-header);
  --quiet: var(--on-header-quiet);
}

.deep h2,
.total {
  font-size: 18px;
  font-weight: 700;
}

.large {
  font-size: 26px;
  font-weight: 700;
  line-height: 1.2;
}

progress {
  appearance: none;
  width: 100%;
  height: 8px;
  overflow: hidden;
  border: 0;
  border-radius: 4px;
  background: #485b41;
}

::-webkit-progress-bar {
  background: none;
}

::-webkit-progress-value {
  background: var(--accent);
}

::-moz-progress-bar {
  background: var(--accent);
}

.row {
  display: flex;
  align-items: baseline;
  gap: 8px;
}

.row > :first-child {
  flex: 1;
}

.sum {
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

.total {
  padding-top: 12px;
  border-top: 1px solid var(--border);
}

.member {
  display: flex;
  align-items: baseline;
  gap: 8px;
}

.avatar {
  flex: 0 0 26px;
  border-radius: 50%;
  color: #ffffff;
  font-size: 12px;
  font-weight: 700;
  line-height: 26px;
  text-align: center;
}

.color-0 {
  background: #4f6633;
}

.color-1 {
  background: #a85a1c;
}

.color-2 {
  background: #44607a;
}

.color-3 {
  background: #84486b;
}

.color-4 {
  background: #2f6f68;
}

.color-5 {
  background: #75622a;
}

.badge {
  flex: none;
  padding: 3px 9px;
  border-radius: 12px;
  font-size: 12px;
}

.warning,
.thanks {
  padding: 12px 16px;
  border-radius: 12px;
}

.paid,
.thanks {
  background: var(--good-tint);
  color: var(--good);
}

.reserved,
.warning {
  background: var(--waiting-tint);
  color: var(--waiting);
}

.pills,
.chips,
.offers {
  display: flex;
  gap: 6px;
  font-size: 13px;
}

.pills {
  border-radius: 22px;
  background: #364a30;
}

:is(.pills, .chips) label,
.offers button {
  position: relative;
  display: grid;
  flex: auto;
  place-items: center;
  min-width: 44px;
  min-height: 44px;
  border: 1px solid var(--border);
  border-radius: 22px;
}

.chips,
.offers {
  gap: 4px;
}

.chips label {
  padding-inline: 4px;
}

.pills label {
  border: 3px solid transparent;
}

[type='radio'] {
  appearance: none;
  position: absolute;
  width: 100%;
  height: 100%;
  border-radius: inherit;
  cursor: pointer;
}

.pills :has(:checked) {
  background: var(--accent) padding-box;
  color: #1f2a19;
}

.chips :has(:checked) {
  background: var(--chosen);
  color: var(--on-main);
}

.dishes {
  gap: 0;
  padding-block: 4px;
}

.dish {
  position: relative;
  display: flex;
  align-items: center;
  gap: 8px;
}

.dish + .dish {
  border-top: 1px solid var(--border);
}

.dish > button {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 10px;
  padding-block: 8px;
  text-align: left;
}

.dish > button::before {
  content: '';
  flex: none;
  width: 18px;
  height: 18px;
  border: 2px solid var(--quiet);
  border-radius: 50%;
}

.dish > [aria-checked='true']::before {
  border-color: var(--main);
  background: var(--main);
  mask: url("data:image/svg+xml,<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24'><path fill-rule='evenodd' d='M0 0h24v24H0zM5.5 12.5l4.5 4.5 8.5-8.5L17 7l-7 7-3-3z'/></svg>");
}

.dish > :disabled::before {
  border-radius: 0;
  background: var(--quiet);
  mask: url("data:image/svg+xml,<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24' fill='none' stroke='black' stroke-width='2'><rect x='3' y='11' width='18' height='11' rx='2'/><path d='M7 11V7a5 5 0 0 1 10 0v4'/></svg>");
}

.dish .quiet {
  display: block;
}

summary {
  display: grid;
  place-content: center end;
  min-width: 64px;
  min-height: 44px;
  color: var(--link);
  font-size: 12px;
  text-align: right;
  cursor: pointer;
}

summary::-webkit-details-marker {
  display: none;
}

summary b {
  color: var(--text);
  font-size: 15px;
}

.offers {
  position: absolute;
  inset: 100% -8px auto;
  z-index: 1;
  flex-wrap: wrap;
  padding: 12px;
  border: 1px solid var(--quiet);
  border-radius: 16px;
  background: var(--page);
  box-shadow: 0 8px 24px #0003;
}

.offers p {
  width: 100%;
}

.offers button {
  padding-inline: 10px;
  background: var(--card);
}

.counter {
  display: grid;
  grid-template: 'label fewer value more' / 1fr 44px 38px 44px;
  align-items: center;
}

.counter b {
  grid-area: value;
  font-size: 18px;
  text-align: center;
}

.counter button {
  height: 44px;
  border-radius: 50%;
  background: var(--border);
  font-size: 26px;
  line-height: 1;
}

#action {
  position: fixed;
  inset: auto 0 0;
  z-index: 2;
  display: grid;
  gap: 8px;
  padding: 12px var(--side);
  border-top: 1px solid var(--border);
  background: var(--card);
  text-align: center;
}

#problem {
  position: fixed;
  inset: 12px var(--side) auto;
  z-index: 3;
  box-shadow: 0 4px 16px #0004;
}
