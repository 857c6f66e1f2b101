<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M0,0 H108 V108 H0 Z"
        android:fillColor="#0D0F12"
        android:fillAlpha="1" />
    <path
        android:pathData="M6,0 V108 M0,6 H108 M18,0 V108 M0,18 H108 M30,0 V108 M0,30 H108 M42,0 V108 M0,42 H108 M54,0 V108 M0,54 H108 M66,0 V108 M0,66 H108 M78,0 V108 M0,78 H108 M90,0 V108 M0,90 H108 M102,0 V108 M0,102 H108"
        android:strokeColor="#5BE3A8"
        android:strokeAlpha="0.1"
        android:strokeWidth="0.35"
        android:strokeLineCap="round" />
</vector>
