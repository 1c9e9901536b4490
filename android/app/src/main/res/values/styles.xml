<resources>

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/screen_background</item>
        <!-- Colours the text cursor and the date and time pickers. -->
        <item name="colorAccent">@color/primary_action</item>
    </style>

    <style name="BootTheme" parent="Theme.BootSplash">
        <item name="bootSplashBackground">@color/screen_background</item>
        <item name="bootSplashLogo">@drawable/bootsplash_logo</item>
        <item name="postBootSplashTheme">@style/AppTheme</item>
    </style>

    <style name="WidgetConfigurationTheme" parent="Theme.AppCompat.DayNight.Dialog.MinWidth">
        <item name="android:textColorPrimary">@color/body_text</item>
        <item name="android:windowBackground">@drawable/dialog_background</item>
        <item name="colorAccent">@color/primary_action</item>
    </style>

    <style name="WidgetTitle" parent="">
        <item name="android:ellipsize">end</item>
        <item name="android:maxLines">1</item>
        <item name="android:textColor">@color/body_text</item>
        <item name="android:textSize">15sp</item>
        <item name="android:textStyle">bold</item>
    </style>

    <style name="WidgetCaption" parent="">
        <item name="android:ellipsize">end</item>
        <item name="android:maxLines">2</item>
        <item name="android:textColor">@color/muted_text</item>
        <item name="android:textSize">13sp</item>
    </style>

</resources>
