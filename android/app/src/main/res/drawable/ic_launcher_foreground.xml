<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M38,74 C44,69 47.5,62.5 50.4,56 Q54,48.4 57.6,56 C60.5,62.5 64,69 70,74"
        android:strokeColor="#5BE3A8"
        android:strokeAlpha="0.45"
        android:strokeWidth="3"
        android:strokeLineCap="round" />
    <path
        android:pathData="M28,69 C37,63 42,53 46.5,43.5 Q54,28 61.5,43.5 C66,53 71,63 80,69"
        android:strokeColor="#5BE3A8"
        android:strokeAlpha="1"
        android:strokeWidth="5.5"
        android:strokeLineCap="round" />
</vector>
