<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="420"
    android:viewportHeight="420">
    <group
        android:translateX="90"
        android:translateY="86">
        <path
            android:fillColor="#F7CBA4"
            android:pathData="M22 116A98 98 0 1 0 218 116A98 98 0 1 0 22 116Z" />
        <path
            android:fillColor="#7FA05C"
            android:pathData="M118 84C96 85 82 72 81 51C104 50 118 62 118 84Z" />
        <path
            android:fillColor="#4C8050"
            android:pathData="M116.5 110V72A3.5 3.5 0 0 1 123.5 72V110Z" />
        <path
            android:fillColor="#4C8050"
            android:pathData="M120 74C119 47 136 32 164 33C164 60 147 75 120 74Z" />
        <path
            android:fillColor="#C08F4E"
            android:pathData="M78.4 128C89.7 115.3 102.8 106 120 106C136.3 106 148.9 114.3 159.8 126C128.9 117 109.3 137 78.4 128Z" />
        <path
            android:fillColor="#7FA05C"
            android:pathData="M63.1 148C68.5 140.2 74.1 132.6 80.2 126C109.7 135 128.4 115 157.9 124C165.3 131.5 171.9 140.7 178.2 150C134.5 165 106.9 133 63.1 148Z" />
        <path
            android:fillColor="#8C6239"
            android:pathData="M45.9 173C52.2 164.6 58.2 155.1 64.5 146C107.2 131 134.2 163 176.9 148C182.2 155.8 187.3 163.7 192.6 171C136.9 153 101.7 191 45.9 173Z" />
        <path
            android:fillColor="#5C3F24"
            android:pathData="M22 196C31.5 191 39.6 181.7 47.4 171C102 189 136.5 151 191.2 169C199.4 180.6 207.9 190.7 218 196H222A4 4 0 0 1 222 204H18A4 4 0 0 1 18 196Z" />
        <path
            android:fillAlpha="0.45"
            android:fillColor="#FBF3E4"
            android:pathData="M110 116A4 2.2 0 1 0 118 116A4 2.2 0 1 0 110 116ZM88 158A4 2.2 0 1 0 96 158A4 2.2 0 1 0 88 158ZM136 157A4 2.2 0 1 0 144 157A4 2.2 0 1 0 136 157ZM68 189A4 2.2 0 1 0 76 189A4 2.2 0 1 0 68 189ZM114 188A4 2.2 0 1 0 122 188A4 2.2 0 1 0 114 188ZM162 183A4 2.2 0 1 0 170 183A4 2.2 0 1 0 162 183Z" />
    </group>
</vector>
