@font-face {
  font-family: Onest;
  src: url(onest-regular.woff2);
  font-display: swap;
}

@font-face {
  font-family: Onest;
  src: url(onest-bold.woff2);
  font-weight: 700;
  font-display: swap;
}

:root {
  color-scheme: light dark;
  --page: #fbf6e4;
  --card: #ffffff;
  --border: #e7e1c9;
  --header: #23361f;
  --on-header: #ffffff;
  --on-header-quiet: #cdd5c0;
  --text: #1f2a19;
  --quiet: #5f6b54;
  --main: #4f6633;
  --on-main: #ffffff;
  --accent: #e0a458;
  --good: #2c6329;
  --good-tint: #e2efd9;
  --waiting: #8a4a12;
  --waiting-tint: #f9e9cf;
  --bad: #a8271d;
  --bad-tint: #fbe3df;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #141a12;
    --card: #1f281c;
    --border: #323d2d;
    --header: #1b2618;
    --text: #f1eedd;
    --quiet: #a9b39c;
    --main: #a9c27f;
    --on-main: #141a12;
    --good: #b5dba5;
    --good-tint: #24381f;
    --waiting: #f0c88e;
    --waiting-tint: #3d2f18;
    --bad: #f5aea5;
    --bad-tint: #44201c;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--page);
  color: var(--text);
  font:
    15px/1.45 Onest,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

body > header,
main {
  display: grid;
  gap: 12px;
  padding: 20px max(20px, 50% - 220px);
}

body > header {
  background: var(--header);
  color: var(--on-header);
  --quiet: var(--on-header-quiet);
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  font-size: 16px;
  font-weight: 700;
}

h1 {
  font-size: min(26px, 6.7vw);
  line-height: 1.2;
}

h1 + .quiet {
  margin-top: -8px;
}

h2 {
  font-size: 16px;
}

a {
  color: inherit;
}

ul {
  display: grid;
  gap: 6px;
  padding-left: 20px;
}

form,
.card {
  display: grid;
  gap: 12px;
}

.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}

.message {
  display: grid;
  justify-items: center;
  gap: 16px;
  padding-bottom: 16px;
  font-size: 16px;
  text-align: center;
  text-wrap: pretty;
}

.illustration {
  display: grid;
  margin-top: 24px;
  padding: 24px;
  border-radius: 50%;
  background: var(--waiting-tint);
}

.picture {
  width: 100%;
  aspect-ratio: 16 / 10;
  border-radius: 16px;
  object-fit: cover;
}

.quiet {
  color: var(--quiet);
  font-size: 13px;
}

.problem {
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--bad-tint);
  color: var(--bad);
}

.field {
  display: grid;
  padding: 8px 14px;
  border: 1px solid var(--quiet);
  border-radius: 12px;
  background: var(--card);
}

.field input {
  width: 100%;
  padding: 0;
  border: 0;
  outline: 0;
  background: none;
  color: inherit;
  font: inherit;
  /* Safari zooms in on a smaller field. */
  font-size: 16px;
}

.field:focus-within {
  outline: 2px solid var(--main);
  outline-offset: -1px;
}

.button {
  display: grid;
  place-items: center;
  min-height: 50px;
  padding: 8px 16px;
  border: 0;
  border-radius: 12px;
  background: var(--main);
  color: var(--on-main);
  font: inherit;
  font-size: 16px;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  opacity: 0.8;
}

.button.secondary {
  border: 1px solid var(--border);
  background: var(--card);
  color: var(--text);
}

.button.danger {
  background: var(--bad);
}
