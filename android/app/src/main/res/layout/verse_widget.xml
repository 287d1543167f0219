<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/grove_card"
    android:orientation="vertical"
    android:padding="16dp">

    <TextView
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:letterSpacing="0.07"
        android:text="@string/app_name"
        android:textAllCaps="true"
        android:textColor="@color/grove_mist"
        android:textSize="11sp"
        android:textStyle="bold" />

    <TextView
        android:id="@+id/widget_text"
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="1"
        android:autoSizeMaxTextSize="22sp"
        android:autoSizeMinTextSize="11sp"
        android:autoSizeTextType="uniform"
        android:fontFamily="serif"
        android:gravity="center_vertical"
        android:text="@string/widget_description"
        android:textColor="@android:color/white" />

    <TextView
        android:id="@+id/widget_reference"
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:textColor="@color/grove_mist"
        android:textSize="13sp"
        android:textStyle="bold" />
</LinearLayout>
