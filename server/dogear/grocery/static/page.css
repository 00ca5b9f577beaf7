@font-face {
  font-family: Fraunces;
  font-weight: 700;
  font-display: swap;
  src: url('Fraunces-Bold.woff2');
}
@font-face {
  font-family: 'Plus Jakarta Sans';
  font-display: swap;
  src: url('PlusJakartaSans-Regular.woff2');
}
@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 700;
  font-display: swap;
  src: url('PlusJakartaSans-Bold.woff2');
}

/* The app's colour tokens. */
:root {
  color-scheme: light;
  --background: #fbf7f1;
  --surface: #ffffff;
  --surface-muted: #f3ece2;
  --border: #e7dfd3;
  --text-primary: #211814;
  --text-secondary: #6b5f57;
  --primary: #b4471f;
  --on-primary: #ffffff;
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    color-scheme: dark;
    --background: #17120f;
    --surface: #221b17;
    --surface-muted: #2d2520;
    --border: #3a302a;
    --text-primary: #f6efe7;
    --text-secondary: #b5a89d;
    --primary: #f08a5d;
    --on-primary: #211814;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
  -webkit-tap-highlight-color: transparent;
}

html {
  background: var(--background);
  scroll-padding-top: 5rem;
}

body {
  max-width: 40rem;
  margin-inline: auto;
  padding: 8px 20px 40px;
  color: var(--text-primary);
  font:
    1rem/1.5 'Plus Jakarta Sans',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1,
h2,
.brand {
  font-family: Fraunces, Georgia, serif;
  font-weight: 700;
}
h1 {
  font-size: 2rem;
  line-height: 1.2;
}
h2 {
  margin-bottom: 10px;
  font-size: 1.1875rem;
  line-height: 1.25;
  break-after: avoid;
}

button {
  min-width: 44px;
  min-height: 44px;
  border: 0;
  background: none;
  color: var(--primary);
  font: inherit;
  font-size: 0.9375rem;
  font-weight: 700;
  cursor: pointer;
}
button:active {
  opacity: 0.6;
}
button:disabled {
  visibility: hidden;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.masthead {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 44px;
  margin-bottom: 16px;
}
.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  font-size: 1.0625rem;
}
.brand img {
  width: 28px;
  height: 28px;
  border-radius: 8px;
}
.subtitle,
.notice p,
footer,
small {
  color: var(--text-secondary);
}
.subtitle {
  margin-top: 4px;
  font-size: 0.9375rem;
}

.summary {
  position: sticky;
  top: 0;
  z-index: 1;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: 12px;
  margin: 4px -20px 0;
  padding: 4px 20px 12px;
  background: var(--background);
  font-size: 0.9375rem;
  font-weight: 700;
}

progress {
  width: 100%;
  height: 6px;
  overflow: hidden;
  border: 0;
  border-radius: 3px;
  background: var(--border);
  appearance: none;
}
progress::-webkit-progress-bar {
  background: var(--border);
}
progress::-webkit-progress-value {
  border-radius: 3px;
  background: var(--primary);
}
progress::-moz-progress-bar {
  border-radius: 3px;
  background: var(--primary);
}

section {
  padding-block: 12px;
}
ul {
  overflow: hidden;
  border-radius: 20px;
  background: var(--surface);
  box-shadow: 0 2px 10px rgb(33 24 20 / 6%);
  list-style: none;
}
li {
  margin-top: -1px;
  border-top: 1px solid var(--border);
  break-inside: avoid;
}
label {
  display: flex;
  align-items: center;
  gap: 14px;
  min-height: 56px;
  padding: 12px 16px;
  cursor: pointer;
  user-select: none;
}
label:active {
  background: var(--surface-muted);
}
small {
  display: block;
  font-size: 0.8125rem;
  line-height: 1.4;
}

input {
  display: grid;
  flex: none;
  place-content: center;
  width: 26px;
  height: 26px;
  border: 1.5px solid var(--text-secondary);
  border-radius: 8px;
  appearance: none;
}
input:checked {
  border-color: var(--primary);
  background: var(--primary);
}
input:checked::after {
  width: 6px;
  height: 11px;
  border: solid var(--on-primary);
  border-width: 0 2.5px 2.5px 0;
  content: '';
  transform: translateY(-1.5px) rotate(45deg);
}
input:checked + span .item {
  color: var(--text-secondary);
  text-decoration: line-through;
}

footer {
  margin-top: 8px;
  font-size: 0.8125rem;
  text-align: center;
}
.notice {
  margin-top: 22vh;
  text-wrap: balance;
  text-align: center;
}
.notice p {
  max-width: 22rem;
  margin: 12px auto 0;
}

@media screen {
  .hides-checked li:has(:checked),
  .hides-checked section:not(:has(input:not(:checked))) {
    display: none;
  }
}

@media (prefers-reduced-motion: no-preference) {
  progress::-webkit-progress-value {
    transition: width 0.2s;
  }
}

@media print {
  :root {
    --background: #ffffff;
    --primary: #ffffff;
    --on-primary: #000000;
    font-size: 11pt;
  }
  body {
    max-width: none;
    padding: 0;
  }
  button,
  .summary,
  footer {
    display: none;
  }
  .aisles {
    column-count: 2;
    column-gap: 32px;
    margin-top: 12px;
  }
  section {
    break-inside: avoid;
  }
  ul {
    border-radius: 0;
    box-shadow: none;
  }
  label {
    gap: 10px;
    min-height: 0;
    padding: 5px 0;
  }
  input,
  input:checked {
    width: 18px;
    height: 18px;
    border-color: var(--text-secondary);
    border-radius: 4px;
  }
}
