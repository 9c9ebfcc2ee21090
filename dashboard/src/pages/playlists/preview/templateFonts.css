/* The font files of the TV, under the family names that the templates use. */
@font-face {
  font-family: Fraunces_400Regular;
  src: url('@expo-google-fonts/fraunces/400Regular/Fraunces_400Regular.ttf');
  font-display: swap;
}

@font-face {
  font-family: Inter_400Regular;
  src: url('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
  font-display: swap;
}

@font-face {
  font-family: Inter_500Medium;
  src: url('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf');
  font-display: swap;
}

@font-face {
  font-family: Inter_600SemiBold;
  src: url('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
  font-display: swap;
}
