<resources>
  <color name="splashscreen_background">#14110B</color>
  <color name="colorPrimary">#E3B45E</color>
</resources>
