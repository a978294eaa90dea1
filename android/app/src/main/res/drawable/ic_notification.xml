<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
  <path
      android:pathData="M3,14 a9,9 0 0 1 18,0 M12,13 V5 M12,13 L6,7.5 M12,13 l6,-5.5 M2,18 c2.2,-2 4.4,-2 6.7,0 s4.4,2 6.6,0 s4.5,-2 6.7,0"
      android:strokeColor="#FFFFFF"
      android:strokeLineCap="round"
      android:strokeWidth="2"/>
</vector>
