<resources>

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- Colours the date picker, the text cursor and the selection handles. -->
        <item name="colorAccent">@color/brand</item>
        <item name="android:windowBackground">@color/page</item>
        <item name="android:windowLightStatusBar">@bool/light_page</item>
        <!-- Fields draw their own outline, and AppCompat's underline can crash React Native. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="editTextBackground">@android:color/transparent</item>
    </style>

    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:statusBarColor">@color/page</item>
        <item name="android:windowBackground">@drawable/launch_screen</item>
    </style>
</resources>
