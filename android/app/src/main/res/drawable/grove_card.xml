<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="315" android:startColor="@color/grove" android:endColor="@color/grove_deep" />
    <corners android:radius="24dp" />
</shape>
