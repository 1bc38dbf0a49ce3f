@font-face {
  font-family: 'Literata-Regular';
  src: url('../assets/fonts/Literata-Regular.ttf');
  font-display: swap;
}

@font-face {
  font-family: 'Literata-Italic';
  src: url('../assets/fonts/Literata-Italic.ttf');
  font-display: swap;
}

@font-face {
  font-family: 'Literata-SemiBold';
  src: url('../assets/fonts/Literata-SemiBold.ttf');
  font-display: swap;
}

@font-face {
  font-family: 'NotoSerifHebrew-Regular';
  src: url('../assets/fonts/NotoSerifHebrew-Regular.ttf');
  font-display: swap;
}

@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
  font-display: block;
}

html,
body,
#root {
  height: 100%;
}

html {
  background: #c8dad3;
}

@media (prefers-color-scheme: dark) {
  html {
    background: #0e1817;
  }
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}

/* Korean breaks between words, as it does in print. */
:lang(ko) {
  word-break: keep-all;
}

/* A tab that is not in view stays in the page; the keyboard must pass it by. */
[aria-hidden='true'] :is(main, button, input) {
  visibility: hidden;
}
