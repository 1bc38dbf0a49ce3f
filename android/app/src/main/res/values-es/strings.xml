<resources>
    <string name="widget_name">Versículo del día</string>
    <string name="widget_description">Un versículo bíblico nuevo cada día.</string>
</resources>
