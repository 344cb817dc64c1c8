@font-face {
  font-family: Inter-Regular;
  src: url('../../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../../assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../../assets/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: BricolageGrotesque-Bold;
  src: url('../../assets/fonts/BricolageGrotesque-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
html {
  color-scheme: dark;
  background: #141414;
  color: #f2f2f2;
  font: 14px/20px Inter-Regular, sans-serif;
}
#root {
  display: flex;
  overflow: clip;
  background: #000;
}
#root > p {
  margin: auto;
  padding: 32px;
  text-align: center;
}
#root * {
  scrollbar-width: none;
}
#panel {
  display: none;
}

/* The body is the phone; its transform keeps fixed-position dialogs inside. */
@media (min-width: 760px) {
  html {
    display: flex;
    align-items: center;
    justify-content: center;
  }
  body {
    width: 390px;
    height: min(844px, 100% - 40px);
    margin-right: 320px;
    border-radius: 24px;
    box-shadow: 0 0 0 8px #2a2a2a;
    transform: translateZ(0);
  }
  #root {
    border-radius: inherit;
  }
  #panel {
    display: block;
    position: absolute;
    top: 0;
    left: calc(100% + 40px);
    width: 280px;
  }
  #panel label {
    display: flex;
    justify-content: space-between;
    margin: 12px 0;
  }
  #panel select {
    width: 140px;
    font: inherit;
  }
}
