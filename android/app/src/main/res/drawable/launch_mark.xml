<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="@color/lintel_accent"
        android:pathData="M32,35h44v9h-44z M37,46h9v28h-9z M62,46h9v28h-9z M50,63a4,4 0 1,0 8,0a4,4 0 1,0 -8,0z" />
</vector>
