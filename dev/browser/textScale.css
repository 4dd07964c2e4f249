/* React Native Web ignores maxFontSizeMultiplier, so these rules repeat the limit of AppText. */
#root .text-title {
  font-size: calc(1.75 * min(1rem, 1.4 * 16px));
  line-height: 1.29;
}

#root .text-heading {
  font-size: calc(1.25 * min(1rem, 1.4 * 16px));
  line-height: 1.3;
}
