<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="315" android:startColor="#2443C4" android:endColor="#131F66" />
</shape>
