<ripple xmlns:android="http://schemas.android.com/apk/res/android" android:color="@color/grove">
    <item>
        <shape>
            <solid android:color="@android:color/white" />
            <corners android:radius="26dp" />
        </shape>
    </item>
</ripple>
