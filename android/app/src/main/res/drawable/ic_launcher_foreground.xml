<!-- A speech bubble with a shield cut out, inside the 66 dp safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M42,34h24a10,10 0,0 1,10 10v17a10,10 0,0 1,-10 10H41l-7.4,5.5a1,1 0,0 1,-1.6 -0.8V44a10,10 0,0 1,10 -10z M54,40.5l-10,3.8v7.5c0,6.2 4.1,11.2 10,13.2c5.9,-2 10,-7 10,-13.2v-7.5z M52.6,57.6l-4.8,-4.8l2,-2l2.8,2.8l5.8,-5.8l2,2z" />
</vector>
