/* The root element has the phone's size, because the safe-area provider measures it. */
html:root {
  --phone-width: 390;
  --phone-height: 844;
  --font-scale: 1;
  --inset-top: 47px;
  --inset-bottom: 34px;
  --controls-width: 620px;
  width: calc(var(--phone-width) * 1px);
  height: calc(var(--phone-height) * 1px);
  margin: 24px 0 24px max(24px, (100vw - var(--phone-width) * 1px - var(--controls-width)) / 2);
  background: #d2ccbe;
}

html > body {
  position: relative;
  overflow: visible;
}

/* A page cannot set env(safe-area-inset-*), so this pads the element that the provider reads. */
body > div[style*='safe-area-inset-top'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

.phone-frame {
  position: relative;
  display: flex;
  flex: 1;
  min-width: 0;
  overflow: clip;
  contain: strict;
  border-radius: 44px;
  background: #f3eee3;
  box-shadow:
    0 0 0 6px #1b2626,
    0 18px 48px rgb(27 38 38 / 35%);
  color: #1b2626;
  font-family: AtkinsonHyperlegibleNext_400Regular, sans-serif;
}

.phone-frame.dark {
  background: #111818;
  color: #eae6da;
}

.phone-frame * {
  scrollbar-width: none;
}

.phone-screen {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  isolation: isolate;
}

/* react-native-web gives each outermost Text a dir attribute. Icons do not scale on a phone. */
.phone-screen [dir='auto']:not([style*='material-community' i]) {
  zoom: var(--font-scale);
}

/* react-native-web drops the app's size caps. These texts have one: figures, chart axes, markers. */
.phone-screen
  :is([role='group'] > :first-child, [role='slider'] *, .maplibregl-marker *)[dir][dir] {
  zoom: 1;
}

.status-bar {
  position: absolute;
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  box-sizing: border-box;
  height: var(--inset-top);
  padding: 8px 30px 0 36px;
  font: 16px AtkinsonHyperlegibleNext_700Bold;
  pointer-events: none;
}

.home-indicator {
  position: absolute;
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentcolor;
  pointer-events: none;
}

.lock-screen {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  gap: 10px;
  padding: 96px 14px;
  background: linear-gradient(#24393a, #111818);
}

.lock-screen time {
  margin-bottom: 32px;
  font: 76px AtkinsonHyperlegibleNext_500Medium;
  text-align: center;
}

.notification {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 14px 16px;
  border-radius: 20px;
  background: #fcfaf4;
  color: #1b2626;
  font-size: 15px;
}

.notification button {
  all: unset;
  cursor: pointer;
  outline: revert;
}

.notification > :first-child {
  display: grid;
  flex: 1;
  gap: 2px;
}

.notification strong,
.notification button + button {
  font: 15px AtkinsonHyperlegibleNext_700Bold;
}

.notification button + button {
  padding: 10px 16px;
  border-radius: 20px;
  background: #e9e3d4;
}
