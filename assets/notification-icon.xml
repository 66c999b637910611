<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp"
  android:viewportWidth="600" android:viewportHeight="600">
  <path android:strokeColor="#FFFFFFFF" android:strokeWidth="60" android:strokeLineCap="round"
    android:pathData="M120,494 a240,240 0 1,1 360,0 M300,344 l104,-112 M240,504 h120" />
  <path android:fillColor="#FFFFFFFF"
    android:pathData="M246,344 a54,54 0 1,0 108,0 a54,54 0 1,0 -108,0" />
</vector>
