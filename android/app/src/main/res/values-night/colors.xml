<!-- Made by scripts/icons.js. -->
<resources>
  <color name="app_background">#0F161C</color>
  <color name="app_primary">#62B6F2</color>
</resources>
