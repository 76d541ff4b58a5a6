<!-- Made by scripts/icons.js. -->
<resources>
  <color name="ic_launcher_background">#0077C8</color>
</resources>
