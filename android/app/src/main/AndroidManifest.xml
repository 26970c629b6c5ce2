<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">

  <uses-permission android:name="android.permission.INTERNET" />
  <uses-permission android:name="android.permission.ACCESS_COARSE_LOCATION" />
  <uses-permission android:name="android.permission.ACCESS_FINE_LOCATION" />
  <uses-permission android:name="android.permission.POST_NOTIFICATIONS" />
  <uses-permission android:name="android.permission.SCHEDULE_EXACT_ALARM" />

  <!-- Libraries merge these in for features that the app does not use. -->
  <uses-permission android:name="android.permission.ACCESS_WIFI_STATE" tools:node="remove" />
  <uses-permission android:name="android.permission.FOREGROUND_SERVICE" tools:node="remove" />
  <uses-permission android:name="android.permission.USE_BIOMETRIC" tools:node="remove" />
  <uses-permission android:name="android.permission.USE_FINGERPRINT" tools:node="remove" />

  <!-- The location permissions imply this feature, but the user can choose a city instead. -->
  <uses-feature android:name="android.hardware.location" android:required="false" />

  <!-- The React Native Gradle plugin sets usesCleartextTraffic to true in debug builds only. -->
  <application
    android:name=".MainApplication"
    android:label="@string/app_name"
    android:icon="@mipmap/ic_launcher"
    android:allowBackup="false"
    android:dataExtractionRules="@xml/data_extraction_rules"
    android:localeConfig="@xml/locale_config"
    android:theme="@style/AppTheme"
    android:usesCleartextTraffic="${usesCleartextTraffic}"
    android:supportsRtl="true">
    <meta-data android:name="com.google.android.geo.API_KEY" android:value="${googleMapsKey}" />

    <activity
      android:name=".MainActivity"
      android:configChanges="keyboard|keyboardHidden|orientation|screenLayout|screenSize|smallestScreenSize|uiMode"
      android:launchMode="singleTask"
      android:windowSoftInputMode="adjustResize"
      android:exported="true">
      <intent-filter>
        <action android:name="android.intent.action.MAIN" />
        <category android:name="android.intent.category.LAUNCHER" />
      </intent-filter>
      <intent-filter>
        <action android:name="android.intent.action.VIEW" />
        <category android:name="android.intent.category.DEFAULT" />
        <category android:name="android.intent.category.BROWSABLE" />
        <data android:scheme="riwaq" />
      </intent-filter>
      <!-- A filter cannot exclude /m/, /api/ and /unsubscribe/, so it lists the app's paths. -->
      <intent-filter android:autoVerify="true">
        <action android:name="android.intent.action.VIEW" />
        <category android:name="android.intent.category.DEFAULT" />
        <category android:name="android.intent.category.BROWSABLE" />
        <data android:scheme="https" />
        <data android:host="${serverHost}" />
        <data android:pathPrefix="/account" />
        <data android:pathPrefix="/applications" />
        <data android:pathPrefix="/carpool" />
        <data android:pathPrefix="/claim" />
        <data android:pathPrefix="/events" />
        <data android:pathPrefix="/ideas" />
        <data android:pathPrefix="/join" />
        <data android:pathPrefix="/messages" />
        <data android:pathPrefix="/mosques" />
        <data android:pathPrefix="/portal" />
        <data android:pathPrefix="/quran" />
        <data android:pathPrefix="/register" />
        <data android:pathPrefix="/reset-password" />
        <data android:pathPrefix="/roles" />
        <data android:pathPrefix="/schools" />
        <data android:pathPrefix="/verify-email" />
      </intent-filter>
    </activity>

    <!-- Makes Google Play services install the system photo picker on Android 12 and earlier. -->
    <service
      android:name="com.google.android.gms.metadata.ModuleDependencies"
      android:enabled="false"
      android:exported="false"
      tools:ignore="MissingClass">
      <intent-filter>
        <action android:name="com.google.android.gms.metadata.MODULE_DEPENDENCIES" />
      </intent-filter>
      <meta-data android:name="photopicker_activity:0:required" android:value="" />
    </service>
  </application>
</manifest>
