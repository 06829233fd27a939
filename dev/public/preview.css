:root {
  color-scheme: light dark;
  --overlay: light-dark(#ffffff, #2a3442);
  --pressed: light-dark(#f1ede3, #323c4b);
  --separator: light-dark(#e6e0d3, #3d495b);
  --text: light-dark(#1d2530, #eceff3);
  --text-secondary: light-dark(#59616d, #a3adbb);
  --danger: light-dark(#c62f2f, #ff8a80);
  --action: light-dark(#185cb8, #82b8ff);
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
  background: light-dark(#faf8f3, #171c24);
}
#root {
  display: flex;
}

/* A phone draws no focus ring on a text field and no permanent scroll bar. */
input:focus,
textarea:focus {
  outline: none;
}
* {
  scrollbar-width: none;
  -webkit-tap-highlight-color: transparent;
}

/* A covered screen keeps its layout on a phone. Without one, FlashList mounts every row. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* On a phone each SVG view has its own bitmap, so a new stroke repaints no other. */
[role='img'] > svg {
  will-change: transform;
}

.overlay,
.notice {
  color: var(--text);
  font:
    16px/1.3 Inter_400Regular,
    system-ui,
    sans-serif;
}
.notice {
  margin: auto;
  padding: 32px;
  max-width: 320px;
  text-align: center;
}
.overlay {
  padding: 0;
  border: 0;
  border-radius: 14px;
  outline: none;
  background: var(--overlay);
  box-shadow: 0 10px 44px rgb(0 0 0 / 26%);
}
.overlay button {
  min-height: 44px;
  padding: 8px 16px;
  border: 0;
  outline: none;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.overlay button:is(:hover, :active, :focus-visible) {
  background: var(--pressed);
}
.overlay button:disabled {
  background: none;
  opacity: 0.4;
  cursor: default;
}
.overlay .destructive {
  color: var(--danger);
}

.menu {
  width: 250px;
  max-height: calc(100% - 24px);
  margin: 0;
  user-select: none;
}
.menu::backdrop {
  background: rgb(0 0 0 / 8%);
}
.menu p {
  margin: 0;
  padding: 10px 16px;
  overflow: hidden;
  color: var(--text-secondary);
  font-size: 13px;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.menu button {
  display: flex;
  align-items: center;
  gap: 10px;
  width: 100%;
  text-align: start;
}
.menu * + button {
  border-top: 1px solid var(--separator);
}
.menu button span {
  flex: 1;
  overflow-wrap: anywhere;
}

.confirmation {
  width: 280px;
  text-align: center;
}
.confirmation::backdrop {
  background: rgb(0 0 0 / 40%);
}
.confirmation h2 {
  margin: 20px 16px 6px;
  font-size: 17px;
  font-family: Inter_600SemiBold, system-ui, sans-serif;
  overflow-wrap: anywhere;
}
.confirmation p {
  margin: 0 16px 18px;
  font-size: 14px;
  white-space: pre-line;
}
.confirmation form {
  display: flex;
  border-top: 1px solid var(--separator);
  color: var(--action);
}
.confirmation button {
  flex: 1;
}
.confirmation button + button {
  border-left: 1px solid var(--separator);
  font-family: Inter_600SemiBold, system-ui, sans-serif;
}

.panel-handle {
  position: fixed;
  top: 38%;
  right: 0;
  z-index: 10000;
  padding: 8px 0;
  border: 0;
  border-radius: 6px 0 0 6px;
  background: #46536a;
  color: #ffffff;
  font:
    9px/12px system-ui,
    sans-serif;
  writing-mode: vertical-rl;
  opacity: 0.35;
  cursor: pointer;
}
.panel-handle:is(:hover, :focus-visible) {
  opacity: 1;
}
.panel {
  width: 280px;
  max-height: 80%;
  margin-right: 16px;
  padding: 0 16px 16px;
  font-size: 13px;
}
.overlay h2 {
  font-weight: normal;
}
.panel h2 {
  margin: 16px 0 6px;
  color: var(--text-secondary);
  font-size: 12px;
  text-transform: uppercase;
}
.panel section div {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.panel button {
  min-height: 32px;
  padding: 4px 10px;
  border: 1px solid var(--separator);
  border-radius: 8px;
}
.panel button[aria-pressed='true'] {
  border-color: var(--action);
  color: var(--action);
}
