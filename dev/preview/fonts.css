/* The view capturer measures text in a clone of the document. The clone has
   the style sheets, but not fonts that are added through `document.fonts`. */
@font-face {
  font-family: Bitter-Bold;
  src: url('../../src/assets/fonts/Bitter-Bold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
