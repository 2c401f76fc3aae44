/* Custom properties come from the app's theme and from the layout: see theme.ts and render.ts. */

@font-face {
  font-family: 'Atkinson Hyperlegible';
  font-weight: 700;
  src: url('@expo-google-fonts/atkinson-hyperlegible/700Bold/AtkinsonHyperlegible_700Bold.ttf');
}

@font-face {
  font-family: Nunito;
  font-weight: 800;
  src: url('@expo-google-fonts/nunito/800ExtraBold/Nunito_800ExtraBold.ttf');
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

main {
  --outline-width: calc(var(--pill-height) / 24);

  position: fixed;
  inset: 0;
  overflow: hidden;
  font:
    700 var(--font-size) / 1 'Atkinson Hyperlegible',
    sans-serif;
}

/* The page fill, which is the only thing that the opacity setting affects. */
main::before {
  content: '';
  position: absolute;
  inset: 0;
  background: var(--background);
  opacity: var(--opacity, 0);
  transition: opacity 0.3s;
}

.visually-hidden {
  position: absolute;
  clip-path: inset(50%);
}

/* An opaque fill with a light outline is legible over any slide. */
.pill {
  position: absolute;
  display: flex;
  align-items: center;
  gap: 0.25em;
  padding: 0 0.5em 0 0.1em;
  border: var(--outline-width) solid var(--onInverseSurface);
  border-radius: 999px;
  background: var(--inverseSurface);
  box-shadow: var(--pill-shadow);
  color: var(--onInverseSurface);
  white-space: pre;
}

.pill[hidden],
.pill:empty {
  display: none;
}

.avatar {
  flex: none;
  width: 1.75em;
  height: 1.75em;
  border-radius: 50%;
}

.nickname {
  flex: 1;
  text-align: left;
}

.points {
  color: var(--points);
  font-family: Nunito, sans-serif;
  font-weight: 800;
}

.awarded {
  background: var(--points);
}

.awarded,
.awarded .points {
  color: var(--onPoints);
}

#class-total {
  top: 0.5em;
  right: 0.4em;
  padding: 0.4em 0.7em 0.4em 0.55em;
  font-size: 1.5em;
}

#class-total img {
  width: 1.1em;
  height: 1.1em;
}

#status {
  z-index: 1;
  top: 0.5em;
  left: 0.5em;
  max-width: calc(100% - 1em);
  padding: 0.5em 1em;
  border: 2px solid;
  border-radius: 1.2em;
  font-size: clamp(12px, 3vmin, 22px);
  line-height: 1.3;
  white-space: normal;
}

#effects,
#effects > * {
  position: absolute;
}

.gain {
  padding: 0.25em 0.55em;
  border: var(--outline-width) solid var(--onInverseSurface);
  border-radius: 999px;
  background: var(--points);
  box-shadow:
    inset 0 0 0 var(--outline-width) var(--onPoints),
    var(--pill-shadow);
  color: var(--onPoints);
  font:
    800 1.6em / 1.2 Nunito,
    sans-serif;
}

.star {
  width: 1.3em;
  height: 1.3em;
  background: url('../assets/brand/point.svg') center / contain;
}

.leaf {
  width: 0.85em;
  height: 0.85em;
  border: var(--outline-width) solid var(--onInverseSurface);
  border-radius: 0 80%;
}
