@import './fonts.css';
@import 'leaflet/dist/leaflet.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#root {
  display: flex;
}

/* Phones draw neither scroll bars that take up width nor focus rings around text fields. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/*
 * A page cannot set env(safe-area-inset-*), so this rule overrides the padding of the element
 * through which react-native-safe-area-context reads those values.
 */
div[style*='safe-area-inset'] {
  padding: 28px 0 20px !important;
}

.camera-cutout,
.home-bar {
  position: fixed;
  left: 50%;
  translate: -50%;
  border-radius: 999px;
  background: #111827;
  pointer-events: none;
}

.camera-cutout {
  top: 8px;
  width: 14px;
  height: 14px;
}

.home-bar {
  bottom: 7px;
  width: 110px;
  height: 4px;
  opacity: 0.5;
}

/* `isolation` keeps the z-indexes of Leaflet's panes below the app's controls. */
#root .map-view {
  position: absolute;
  inset: 0;
  isolation: isolate;
  outline: none;
  background: #e9e9e9;
}

.map-marker {
  display: grid;
  place-items: center;
  box-sizing: border-box;
  width: 100%;
  height: 100%;
  border-style: solid;
  border-radius: 50%;
  font: 12px/1 NotoSans-Bold;
}

.camera-view {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.device-message {
  margin: auto;
  padding: 32px;
  font: 15px/1.5 NotoSans-Regular;
  text-align: center;
}
