<resources>
    <style name="AppTheme" parent="Theme.AppCompat.NoActionBar">
        <!-- Also the background of the launch screen. -->
        <item name="android:windowBackground">@color/screen</item>
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="android:colorBackgroundFloating">@color/card</item>
        <item name="colorBackgroundFloating">@color/card</item>
        <item name="colorAccent">@color/accent_text</item>
    </style>
</resources>
