<!-- Made by scripts/icons.js. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="288dp" android:height="288dp" android:viewportWidth="108" android:viewportHeight="108">
  <group android:pivotX="54" android:pivotY="54" android:scaleX="0.667" android:scaleY="0.667">
    <path android:pathData="M22 54a32 32 0 1 1 64 0a32 32 0 1 1 -64 0z" android:strokeAlpha="0.3" android:strokeLineCap="round" android:strokeWidth="8" android:strokeColor="@color/app_primary" />
    <path android:pathData="M54 22a32 32 0 1 1-32 32M46.5 45v18M61.5 45v18" android:strokeAlpha="1" android:strokeLineCap="round" android:strokeWidth="8" android:strokeColor="@color/app_primary" />
  </group>
</vector>
