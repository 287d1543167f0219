html,
body,
#root {
  height: 100%;
}
/* Spacing keeps its size, as on a phone. Only text follows the user's setting. */
html {
  font-size: 16px;
}
body {
  overflow: hidden;
  font-synthesis: none;
}
#root {
  display: flex;
}
.scene {
  display: flex;
  flex-direction: column;
  position: absolute;
  inset: 0;
  contain: strict;
  background: var(--page);
}
.scene[aria-hidden='true'] {
  z-index: -1;
}
.covered {
  content-visibility: hidden;
}
@supports not (content-visibility: hidden) {
  .covered {
    visibility: hidden;
  }
}
/* The white inner ring shows on the green cards and the sky. */
:focus-visible {
  box-shadow: 0 0 0 2px white;
  outline: 2px solid var(--leaf);
  outline-offset: 2px;
}
/* A field shows its focus with its own frame, and a panel is not a control. */
[tabindex='-1']:focus-visible,
input:focus-visible,
textarea:focus-visible {
  box-shadow: none;
  outline: none;
}
@font-face {
  font-family: EzraSIL;
  src: url('../assets/fonts/EzraSIL.ttf');
  font-display: swap;
}
@font-face {
  font-family: GentiumPlus;
  src: url('../assets/fonts/GentiumPlus.ttf');
  font-display: swap;
}
@font-face {
  font-family: Literata-Italic;
  src: url('../assets/fonts/Literata-Italic.ttf');
  font-display: swap;
}
@font-face {
  font-family: Literata-Regular;
  src: url('../assets/fonts/Literata-Regular.ttf');
  font-display: swap;
}
@font-face {
  font-family: RedditSans-Bold;
  src: url('../assets/fonts/RedditSans-Bold.ttf');
  font-display: swap;
}
@font-face {
  font-family: RedditSans-Medium;
  src: url('../assets/fonts/RedditSans-Medium.ttf');
  font-display: swap;
}
@font-face {
  font-family: RedditSans-Regular;
  src: url('../assets/fonts/RedditSans-Regular.ttf');
  font-display: swap;
}
@font-face {
  font-family: RedditSans-SemiBold;
  src: url('../assets/fonts/RedditSans-SemiBold.ttf');
  font-display: swap;
}
@media (prefers-reduced-motion: reduce) {
  * {
    transition: none !important;
  }
}
