<resources>
    <string name="app_name" translatable="false">Bible Reading Prayer</string>
    <string name="widget_name">Verse of the day</string>
    <string name="widget_description">A new Bible verse each day.</string>
</resources>
