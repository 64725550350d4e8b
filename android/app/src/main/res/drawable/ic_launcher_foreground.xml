<?xml version="1.0" encoding="utf-8"?>
<!-- The paths of assets/logo.svg, scaled to the icon's visible 72 dp. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="1.125"
        android:scaleY="1.125"
        android:translateX="18"
        android:translateY="18">
        <path
            android:pathData="M24,15v34M17,49h14"
            android:strokeColor="#14532D"
            android:strokeLineCap="round"
            android:strokeWidth="4.5" />
        <path
            android:fillColor="#22C55E"
            android:pathData="M28.5,15.5c7,-3 13,3.5 22.5,0.5l-4,8.5 4,7.5c-9.5,3.5 -15.5,-3 -22.5,0z" />
    </group>
</vector>
