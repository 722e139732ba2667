@font-face {
  font-family: Inter;
  font-weight: 400;
  src: url('fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url('fonts/Inter-SemiBold.ttf');
}

:root {
  --navy: #0d4c92;
  --blue: #2563eb;
  --text: #1e293b;
  --secondary: #475569;
  --line: #e2e8f0;
  --border: #cbd5e1;
  --ground: #f8fafc;
  --red: #c81e1e;
  --header: 72px;
  color: var(--text);
  font:
    14px/1.4 Inter,
    system-ui,
    sans-serif;
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
:focus-visible {
  outline: 3px solid var(--blue);
  outline-offset: 2px;
}
body {
  min-height: 100vh;
  background: linear-gradient(160deg, #cdebe3, #edf1f6 45%, #cfe2f8) fixed;
}
h1,
h2,
h3,
strong {
  font-weight: 600;
}

header {
  position: sticky;
  top: 0;
  z-index: 1;
  display: flex;
  flex-wrap: wrap;
  gap: 12px 20px;
  align-items: center;
  justify-content: space-between;
  min-height: var(--header);
  padding: 12px 20px;
  background: #fff;
  box-shadow: 0 1px 6px #0f172a14;
}
h1 {
  color: var(--navy);
  font-size: 18px;
}
.brand,
.time {
  display: flex;
  gap: 12px;
  align-items: center;
}
.brand p,
.note,
.empty,
time,
#date {
  color: var(--secondary);
}
.time {
  flex-wrap: wrap;
  gap: 8px;
}
.time p {
  display: grid;
  margin-right: 8px;
  text-align: right;
}
#time {
  font-size: 18px;
  font-variant-numeric: tabular-nums;
}
.banner {
  padding: 12px 20px;
  background: #fff4e0;
  color: #92400e;
  font-weight: 600;
}

main {
  display: grid;
  grid-template-columns: minmax(400px, 1fr) 798px;
  gap: 24px;
  align-items: start;
  max-width: 1880px;
  margin: auto;
  padding: 20px;
}
.controls {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(400px, 100%), 1fr));
  gap: 20px;
  align-items: start;
}
.family {
  position: sticky;
  top: calc(var(--header) + 20px);
}
.controls h2,
figcaption {
  margin-bottom: 8px;
  color: var(--secondary);
  font-size: 13px;
  font-weight: 600;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}
.card {
  display: grid;
  gap: 14px;
  padding: 16px;
  border-radius: 16px;
  background: #fff;
  box-shadow: 0 2px 8px #0f172a12;
}

button,
select {
  min-height: 44px;
  padding: 0 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: #fff;
  color: inherit;
  font: inherit;
}
button {
  color: var(--navy);
  font-weight: 600;
  cursor: pointer;
}
button:hover {
  filter: brightness(0.96);
}
button:active {
  transform: scale(0.97);
}
button[aria-busy='true'] {
  opacity: 0.6;
  cursor: progress;
}
button.main {
  border-color: var(--navy);
  background: var(--navy);
  color: #fff;
}
button.quiet {
  display: block;
  margin: auto;
  border: 0;
  background: none;
}
select,
input {
  width: 100%;
  min-height: 44px;
  color: var(--text);
  accent-color: var(--navy);
}
label {
  display: grid;
  gap: 4px;
  color: var(--secondary);
}
summary {
  margin: -12px 0;
  padding: 12px 0;
  color: var(--navy);
  font-weight: 600;
  cursor: pointer;
}
details > :not(summary) {
  margin-top: 14px;
}
.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.buttons button {
  flex: auto;
  padding: 0 8px;
}
.fields {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 12px;
  align-items: end;
}

.wrist {
  display: flex;
  gap: 16px;
  align-items: center;
}
.wrist > div {
  display: grid;
  gap: 6px;
  min-width: 0;
}
h3 {
  font-size: 18px;
  overflow-wrap: anywhere;
}
#sos {
  flex: none;
  width: 104px;
  height: 104px;
  border: 7px solid var(--text);
  border-radius: 32px;
  background: var(--red);
  box-shadow: inset 0 0 0 3px #fff;
  color: #fff;
  font-size: 26px;
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.chip {
  padding: 3px 10px;
  border-radius: 99px;
  background: #f1f5f9;
  color: var(--secondary);
  font-size: 13px;
  font-weight: 600;
  white-space: nowrap;
}
.good {
  background: #e7f8ec;
  color: #166534;
}
.waiting {
  background: #fff4e0;
  color: #92400e;
}
.bad {
  background: #fdecec;
  color: #b91c1c;
}

.rows {
  display: block;
  max-height: 360px;
  padding: 0;
  overflow-y: auto;
  list-style: none;
}
.rows:empty {
  display: none;
}
.rows li {
  display: grid;
  gap: 6px;
  padding: 12px 0;
  overflow-wrap: anywhere;
  white-space: pre-line;
}
.rows.card {
  padding: 2px 16px;
}
.rows li + li {
  border-top: 1px solid var(--line);
}
.row-head {
  display: flex;
  gap: 8px;
  align-items: baseline;
}
.row-head time {
  margin-left: auto;
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

.welcome {
  gap: 20px;
  padding: 40px;
  font-size: 16px;
}
.welcome h2 {
  color: var(--navy);
  font-size: 26px;
}
.welcome ol {
  display: grid;
  gap: 10px;
  padding-left: 22px;
}
.welcome li::marker {
  color: var(--navy);
  font-weight: 600;
}
.welcome button {
  min-height: 52px;
}

.phones {
  display: flex;
  flex-wrap: wrap;
  gap: 24px;
  justify-content: center;
}
figure {
  width: 387px;
  max-width: 100%;
}
figcaption {
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: space-between;
  padding: 0 12px;
}
figcaption button {
  letter-spacing: 0;
}
.handset {
  position: relative;
  height: clamp(580px, 100vh - 196px, 824px);
  overflow: hidden;
  border: 6px solid var(--text);
  border-radius: 32px;
  background: var(--ground);
  box-shadow: 0 8px 24px #0f172a24;
}
.handset > :first-child,
iframe,
.lock-screen {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}
.lock-screen {
  padding: 40px 12px 12px;
  overflow-y: auto;
  background: linear-gradient(160deg, #0e2a2b, #0f1f3d);
}
.lock-screen > p {
  margin-bottom: 20px;
  color: #e8eef7;
  font-size: 16px;
  text-align: center;
}
.incoming {
  position: absolute;
  right: 12px;
  bottom: 12px;
  left: 12px;
  box-shadow: 0 4px 24px #0f172a66;
}

#toast {
  position: fixed;
  bottom: 20px;
  left: 20px;
  max-width: min(420px, 100vw - 40px);
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--text);
  color: #fff;
  pointer-events: none;
}
#toast:empty {
  padding: 0;
}

@media (width < 1262px) {
  header,
  .family {
    position: static;
  }
  main {
    grid-template-columns: minmax(0, 1fr);
  }
  .controls {
    display: contents;
  }
  .controls > :first-child {
    order: -2;
  }
  .family {
    order: -1;
  }
  .welcome {
    padding: 20px;
  }
}
