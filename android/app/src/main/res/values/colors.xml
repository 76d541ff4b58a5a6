<!-- Made by scripts/icons.js. -->
<resources>
  <color name="app_background">#F2F4F4</color>
  <color name="app_primary">#0077C8</color>
</resources>
