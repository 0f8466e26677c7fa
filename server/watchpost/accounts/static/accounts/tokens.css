/* The app's colors and typeface. Keep the values equal to src/theme. */

@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url("fonts/inter-latin.woff2") format("woff2");
}

@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url("fonts/inter-latin-ext.woff2") format("woff2");
  unicode-range: U+0100-024F;
}

:root {
  color-scheme: light dark;
  --background: #f4f4fb;
  --surface: #ffffff;
  --border: #e1e1f0;
  --text: #16152b;
  --text-muted: #5e5c7a;
  --primary: #5138d6;
  --on-primary: #ffffff;
  --primary-soft: #ece8ff;
  --header-gradient: linear-gradient(135deg, #241765, #5b3bdc);
  --on-header: #ffffff;
  --critical: #c61f33;
  --warning: #935600;
  --warning-soft: #ffefcc;
  --success: #0f7153;
  --success-soft: #dff5ec;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0d0c18;
    --surface: #19172b;
    --border: #2d2a47;
    --text: #f3f2fc;
    --text-muted: #a7a4c4;
    --primary: #a899ff;
    --on-primary: #17113f;
    --primary-soft: #2a2358;
    --header-gradient: linear-gradient(135deg, #16103a, #3a2699);
    --critical: #ff7a88;
    --warning: #ffbe4d;
    --warning-soft: #3a2b0e;
    --success: #5ad6a8;
    --success-soft: #10332a;
  }
}
