<resources>
    <color name="grove">#2F6F3F</color>
    <color name="grove_deep">#1A3A2A</color>
    <color name="grove_mist">#E7F5EC</color>

    <style name="BlockedTheme" parent="android:Theme.Material.NoActionBar">
        <item name="android:windowBackground">@color/grove_deep</item>
        <item name="android:statusBarColor">@color/grove_deep</item>
        <item name="android:navigationBarColor">@color/grove_deep</item>
    </style>

    <style name="BlockedText" parent="android:Widget.Material.TextView">
        <item name="android:layout_width">wrap_content</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:maxWidth">400dp</item>
        <item name="android:gravity">center</item>
    </style>

    <style name="BlockedButton" parent="android:Widget.Material.Button.Borderless">
        <item name="android:layout_width">wrap_content</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:minWidth">240dp</item>
        <item name="android:minHeight">52dp</item>
        <item name="android:textAllCaps">false</item>
        <item name="android:textSize">16sp</item>
    </style>
</resources>
