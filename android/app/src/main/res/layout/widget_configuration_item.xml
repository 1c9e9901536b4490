<?xml version="1.0" encoding="utf-8"?>
<CheckedTextView xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:checkMark="?android:attr/listChoiceIndicatorSingle"
    android:gravity="center_vertical"
    android:minHeight="56dp"
    android:paddingHorizontal="24dp"
    android:paddingVertical="8dp"
    android:textColor="@color/body_text"
    android:textSize="16sp" />
