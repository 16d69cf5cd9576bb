<resources>
    <!-- Android 12 and later draw the launcher icon on this background. -->
    <style name="SplashTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/background</item>
    </style>
</resources>
