<layer-list xmlns:android="http://schemas.android.com/apk/res/android" android:opacity="opaque">
  <item android:drawable="@color/page_background" />
  <item>
    <bitmap android:gravity="center" android:src="@drawable/launch_logo" />
  </item>
</layer-list>
