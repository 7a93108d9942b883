<resources>

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- Visible between the splash screen and the first React frame. -->
        <item name="android:windowBackground">@color/launch_background</item>
    </style>

    <style name="LaunchTheme" parent="Theme.SplashScreen">
        <item name="windowSplashScreenBackground">@color/launch_background</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/launch_wheel</item>
        <item name="postSplashScreenTheme">@style/AppTheme</item>
    </style>

</resources>
