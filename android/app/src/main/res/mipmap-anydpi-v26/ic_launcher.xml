<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/granite" />
    <foreground android:drawable="@drawable/ic_launcher_foreground" />
</adaptive-icon>
