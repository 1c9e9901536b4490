<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="440"
    android:viewportHeight="440">
    <group
        android:translateX="100"
        android:translateY="86">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M118 84C96 85 82 72 81 51C104 50 118 62 118 84Z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M116.5 110V72A3.5 3.5 0 0 1 123.5 72V110Z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M120 74C119 47 136 32 164 33C164 60 147 75 120 74Z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M75 132C87 117.3 101 106 120 106C139 106 153 117.3 165 132C130.8 144 109.2 120 75 132Z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M53 163C58.2 155.4 63.3 147.5 68.8 140C107.7 128 132.3 152 171.2 140C176.2 146.8 180.9 154 185.6 161C135.2 145 103.4 179 53 163Z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M22 196C31.5 191 39.6 181.7 47.4 171C102 187 136.5 153 191.2 169C199.4 180.6 207.9 190.7 218 196H222A4 4 0 0 1 222 204H18A4 4 0 0 1 18 196Z" />
    </group>
</vector>
