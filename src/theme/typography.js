/** Each weight of Inter is its own font family, so no style sets `fontWeight`. */
export const fontFamilies = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
};

const { regular, semiBold, bold, extraBold } = fontFamilies;

export const typography = {
  display: { fontFamily: extraBold, fontSize: 36, lineHeight: 42, letterSpacing: -1.3 },
  title: { fontFamily: extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.9 },
  heading: { fontFamily: bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  input: { fontFamily: regular, fontSize: 17 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: semiBold, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: semiBold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
};
