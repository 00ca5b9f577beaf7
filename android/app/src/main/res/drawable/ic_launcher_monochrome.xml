<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:rotation="-6">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M41,31H56.5V40.5a6,6 0 0 0 6,6H72V72a5,5 0 0 1 -5,5H41a5,5 0 0 1 -5,-5V36a5,5 0 0 1 5,-5zM43,54.5H65a1,1 0 0 1 1,1c0,4.4 -2.9,8 -7,9.6V66a1,1 0 0 1 -1,1H50a1,1 0 0 1 -1,-1V65.1c-4.1,-1.6 -7,-5.2 -7,-9.6a1,1 0 0 1 1,-1zM43.5,37.5h8.5a1.5,1.5 0 0 1 0,3h-8.5a1.5,1.5 0 0 1 0,-3zM43.5,44h5a1.5,1.5 0 0 1 0,3h-5a1.5,1.5 0 0 1 0,-3z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M58.5,31L72,44.5H62.5a4,4 0 0 1 -4,-4z" />
    </group>
</vector>
