<resources>
  <color name="splashscreen_background">#F6F2EA</color>
  <color name="iconBackground">#8A531B</color>
  <color name="colorPrimary">#8A531B</color>
</resources>
