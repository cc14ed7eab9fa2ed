@font-face {
  font-family: CunguiSerif;
  src: url('../src/assets/fonts/CunguiSerif.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
  overflow: clip;
}

/* A phone keeps a covered screen laid out. With no layout, a list would mount every row. */
#root [style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

#tools {
  font:
    13px/1.4 system-ui,
    sans-serif;
  color: #111827;
}

#tools button {
  font: inherit;
  color: inherit;
  cursor: pointer;
}

.panel {
  display: none;
}

/* The body is the device frame: its transform makes dialogs open inside it. */
@media (min-width: 760px) {
  html[data-panel='on'] {
    --width: 390px;
    --height: 844px;
    display: flex;
    box-sizing: border-box;
    padding: 20px 340px 20px 20px;
    background: #e2e8f0;
  }

  html[data-size='small'] {
    --width: 320px;
    --height: 600px;
  }

  html[data-size='tablet'] {
    --width: 820px;
    --height: 1180px;
  }

  html[data-size='landscape'] {
    --width: 1180px;
    --height: 820px;
  }

  html[data-panel='on'] body {
    flex: none;
    width: var(--width);
    max-height: var(--height);
    margin: auto;
    box-shadow: 0 0 0 8px #0f172a;
    transform: translateZ(0);
  }

  html[data-panel='on'] :is(body, #root) {
    border-radius: 12px;
  }

  .panel {
    position: absolute;
    inset: 0 auto 0 calc(100% + 28px);
    display: flex;
    flex-direction: column;
    gap: 8px;
    width: 268px;
    padding: 16px;
    overflow-y: auto;
    border-radius: 16px;
    background: #fff;
  }
}

.panel :is(h1, h2) {
  margin: 6px 0 0;
  font-size: 13px;
  color: #4b5563;
}

.panel time {
  font-size: 20px;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
}

.panel label {
  display: grid;
  grid-template-columns: 1fr 150px;
  align-items: center;
}

.panel :is(button, select) {
  padding: 6px 10px;
  border: 1px solid #cbd5e1;
  border-radius: 8px;
  background: #f8fafc;
}

.panel ol {
  margin: 0;
  padding-left: 24px;
  white-space: pre-wrap;
}

.commands {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.banner {
  position: fixed;
  z-index: 10000;
  inset: 8px 8px auto;
  display: grid;
  grid-template-columns: minmax(0, 1fr) 44px;
  max-width: 420px;
  margin: auto;
  border-radius: 18px;
  background: #f3f4f6;
  box-shadow: 0 8px 32px rgb(0 0 0 / 35%);
}

.banner button {
  min-height: 44px;
  border: 0;
  background: none;
}

.banner-text {
  display: grid;
  padding: 12px 0 12px 16px;
  text-align: left;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.banner-text strong {
  font-size: 15px;
}

.banner-actions {
  display: grid;
  grid-column: 1 / -1;
  grid-template-columns: 1fr 1fr;
  border-top: 1px solid #d1d5db;
  color: #1d4ed8;
  font-weight: 600;
}

.picker {
  padding: 12px;
  border: 1.5px solid #6b7280;
  border-radius: 14px;
  font:
    18px system-ui,
    sans-serif;
}

.picker.dark {
  color-scheme: dark;
}
