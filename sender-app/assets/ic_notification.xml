<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="26" android:viewportHeight="26">
  <path android:pathData="M6 3h14a4 4 0 0 1 4 4v8a4 4 0 0 1-4 4H6a4 4 0 0 1-4-4V7a4 4 0 0 1 4-4zM9 23h8"
      android:strokeColor="#FFFFFF" android:strokeWidth="2.2" android:strokeLineCap="round" />
  <path android:pathData="M12.6 3H20l-6.6 16H6z" android:fillColor="#FFFFFF" />
</vector>
