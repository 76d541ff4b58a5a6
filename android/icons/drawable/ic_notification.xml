<!-- Made by scripts/icons.js. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp" android:viewportWidth="108" android:viewportHeight="108">
  <group android:pivotX="54" android:pivotY="54" android:scaleX="1.375" android:scaleY="1.375">
    <path android:pathData="M22 54a32 32 0 1 1 64 0a32 32 0 1 1 -64 0z" android:strokeAlpha="0.3" android:strokeLineCap="round" android:strokeWidth="8" android:strokeColor="#FFFFFF" />
    <path android:pathData="M54 22a32 32 0 1 1-32 32M46.5 45v18M61.5 45v18" android:strokeAlpha="1" android:strokeLineCap="round" android:strokeWidth="8" android:strokeColor="#FFFFFF" />
  </group>
</vector>
