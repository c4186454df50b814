@font-face {
  font-family: Pretendard-Regular;
  src: url('../assets/fonts/Pretendard-Regular.otf');
}
@font-face {
  font-family: Pretendard-SemiBold;
  src: url('../assets/fonts/Pretendard-SemiBold.otf');
}
@font-face {
  font-family: Pretendard-Bold;
  src: url('../assets/fonts/Pretendard-Bold.otf');
}
@font-face {
  font-family: KleeOne-SemiBold;
  src: url('../assets/fonts/KleeOne-SemiBold.ttf');
}

main {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  height: 100dvh;
  background: #ced3da;
}

#phone {
  display: flex;
  width: 100%;
  height: 100%;
  overflow: hidden;
}

/* A phone draws neither scrollbars nor an outline around the focused field. */
#phone * {
  scrollbar-width: none;
}
#phone :is(input, textarea) {
  outline: none;
}

#controls {
  display: none;
}

@media (min-width: 700px) {
  #phone {
    width: 390px;
    height: min(844px, 100dvh - 16px);
    border-radius: 28px;
    box-shadow: 0 16px 48px rgb(0 0 0 / 20%);
  }

  #controls {
    display: grid;
    gap: 12px;
    font: 14px Pretendard-SemiBold;
  }

  #controls select {
    display: block;
    width: 170px;
    margin-top: 4px;
    padding: 6px;
    border-radius: 8px;
    font-family: Pretendard-Regular;
  }
}
