<!-- The mark of src/assets/logo.svg, scaled into an adaptive icon's safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="96" android:viewportHeight="96">
    <group android:pivotX="48" android:pivotY="48" android:scaleX="0.62" android:scaleY="0.62">
        <path android:fillColor="#075985" android:strokeColor="#7DD3FC" android:strokeWidth="3"
            android:pathData="M30,21h36a9,9 0,0 1,9 9v36a9,9 0,0 1,-9 9h-36a9,9 0,0 1,-9 -9v-36a9,9 0,0 1,9 -9z" />
        <path android:strokeColor="#FFFFFF" android:strokeWidth="8" android:strokeLineCap="round"
            android:strokeLineJoin="round" android:pathData="M35,36h26L35,60h26" />
        <path android:fillColor="#FFFFFF" android:pathData="M74,10q2,10 12,12q-10,2 -12,12q-2,-10 -12,-12q10,-2 12,-12z" />
    </group>
</vector>
