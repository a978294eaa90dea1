<!-- Only JavaScript names the notification icon, so the resource shrinker sees no reference. -->
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/ic_notification"/>
