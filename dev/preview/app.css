@font-face {
  font-family: Inter-Regular;
  src: url('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf');
}
@font-face {
  font-family: Inter-ExtraBold;
  src: url('@expo-google-fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

/* A phone draws no focus ring around an input and no permanent scroll bar. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}
