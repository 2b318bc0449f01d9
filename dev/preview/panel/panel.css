:root {
  --accent: #4fd8c8;
  --background: #20242b;
  --border: #3d4552;
  --header-height: 56px;
  color-scheme: dark;
  accent-color: var(--accent);
  background: var(--background);
  color: #e9eef3;
  font:
    14px Cabin-Regular,
    sans-serif;
}

* {
  box-sizing: border-box;
  margin: 0;
}

/* After an install, the page's modules wait while Vite bundles their dependencies. */
#root:empty::before {
  content: 'Loading… The first load after an install can take half a minute.';
  display: block;
  padding: 16px;
}

header {
  position: fixed;
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  gap: 12px;
  height: var(--header-height);
  padding: 0 16px;
  border-bottom: 1px solid var(--border);
  background: var(--background);
}

h1,
legend,
.play {
  font:
    16px Jost-SemiBold,
    sans-serif;
}

button,
select,
::file-selector-button {
  min-height: 30px;
  padding: 0 8px;
  border: 1px solid var(--border);
  border-radius: 6px;
  background: #2b313b;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

button:active,
button[aria-pressed='true'],
.play {
  background: var(--accent);
  color: #06211e;
}
button:disabled {
  opacity: 0.5;
}
header button {
  min-width: 52px;
  min-height: 44px;
}
.play {
  flex: 0 0 64px;
}
nav {
  display: none;
  gap: 4px;
  margin-left: auto;
}
p {
  color: #a9b4c2;
}
[role='alert'] {
  color: #ff8f87;
}

.level {
  display: flex;
  flex: 0 1 240px;
  align-items: center;
  gap: 8px;
  min-width: 0;
}
.level meter {
  flex: 1;
  min-width: 0;
}
.level span {
  width: 48px;
}

main {
  display: flex;
  flex-wrap: wrap;
  justify-content: safe center;
  gap: 16px;
  margin-top: var(--header-height);
  padding: 16px;
}

.surface {
  display: grid;
  flex: none;
  place-items: center;
  width: 390px;
  height: clamp(600px, 100dvh - var(--header-height) - 32px, 780px);
  outline: 1px solid var(--border);
}

iframe {
  width: 100%;
  height: 100%;
  border: 0;
}

.controls {
  display: grid;
  align-content: start;
  gap: 8px;
  width: 320px;
}

fieldset {
  display: grid;
  gap: 6px;
  min-width: 0;
  padding: 4px 12px 10px;
  border: 1px solid var(--border);
  border-radius: 8px;
}

label {
  display: grid;
  grid-template-columns: 96px minmax(0, 1fr);
  align-items: center;
  min-height: 24px;
}
input {
  font: inherit;
}
[type='checkbox'] {
  justify-self: start;
}
.buttons {
  display: grid;
  grid-auto-flow: column;
  gap: 4px;
}

@media (width < 900px) {
  h1,
  .level span,
  section[data-selected='false'] {
    display: none;
  }
  nav {
    display: flex;
  }
  main {
    padding: 0;
  }
  .surface {
    width: 100%;
    height: calc(100dvh - var(--header-height));
  }
  .controls {
    width: min(100%, 480px);
    padding: 16px;
  }
  .controls :is(button, label, select) {
    min-height: 44px;
  }
}
