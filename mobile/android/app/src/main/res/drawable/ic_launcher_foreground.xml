<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:fillColor="#1AFFFFFF" android:pathData="M24,54 a30,30 0 1,0 60,0 a30,30 0 1,0 -60,0" />
    <path android:fillColor="#24FFFFFF" android:pathData="M31,54 a23,23 0 1,0 46,0 a23,23 0 1,0 -46,0" />
    <path android:fillColor="#FFB627" android:pathData="M39,54 a15,15 0 1,0 30,0 a15,15 0 1,0 -30,0" />
</vector>
