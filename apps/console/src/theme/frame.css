* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: var(--page);
  color: var(--ink);
  font:
    0.9375rem/1.5 system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
  word-break: keep-all;
  overflow-wrap: break-word;
}
h1,
h2,
h3,
p,
dl,
dd {
  margin: 0;
}
h1 {
  font-size: 1.5rem;
}
h2 {
  font-size: 1.0625rem;
}
h3 {
  font-size: 1rem;
}
a {
  color: var(--brand);
}
img {
  max-width: 100%;
}
:focus-visible {
  outline: 2px solid var(--brand);
  outline-offset: 2px;
}

.masthead {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 8px;
  padding: 8px 24px;
  background: var(--header);
  color: white;
}
.masthead > strong {
  margin-right: auto;
  font-size: 1.0625rem;
}
.masthead > :is(a, button.text) {
  color: inherit;
  outline-color: white;
}
.masthead > a {
  padding: 4px 12px;
  border: 1px solid;
  border-radius: 999px;
  text-decoration: none;
}

.desk {
  display: grid;
  grid-template-columns: 200px minmax(0, 1fr);
  align-items: start;
}
.desk > nav {
  position: sticky;
  top: 0;
  display: grid;
  gap: 16px;
  max-height: 100vh;
  padding: 24px 0 24px 16px;
  overflow: auto;
}
.desk > nav :is(a, small) {
  display: block;
  padding: 6px 12px;
  border-radius: 8px;
  text-decoration: none;
}
.desk > nav a {
  color: inherit;
}
.desk > nav a:hover {
  background: var(--well);
}
.desk > nav a[aria-current='page'] {
  background: var(--brand-soft);
  color: var(--brand);
  font-weight: 700;
}
main {
  display: flex;
  flex-direction: column;
  gap: 16px;
  max-width: 1360px;
  padding: 24px 24px 96px;
}
main.narrow {
  max-width: 440px;
  margin: 8vh auto;
}

@media (width < 800px) {
  .desk {
    display: block;
  }
  .desk > nav {
    position: static;
    display: flex;
    gap: 0;
    padding: 8px;
    white-space: nowrap;
  }
  .desk > nav > div {
    display: flex;
  }
  .desk > nav small {
    display: none;
  }
  main {
    padding-inline: 16px;
  }
}
