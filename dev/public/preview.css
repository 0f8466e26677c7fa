html,
body,
#root {
  height: 100%;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}

/* A phone draws no scroll bar gutter and no focus ring around a text field. */
* {
  scrollbar-width: none;
}

#root input,
[aria-modal] :is(input, textarea) {
  outline: none;
}

/* Chromium would treat a horizontal swipe as a scroll and delay its touch events. */
[data-testid="upload-row"],
[data-testid="upload-row"] * {
  touch-action: pan-y;
}

.desktop {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 48px;
  background: #d9d8e8;
}

.phone {
  width: 390px;
  height: min(844px, 100vh - 40px);
  border: 8px solid #16152b;
  border-radius: 52px;
  background: #241765;
  box-shadow: 0 24px 60px rgb(36 23 101 / 30%);
}

.panel,
#preview-controls {
  box-sizing: border-box;
  width: 340px;
  max-height: 100vh;
  overflow-y: auto;
  color: #16152b;
  font:
    14px/1.5 system-ui,
    sans-serif;
}

.panel a {
  color: #5138d6;
  font-weight: 600;
}

#preview-controls fieldset {
  display: grid;
  gap: 10px;
  min-width: 0;
  margin: 0 0 12px;
  padding: 16px;
  border: 0;
  border-radius: 20px;
  background: #fff;
}

#preview-controls legend {
  float: left;
  padding: 0;
  font-weight: 700;
}

#preview-controls label {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

#preview-controls :is(select, button),
#preview-controls ::file-selector-button {
  padding: 8px 10px;
  border: 1px solid #e1e1f0;
  border-radius: 10px;
  background: #f4f4fb;
  font: inherit;
}

.status-bar {
  position: fixed;
  inset: 0 0 auto;
  z-index: 10002;
  display: flex;
  align-items: center;
  gap: 4px;
  height: 48px;
  padding: 4px 28px 0 36px;
  color: #fff;
  font:
    15px Inter_600SemiBold,
    system-ui,
    sans-serif;
  pointer-events: none;
}

@media (orientation: landscape) {
  .status-bar {
    display: none;
  }
}

.status-bar span {
  flex: 1;
}

.lock-screen {
  position: fixed;
  inset: 0;
  z-index: 10001;
  display: grid;
  align-content: start;
  gap: 8px;
  overflow-y: auto;
  padding: 72px 10px 32px;
  background: linear-gradient(160deg, #0d0c18, #3a2699);
}

.lock-screen time {
  margin-bottom: 24px;
  color: #fff;
  font:
    80px Inter_600SemiBold,
    system-ui,
    sans-serif;
  text-align: center;
}

.notification {
  display: grid;
  gap: 2px 12px;
  padding: 14px;
  border: 0;
  border-radius: 22px;
  background: #f7f7fc;
  box-shadow: 0 8px 28px rgb(0 0 0 / 35%);
  color: #16152b;
  font:
    14px/1.35 Inter_400Regular,
    system-ui,
    sans-serif;
  text-align: left;
  white-space: pre-line;
  cursor: pointer;
}

.notification strong {
  font:
    15px/1.35 Inter_700Bold,
    system-ui,
    sans-serif;
}

.notification img {
  border-radius: 12px;
  object-fit: cover;
}

.lock-screen img {
  width: 100%;
  margin-top: 8px;
  aspect-ratio: 16 / 9;
}

.banners .notification {
  position: fixed;
  inset: 52px 10px auto;
  z-index: 10001;
  width: calc(100% - 20px);
  grid-template-columns: 1fr auto;
  animation: hide-banner 250ms 8s forwards;
}

.banners .notification:not(:first-child) {
  visibility: hidden;
}

.banners span {
  grid-column: 1;
}

.banners img {
  grid-area: 1 / 2 / 3;
  width: 84px;
  height: 56px;
}

@keyframes hide-banner {
  to {
    visibility: hidden;
    opacity: 0;
  }
}
