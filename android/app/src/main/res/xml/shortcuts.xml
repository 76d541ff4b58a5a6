<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <shortcut
    android:icon="@mipmap/ic_launcher"
    android:shortcutId="wind-down"
    android:shortcutLongLabel="@string/wind_down_long"
    android:shortcutShortLabel="@string/wind_down_short">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="workdaybreak://wind-down"
      android:targetClass="app.workdaybreak.ShortcutActivity"
      android:targetPackage="app.workdaybreak" />
  </shortcut>
</shortcuts>
