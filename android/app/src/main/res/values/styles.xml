<resources xmlns:tools="http://schemas.android.com/tools">
  <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
    <item name="colorPrimary">@color/app_primary</item>
    <item name="colorAccent">@color/app_primary</item>
    <item name="android:windowBackground">@color/app_background</item>
    <item name="android:windowLightStatusBar">@bool/light_theme</item>
    <item name="android:statusBarColor">@android:color/transparent</item>
    <item name="android:navigationBarColor">@android:color/transparent</item>
    <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
    <!-- Fields draw their own border, and the stock underline can crash React Native's TextInput. -->
    <item name="android:editTextBackground">@android:color/transparent</item>
  </style>

  <style name="AppTheme.Splash">
    <item name="android:windowBackground">@drawable/splash</item>
    <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/app_background</item>
    <item name="android:windowSplashScreenAnimatedIcon" tools:targetApi="31">@drawable/splash_mark</item>
  </style>
</resources>
