<resources xmlns:tools="http://schemas.android.com/tools">
    <style name="AppTheme" parent="Theme.AppCompat.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:navigationBarColor">@color/stage</item>
        <item name="android:statusBarColor">@color/stage</item>
        <item name="android:windowBackground">@color/stage</item>
        <item name="colorAccent">@color/tangerine</item>
    </style>

    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:windowSplashScreenAnimatedIcon" tools:targetApi="31">@drawable/icon_mark</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/stage</item>
    </style>
</resources>
