<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@mipmap/ic_launcher_scene" />
    <foreground android:drawable="@android:color/transparent" />
</adaptive-icon>
