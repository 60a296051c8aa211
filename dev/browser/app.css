@font-face {
  font-family: Inter-Regular;
  src: url('../../mobile/src/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../../mobile/src/assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../mobile/src/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../../mobile/src/assets/fonts/Inter-Bold.ttf');
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#app {
  display: flex;
  height: 100%;
}
input,
textarea {
  outline: none;
}

/*
 * A covered screen keeps its layout, as it does on a phone. Under React Navigation's
 * `display: none`, FlashList measures every row as 0 px high and mounts all of them.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
