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

.time-wheels {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 12px;
  font: 36px Inter-SemiBold;
  select {
    width: 104px;
    height: 80px;
    border: 0;
    border-radius: 12px;
    appearance: none;
    background: #f0f4ff;
    color: #1344ff;
    font: inherit;
    text-align: center;
  }
  option {
    font-size: 18px;
  }
}
