<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:fillColor="#FF8438" android:pathData="M66 32a9 9 0 1 0 0 18a9 9 0 1 0 0 -18z" />
    <path android:fillColor="#FFFFFF" android:pathData="M28 73L49 37L61 57L66 52L80 73z" />
    <path android:fillColor="#FF8438" android:pathData="M46.5 54h5v14h-5z" />
</vector>
