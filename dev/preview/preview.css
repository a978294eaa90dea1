@import '@fontsource/roboto/latin-400.css';
@import '@fontsource/roboto/latin-500.css';
@import '@fontsource/roboto/latin-700.css';

@font-face {
  font-family: 'SpaceGrotesk-Bold';
  src: url('../../assets/fonts/SpaceGrotesk-Bold.ttf');
}

html,
body,
#root {
  display: flex;
  flex: 1;
  height: 100%;
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
}

/* As on a device, scroll bars take no space and a field draws its own focus. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* As on a device, a multiline field grows with its text. */
textarea {
  field-sizing: content;
}

/* FlashList mounts every row of a list that has no size, so hidden screens keep theirs. */
#root div[style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
