<!-- The periodic update only backs up VerseWidget's alarm at midnight. -->
<appwidget-provider xmlns:android="http://schemas.android.com/apk/res/android"
    android:description="@string/widget_description"
    android:initialKeyguardLayout="@layout/rn_widget"
    android:initialLayout="@layout/rn_widget"
    android:minHeight="110dp"
    android:minResizeWidth="180dp"
    android:minWidth="250dp"
    android:resizeMode="horizontal|vertical"
    android:targetCellHeight="2"
    android:targetCellWidth="4"
    android:updatePeriodMillis="21600000"
    android:widgetCategory="home_screen|keyguard" />
