<ScrollView xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:fillViewport="true"
    android:fitsSystemWindows="true">

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:gravity="center"
        android:orientation="vertical"
        android:padding="24dp">

        <ImageView
            android:layout_width="90dp"
            android:layout_height="90dp"
            android:contentDescription="@string/app_name"
            android:src="@drawable/launch_logo" />

        <TextView
            android:id="@+id/blocked_title"
            style="@style/BlockedText"
            android:layout_marginTop="24dp"
            android:accessibilityHeading="true"
            android:textColor="@android:color/white"
            android:textSize="26sp" />

        <TextView
            android:id="@+id/blocked_text"
            style="@style/BlockedText"
            android:layout_marginTop="8dp"
            android:lineSpacingExtra="4sp"
            android:textColor="@color/grove_mist"
            android:textSize="16sp" />

        <Button
            android:id="@+id/blocked_earn"
            style="@style/BlockedButton"
            android:layout_marginTop="32dp"
            android:background="@drawable/white_pill"
            android:textColor="@color/grove" />

        <Button
            android:id="@+id/blocked_close"
            style="@style/BlockedButton"
            android:layout_marginTop="4dp"
            android:textColor="@android:color/white" />
    </LinearLayout>
</ScrollView>
