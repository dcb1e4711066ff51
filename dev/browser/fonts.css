@font-face {
  font-family: NotoSans-Regular;
  src: url('../../src/assets/fonts/NotoSans-Regular.ttf');
}

@font-face {
  font-family: NotoSans-Medium;
  src: url('../../src/assets/fonts/NotoSans-Medium.ttf');
}

@font-face {
  font-family: NotoSans-Bold;
  src: url('../../src/assets/fonts/NotoSans-Bold.ttf');
}

@font-face {
  font-family: NotoSansMono-Regular;
  src: url('../../src/assets/fonts/NotoSansMono-Regular.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
