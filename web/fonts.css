@font-face {
  font-family: Figtree-Medium;
  src: url('/fonts/Figtree-Medium.woff2');
  font-display: swap;
}
@font-face {
  font-family: Figtree-SemiBold;
  src: url('/fonts/Figtree-SemiBold.woff2');
  font-display: swap;
}
@font-face {
  font-family: Figtree-Bold;
  src: url('/fonts/Figtree-Bold.woff2');
  font-display: swap;
}
@font-face {
  font-family: Figtree-ExtraBold;
  src: url('/fonts/Figtree-ExtraBold.woff2');
  font-display: swap;
}
@font-face {
  font-family: IBMPlexSansArabic-Medium;
  src: url('/fonts/IBMPlexSansArabic-Medium.woff2');
  font-display: swap;
}
@font-face {
  font-family: IBMPlexSansArabic-Bold;
  src: url('/fonts/IBMPlexSansArabic-Bold.woff2');
  font-display: swap;
}
@font-face {
  font-family: AmiriQuran-Regular;
  src: url('/fonts/AmiriQuran-Regular.woff2');
  font-display: block;
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('/fonts/MaterialDesignIcons.woff2');
  font-display: block;
}

/* Arabic names in the English interface, which Figtree does not cover. */
@font-face {
  font-family: Figtree-Medium;
  src: url('/fonts/IBMPlexSansArabic-Medium.woff2');
  font-display: swap;
  unicode-range: U+600-8FF;
}
@font-face {
  font-family: Figtree-SemiBold;
  src: url('/fonts/IBMPlexSansArabic-Bold.woff2');
  font-display: swap;
  unicode-range: U+600-8FF;
}
@font-face {
  font-family: Figtree-Bold;
  src: url('/fonts/IBMPlexSansArabic-Bold.woff2');
  font-display: swap;
  unicode-range: U+600-8FF;
}
@font-face {
  font-family: Figtree-ExtraBold;
  src: url('/fonts/IBMPlexSansArabic-Bold.woff2');
  font-display: swap;
  unicode-range: U+600-8FF;
}
