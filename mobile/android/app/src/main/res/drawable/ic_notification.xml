<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path android:strokeColor="#66FFFFFF" android:strokeWidth="1.2" android:pathData="M1,12 a11,11 0 1,0 22,0 a11,11 0 1,0 -22,0" />
    <path android:strokeColor="#B3FFFFFF" android:strokeWidth="1.4" android:pathData="M4,12 a8,8 0 1,0 16,0 a8,8 0 1,0 -16,0" />
    <path android:fillColor="#FFFFFF" android:pathData="M7,12 a5,5 0 1,0 10,0 a5,5 0 1,0 -10,0" />
</vector>
