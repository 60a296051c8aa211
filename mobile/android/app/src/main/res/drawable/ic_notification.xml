<?xml version="1.0" encoding="utf-8"?>
<!-- The mark from Logo.tsx, as a status bar icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="64"
    android:viewportHeight="64">
    <group
        android:pivotX="32"
        android:pivotY="32"
        android:rotation="40"
        android:translateX="3"
        android:translateY="-2">
        <path
            android:fillColor="@color/surface"
            android:pathData="M 32 9 c 2.2 1.4 3.4 4 3.7 7.6 C 48 16.5 58.5 26 62 43 c -6.5 -10.5 -15 -15.6 -26 -15.4 -0.2 4.6 -0.9 8.7 -1.9 12.4 L 38 56 l -6 -9 -6 9 3.9 -16 c -1 -3.7 -1.7 -7.8 -1.9 -12.4 C 17 27.4 8.5 32.5 2 43 c 3.5 -17 14 -26.5 26.3 -26.4 C 28.6 13 29.8 10.4 32 9 z" />
    </group>
</vector>
