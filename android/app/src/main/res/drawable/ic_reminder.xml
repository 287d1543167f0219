<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M12,2a4,4 0,0 1,3.9 3.4a4.1,4.1 0,0 1,-1.3 8L13,13.4L13,18L11,18L11,13.4L9.4,13.4a4.1,4.1 0,0 1,-1.3 -8A4,4 0,0 1,12 2z" />
    <path
        android:pathData="M3,21q2.25,-1.5 4.5,0t4.5,0t4.5,0t4.5,0"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="1.6" />
</vector>
